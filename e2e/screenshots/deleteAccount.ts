import {expect, test} from '../support/fixtures';
import {getWrongPin} from '../support/handover';

test('consequences', async ({app, context, capture}) => {
  await app.goto('/account/delete');
  const lastRow = app.getByText(/^(So nobody takes|Ili mtu)/);
  await expect(lastRow).toBeVisible();
  await capture('01-what-goes');

  await context.setOffline(true);
  await capture('02-what-stays-offline', {prepare: () => lastRow.scrollIntoViewIfNeeded()});
});

test('code', async ({app, server, seller, capture}) => {
  await app.goto('/account/delete');
  await app.getByRole('button', {name: 'Send me the code'}).click();
  await expect(app.getByLabel('6-digit code')).toBeVisible();
  const code = await server.readPin(seller.phone);
  await app.getByLabel('6-digit code').fill(getWrongPin(code));
  await capture('03-code');

  await app.getByRole('button', {name: 'Delete my account'}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('04-code-wrong');

  await app.getByLabel('6-digit code').fill(code);
  await app.getByRole('button', {name: 'Delete my account'}).click();
  await expect(app.getByText('Your account is deleted.')).toBeVisible();
  await capture('05-deleted');
});

import {expect, test} from './support/fixtures';
import {confirmHandover} from './support/handover';

test("deleting the account signs out and keeps a delivered parcel's page", async ({
  app,
  api,
  server,
  seller,
}) => {
  const parcel = await api.registerParcel({mode: 'self'});
  await confirmHandover({api, server}, parcel, 'collection');
  await app.goto('/account');

  await app.getByRole('button', {name: 'Delete account'}).click();
  await app.getByRole('button', {name: 'Send me the code'}).click();
  await app.getByLabel('6-digit code').fill(await server.readPin(seller.phone));
  await app.getByRole('button', {name: 'Delete my account'}).click();

  await expect(app.getByText('Your account is deleted.')).toBeVisible();
  await expect(app.getByText('Proof of every handover')).toBeVisible();
  await app.goto(`${server.url}/p/${parcel.code}?lang=en`);
  await expect(app.getByText('The seller has closed their account.')).toBeVisible();
  await expect(app.getByText(seller.handle)).toHaveCount(0);
});

import {selectAction} from './support/changes';
import {expect, test} from './support/fixtures';

test('the seller opens a dispute', async ({app, api, parcel}) => {
  await app.goto(`/parcels/${parcel.id}`);

  await selectAction(app, 'Open a dispute');
  await app.getByLabel('What went wrong?').fill('The office lost it.');
  await app.getByRole('button', {name: 'Open dispute'}).click();

  await expect(app.getByText('Opened by you')).toBeVisible();
  expect(await api.getParcel(parcel.id)).toMatchObject({
    hasOpenDispute: true,
    status: 'registered',
  });
});

test("the buyer's SMS is acknowledged and reaches the seller's inbox", async ({
  app,
  server,
  parcel,
}) => {
  await server.replyBySms(parcel.buyerPhone, `tatizo ${parcel.code.toLowerCase()} haujafika`);

  await server.waitForSms(parcel.buyerPhone, /We received your report/);
  await app.goto('/inbox');
  await app.getByRole('button', {name: parcel.code}).click();
  await expect(app.getByText('Opened by the buyer')).toBeVisible();
  await expect(app.getByText('haujafika').first()).toBeVisible();
});

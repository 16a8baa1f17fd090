import {expect, test} from './support/fixtures';
import {storeSession} from './support/servePreview';

test('acceptance check 8: a self-carry parcel has Buyer collecting and no pickup action', async ({
  app,
  api,
}) => {
  const parcel = await api.registerParcel({mode: 'self'});

  await app.goto(`/parcels/${parcel.id}`);

  await expect(app.getByRole('button', {name: 'Buyer collecting'})).toBeEnabled();
  await app.getByRole('button', {name: 'More'}).click();
  await expect(app.getByRole('button', {name: 'Edit ETA'})).toBeVisible();
  await expect(app.getByText('Hand to carrier')).toHaveCount(0);
});

test("another seller's parcel is not found", async ({page, server, parcel}) => {
  const otherSeller = await server.createSeller();
  await storeSession(page, otherSeller.refreshToken);

  await page.goto(`/parcels/${parcel.id}`);

  await expect(page.getByText('Parcel not found')).toBeVisible();
});

import {expect, test} from '../support/fixtures';

test('new parcel', async ({app, api, capture}) => {
  const parcel = await api.registerParcel({buyerPhone: '+255754111218'});
  await app.goto(`/parcels/${parcel.id}/sticker?isNew=true`);
  await expect(app.getByRole('button', {name: 'Hand to carrier'})).toBeVisible();
  await capture('01-registered');
});

test('loading and failure', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel();
  await app.route(`${server.url}/parcels/${parcel.id}`, () => {});
  await app.goto(`/parcels/${parcel.id}/sticker`);
  await expect(app.getByText('Label the parcel')).toBeVisible();
  await capture('02-loading');

  await app.route(`${server.url}/parcels/${parcel.id}`, route => route.abort());
  await app.reload();
  await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
  await capture('03-unreachable');
});

test.describe('longest values', () => {
  test.use({sellerOptions: {handle: 'mwanamwema-mawimbi-womenswear1'}});

  test('reprint', async ({app, api, capture}) => {
    const parcel = await api.registerParcel({
      destinationCity: 'Mwamanongu Mwabuzo Mwandoya Mwamishali',
      mode: 'self',
    });
    await app.goto(`/parcels/${parcel.id}/sticker`);
    await expect(app.getByRole('button', {name: 'Print or share'})).toBeVisible();
    await capture('04-longest');
  });
});

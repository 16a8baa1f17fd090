import type {ParcelPage} from '../../src/services/generatedApi';
import {expect, test} from '../support/fixtures';

test.use({sellerOptions: {plan: 'business', parcelCount: 1}});

test('viewer', async ({app, api, context, capture}) => {
  const {items} = await api.get<ParcelPage>('/parcels');
  await app.goto(`/parcels/${items[0]?.id}`);
  const openButton = app.getByRole('button', {name: /^Open photo 1/}).first();
  await openButton.waitFor();
  await context.setOffline(true);
  await openButton.click();
  await expect(app.getByText('not on this phone yet')).toBeVisible();
  await capture('01-offline');

  await context.setOffline(false);
  await expect(app.getByRole('dialog').getByTestId('photo-image')).toBeVisible();
  await capture('02-photo');

  await app.getByRole('button', {name: 'Zoom in'}).click();
  await capture('03-zoomed');
});

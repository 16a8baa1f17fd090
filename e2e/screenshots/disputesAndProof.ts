import type {Route} from '@playwright/test';
import {expect, test} from '../support/fixtures';
import {confirmHandover} from '../support/handover';

test('the seller opens a dispute', async ({app, api, server, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await app.goto(`/parcels/${parcel.id}`);
  await app.getByRole('button', {name: 'More'}).click();
  await app.getByRole('button', {name: 'Open a dispute'}).click();
  await capture('01-dispute');

  await app.getByRole('button', {name: 'Open dispute'}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('02-dispute-error');

  await app.getByLabel('What went wrong?').fill('The Nyegezi office says it never arrived.');
  await app.getByRole('button', {name: 'Open dispute'}).click();
  await expect(app.getByText('Dispute in review')).toBeVisible();
  await capture('03-dispute-opened');
});

test('the buyer reports a problem', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel({mode: 'self'});
  await confirmHandover({api, server}, parcel, 'collection');
  const note = 'Nimepokea kiatu kimoja tu na boksi lilikuwa limefunguliwa. '.repeat(8);
  await server.replyBySms(parcel.buyerPhone, `TATIZO ${parcel.code} ${note}`);
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByText('Dispute in review')).toBeVisible();
  await capture('04-buyer-dispute');
});

test('share proof', async ({app, api, server, context, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await app.goto(`/parcels/${parcel.id}/receipt/${parcel.events.at(-1)?.id}`);
  await expect(app.getByRole('button', {name: 'Share proof'})).toBeVisible();
  await capture('05-receipt');

  await app.getByRole('button', {name: 'Share proof'}).click();
  await capture('06-proof');

  const heldRoute = new Promise<Route>(resolve => void app.route(/\/proof\?lang=/, resolve));
  await app.getByRole('button', {name: 'Share PDF'}).click();
  await expect(app.getByText('Preparing the PDF')).toBeVisible();
  await capture('07-proof-preparing');

  await (await heldRoute).abort();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('08-proof-error');

  await context.setOffline(true);
  await expect(app.getByText('so it needs a connection')).toBeVisible();
  await capture('09-proof-offline');
});

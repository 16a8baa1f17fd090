import type {PinChallenge} from '../../src/services/generatedApi';
import {createPhone, expect, test} from '../support/fixtures';
import {
  confirmHandover,
  getWrongPin,
  lockChallenge,
  openHandover,
  submitPin,
} from '../support/handover';
import {takePhoto} from '../support/registration';

const LONG_NOTE =
  'The box was crushed at one corner and wet inside. One shoe has a torn sole, and the laces of the second pair are missing.';

test('pickup', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel({carrierPhone: undefined});
  const carrierPhone = createPhone();
  await app.goto(`/parcels/${parcel.id}/handover/pickup`);
  await expect(app.getByLabel("Carrier's phone")).toBeVisible();
  await capture('01-carrier-phone');

  await app.getByLabel("Carrier's phone").fill(parcel.buyerPhone);
  await app.getByRole('button', {name: 'Send PIN'}).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('02-carrier-phone-error');

  await app.getByLabel("Carrier's phone").fill(carrierPhone);
  await app.getByRole('button', {name: 'Send PIN'}).click();
  await takePhoto(app);
  await app.getByLabel('6-digit PIN').fill('4817');
  await capture('04-sent');

  const pin = await server.readPin(carrierPhone);
  await submitPin(app, getWrongPin(pin));
  await expect(app.getByText('Wrong PIN.')).toBeVisible();
  await capture('05-wrong');

  await app.getByRole('button', {name: 'Add waybill number'}).click();
  await app.getByLabel('Waybill number').fill('ABC-DSM-2041');
  await app.route(`${server.url}/parcels/*/pin/confirm`, route => route.abort());
  await submitPin(app, pin);
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('06-network-error');

  await app.unrouteAll();
  await submitPin(app, pin);
  await expect(app.getByText('Pickup confirmed')).toBeVisible();
  await capture('17-receipt-pickup');

  await app.goto(`/parcels/${parcel.id}/handover/pickup`);
  await expect(app.getByText("This handover isn't open")).toBeVisible();
  await capture('20-unavailable');
});

test('sending and offline', async ({app, api, server, context, capture}) => {
  const parcel = await api.registerParcel();
  await app.route(`${server.url}/parcels/*/pin/send`, () => {});
  await app.goto(`/parcels/${parcel.id}/handover/pickup`);
  await expect(app.getByText('Sending the PIN')).toBeVisible();
  await capture('03-sending');

  await app.route(`${server.url}/parcels/*/pin/send`, route => route.abort());
  await app.reload();
  await expect(app.getByText("Couldn't send the PIN")).toBeVisible();
  await capture('03-unreachable');

  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByRole('button', {name: 'Hand to carrier'})).toBeVisible();
  await context.setOffline(true);
  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await takePhoto(app);
  await capture('12-offline');
});

test('locked, expired and out of resends', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel();
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);
  await lockChallenge(app, await server.readPin(parcel.carrierPhone ?? ''));
  await capture('07-locked');

  const pinPath = `/parcels/${parcel.id}/pin`;
  const {challengeId} = await api.post<PinChallenge>(`${pinPath}/send`, {purpose: 'pickup'});
  async function resendAndExpire() {
    await api.post(`${pinPath}/resend`, {challengeId});
    await server.advanceClock(16 * 60);
  }
  await server.advanceClock(60);
  await resendAndExpire();
  await app.reload();
  await expect(app.getByText('PIN expired')).toBeVisible();
  await capture('08-expired');

  await resendAndExpire();
  await resendAndExpire();
  await app.reload();
  await expect(app.getByText('All resends are used')).toBeVisible();
  await capture('09-wait');
});

test('SMS failure', async ({app, api, server, capture}) => {
  const carrierPhone = createPhone();
  const parcel = await api.registerParcel({carrierPhone});
  await server.setSmsFailure(carrierPhone, true);
  await app.goto(`/parcels/${parcel.id}/handover/pickup`);
  await expect(app.getByRole('button', {name: 'Try again'})).toBeVisible();
  await capture('10-sms-failed');
});

test.describe('on the free plan', () => {
  test.use({sellerOptions: {plan: 'free'}});

  test('hourly limit', async ({app, api, server, capture}) => {
    const parcel = await api.registerParcel();
    await app.route(`${server.url}/parcels/*/pin/send`, route =>
      route.fulfill({
        status: 429,
        json: {code: 'pin_limit_reached', message: '', retryAfterSeconds: 1380},
      }),
    );
    await app.goto(`/parcels/${parcel.id}/handover/pickup`);
    await expect(app.getByText('Hourly PIN limit reached')).toBeVisible();
    await capture('11-hourly-limit');
  });
});

test('collection', async ({app, api, server, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await openHandover(app, parcel, 'collection');
  await capture('13-collection');

  await submitPin(app, await server.readPin(parcel.buyerPhone));
  await expect(app.getByText('Choose Intact or Damaged.')).toBeVisible();
  await capture('14-collection-errors');

  await takePhoto(app);
  await app.getByRole('radio', {name: 'Damaged'}).click();
  await app.getByLabel('What is damaged').fill(LONG_NOTE);
  await capture('15-damaged', {
    prepare: () => app.locator('input[inputmode=numeric]').scrollIntoViewIfNeeded(),
  });

  await app.getByRole('button', {name: 'Confirm collection'}).click();
  await expect(app.getByRole('heading', {name: 'Delivered, damaged'})).toBeVisible();
  await capture('19-receipt-damaged');
});

test('carrier change and intact receipt', async ({app, api, server, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await api.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: createPhone()});
  await api.post(`/parcels/${parcel.id}/pin/send`, {purpose: 'carrier_change'});
  await server.advanceClock(60);
  await openHandover(app, parcel, 'carrier_change');
  await capture('16-carrier-change');

  const {events} = await confirmHandover({api, server}, parcel, 'collection');
  await app.goto(`/parcels/${parcel.id}/receipt/${events.at(-1)?.id}`);
  await expect(app.getByRole('heading', {name: 'Delivered, intact'})).toBeVisible();
  await capture('18-receipt-intact');
});

import {createPhone, expect, test} from './support/fixtures';
import {openHandover, submitPin} from './support/handover';
import {takePhoto} from './support/registration';
import {waitForStoredText} from './support/storage';

/** Lets the next confirmation reach the server, and then drops every response to the app. */
async function dropConfirmationResponse(app, serverUrl) {
  await app.route(`${serverUrl}/parcels/**`, async route => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
}

test('a reload in mid-handover keeps the draft and sends no new SMS', async ({
  app,
  api,
  server,
  parcel,
}) => {
  await openHandover(app, parcel, 'pickup');
  await app.getByRole('button', {name: 'Add waybill number'}).click();
  await app.getByLabel('Waybill number').fill('AB 2041');
  await takePhoto(app);
  await waitForStoredText(app, 'AB 2041');
  await waitForStoredText(app, '.jpg');

  await app.reload();
  await expect(app.getByText('PIN sent to')).toBeVisible();
  await submitPin(app, await server.readPin(parcel.carrierPhone));

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  expect(await server.listSms(parcel.carrierPhone)).toHaveLength(1);
  expect((await api.getParcel(parcel.id)).waybillNumber).toBe('AB 2041');
});

test('a failed SMS is logged and can be retried at once', async ({app, api, server, parcel}) => {
  await server.setSmsFailure(parcel.carrierPhone, true);
  await app.goto(`/parcels/${parcel.id}/handover/pickup`);
  await expect(app.getByRole('alert').filter({hasText: 'SMS failed'})).toBeVisible();
  await server.setSmsFailure(parcel.carrierPhone, false);

  await app.getByRole('button', {name: 'Try again'}).click();

  await expect(app.getByText('PIN sent to')).toBeVisible();
  const {events} = await api.getParcel(parcel.id);
  expect(events.map(({type}) => type)).toEqual(['registered', 'sms_failed']);
});

test('a confirmation repeated after a lost response gives the receipt', async ({
  app,
  api,
  server,
  parcel,
}) => {
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);
  await dropConfirmationResponse(app, server.url);
  const refetchFailure = app.waitForEvent('requestfailed', request => request.method() === 'GET');
  await submitPin(app, await server.readPin(parcel.carrierPhone));
  await refetchFailure;
  await app.unrouteAll();

  await app.getByRole('button', {name: 'Confirm pickup'}).click();

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  const {events} = await api.getParcel(parcel.id);
  expect(events.map(({type}) => type)).toEqual(['registered', 'pickup_confirmed']);
});

test('the parcel opens on its receipt when the app is killed after a lost response', async ({
  app,
  server,
  parcel,
}) => {
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);
  await dropConfirmationResponse(app, server.url);
  await submitPin(app, await server.readPin(parcel.carrierPhone));
  await expect(app.getByText("Can't reach server. Confirm again")).toBeVisible();
  await app.goto('about:blank');
  await app.unrouteAll();

  await app.goto(`/parcels/${parcel.id}`);

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
});

test('a handover started offline finishes after reconnecting', async ({
  app,
  server,
  context,
  parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await expect(app.getByRole('button', {name: 'Hand to carrier'})).toBeVisible();
  await context.setOffline(true);
  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await takePhoto(app);
  await expect(app.getByText('1 photo is waiting to upload')).toBeVisible();

  await context.setOffline(false);
  await submitPin(app, await server.readPin(parcel.carrierPhone));

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
});

test('correcting a wrong number sends a new PIN and keeps the photo', async ({
  app,
  api,
  server,
  parcel,
}) => {
  const carrierPhone = createPhone();
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);

  await app.getByRole('button', {name: 'Wrong number?'}).click();
  await app.getByLabel("New carrier's phone").fill(carrierPhone);
  await app.getByRole('button', {name: 'Save'}).click();
  await submitPin(app, await server.readPin(carrierPhone));

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  expect((await api.getParcel(parcel.id)).carrierPhone).toBe(carrierPhone);
});

test('going back in mid-handover loses nothing and sends no new SMS', async ({
  app,
  server,
  parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await takePhoto(app);

  await app.goBack();
  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await submitPin(app, await server.readPin(parcel.carrierPhone));

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  expect(await server.listSms(parcel.carrierPhone)).toHaveLength(1);
});

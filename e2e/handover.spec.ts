import {getDeviceLog} from './support/device';
import {createPhone, expect, test} from './support/fixtures';
import {lockChallenge, openHandover, submitPin} from './support/handover';
import {takePhoto} from './support/registration';

test("acceptance check 2: the carrier's PIN puts the parcel in transit with a pickup event", async ({
  app,
  api,
  server,
  parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await takePhoto(app);
  await submitPin(app, await server.readPin(parcel.carrierPhone));
  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  await app.getByRole('button', {name: 'Done'}).click();

  await expect(app.getByRole('heading', {name: 'On its way to Mwanza'})).toBeVisible();
  await expect(
    app.getByRole('list', {name: 'History'}).getByRole('listitem').filter({hasText: 'pickup'}),
  ).toContainText(/\d\d:\d\d/);
  const {status, events} = await api.getParcel(parcel.id);
  expect(status).toBe('in_transit');
  expect(events.at(-1)).toMatchObject({
    type: 'pickup_confirmed',
    at: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d/),
  });
  expect(await server.waitForSms(parcel.buyerPhone)).toContain(parcel.publicUrl);
});

test('acceptance check 3: five wrong PINs lock the challenge and log five events', async ({
  app,
  api,
  server,
  parcel,
}) => {
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);

  await lockChallenge(app, await server.readPin(parcel.carrierPhone));

  await expect(app.getByLabel('6-digit PIN')).not.toBeEditable();
  const {events} = await api.getParcel(parcel.id);
  expect(events.filter(({type}) => type === 'pin_wrong')).toHaveLength(5);
});

test('acceptance check 4: a PIN sent 16 minutes ago is expired and can be resent', async ({
  app,
  server,
  parcel,
}) => {
  await openHandover(app, parcel, 'pickup');
  await takePhoto(app);
  await server.advanceClock(16 * 60);

  await submitPin(app, await server.readPin(parcel.carrierPhone));

  await expect(app.getByText('PIN expired')).toBeVisible();
  await app.getByRole('button', {name: 'Resend PIN'}).click();
  await expect(app.getByText('New PIN sent to')).toBeVisible();
  await submitPin(app, await server.readPin(parcel.carrierPhone));
  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
});

test('acceptance check 5: a damaged collection shows on the public page without photos', async ({
  app,
  api,
  server,
  inTransitParcel: parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Buyer collecting'}).click();
  await takePhoto(app);
  await app.getByRole('radio', {name: 'Damaged'}).click();
  await app.getByLabel('What is damaged').fill('Box crushed, one shoe torn');
  await submitPin(app, await server.readPin(parcel.buyerPhone));

  await expect(app.getByRole('heading', {name: 'Delivered, damaged'})).toBeVisible();
  expect(await api.getParcel(parcel.id)).toMatchObject({status: 'delivered', condition: 'damaged'});
  await app.goto(`${server.url}/p/${parcel.code}?lang=en`);
  await expect(app.getByText('Delivered – damaged')).toBeVisible();
  await expect(app.locator('img')).toHaveCount(0);
  await expect(app.getByText('Box crushed')).toHaveCount(0);
});

test('pickup takes four taps and six digits from the detail screen', async ({
  app,
  server,
  parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await app.getByRole('button', {name: 'Camera'}).click();
  await app.getByRole('button', {name: 'Take photo'}).click();
  await expect(app.getByLabel('6-digit PIN')).toBeFocused();
  await app.keyboard.type(await server.readPin(parcel.carrierPhone));
  await app.getByRole('button', {name: 'Confirm pickup'}).click();

  await expect(app.getByRole('heading', {name: 'Pickup confirmed'})).toBeVisible();
  await expect.poll(async () => (await getDeviceLog(app)).haptics).toContain('success');
});

test("a self-carry parcel is delivered with the buyer's PIN alone", async ({app, api, server}) => {
  const parcel = await api.registerParcel({mode: 'self'});
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Buyer collecting'}).click();
  await takePhoto(app);
  await app.getByRole('radio', {name: 'Intact'}).click();
  await submitPin(app, await server.readPin(parcel.buyerPhone));

  await expect(app.getByRole('heading', {name: 'Delivered, intact'})).toBeVisible();
  await expect(app.getByText('19 more to become Trusted')).toBeVisible();
  expect(await server.waitForSms(parcel.buyerPhone, /PROBLEM/)).toContain(`${parcel.code} intact`);
});

test("pickup asks for a missing carrier's phone, which uses no change", async ({
  app,
  api,
  server,
}) => {
  const parcel = await api.registerParcel({carrierPhone: undefined});
  const carrierPhone = createPhone();
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Hand to carrier'}).click();
  await app.getByLabel("Carrier's phone").fill(carrierPhone);
  await app.getByRole('button', {name: 'Send PIN'}).click();

  await expect(app.getByText('PIN sent to')).toBeVisible();
  expect(await server.listSms(carrierPhone)).toHaveLength(1);
  expect(await api.getParcel(parcel.id)).toMatchObject({carrierPhone, changeCount: 0});
});

test("the new carrier's PIN completes a carrier change", async ({
  app,
  api,
  server,
  inTransitParcel: parcel,
}) => {
  const carrierPhone = createPhone();
  await api.post(`/parcels/${parcel.id}/carrier`, {carrierPhone});

  await openHandover(app, parcel, 'carrier_change');
  await takePhoto(app);
  await submitPin(app, await server.readPin(carrierPhone));

  await expect(app.getByRole('heading', {name: 'New carrier confirmed'})).toBeVisible();
  expect(await api.getParcel(parcel.id)).toMatchObject({carrierPhone, changeCount: 1});
});

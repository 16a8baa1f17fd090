import {selectAction} from './support/changes';
import {DAY_SECONDS, getServerDate} from './support/clock';
import {pickDate} from './support/device';
import {createPhone, expect, test} from './support/fixtures';
import {submitPin} from './support/handover';
import {takePhoto} from './support/registration';

test('acceptance check 6: a fourth change is refused with "Change limit reached"', async ({
  app,
  api,
}) => {
  const parcel = await api.registerParcel({office: 'Buzuruga'});
  await api.post(`/parcels/${parcel.id}/office`, {office: 'Nyegezi'});
  await api.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: createPhone()});
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Change office');
  const sheet = app.getByRole('dialog');
  await expect(sheet.getByText('2 of 3 used')).toBeVisible();
  // A second phone uses the last change while the sheet is open.
  await api.post(`/parcels/${parcel.id}/office`, {office: 'Igoma'});

  await app.getByLabel('New office').fill('Kirumba');
  await app.getByRole('button', {name: 'Save'}).click();

  await expect(sheet.getByRole('alert')).toHaveText('Change limit reached');
  await expect(sheet.getByText('3 of 3 used')).toBeVisible();
  expect(await api.getParcel(parcel.id)).toMatchObject({office: 'Igoma', changeCount: 3});
});

test('after three changes the More sheet says why there is no fourth', async ({app, api}) => {
  const parcel = await api.registerParcel({office: 'Buzuruga'});
  await app.goto(`/parcels/${parcel.id}`);
  for (const office of ['Nyegezi', 'Igoma', 'Kirumba']) {
    await selectAction(app, 'Change office');
    await app.getByLabel('New office').fill(office);
    await app.getByRole('button', {name: 'Save'}).click();
  }
  await expect(app.getByText('Igoma to Kirumba')).toBeVisible();

  await app.getByRole('button', {name: 'More'}).click();

  await expect(
    app.getByRole('button', {name: 'Change office, Change limit reached'}),
  ).toBeDisabled();
});

test("a carrier change after pickup counts with the new carrier's PIN", async ({
  app,
  api,
  server,
  inTransitParcel: parcel,
}) => {
  const carrierPhone = createPhone();
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Change carrier');
  await app.getByLabel("New carrier's phone").fill(carrierPhone);
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByRole('heading', {name: 'Waiting for the new carrier'})).toBeVisible();
  expect((await api.getParcel(parcel.id)).changeCount).toBe(0);

  await app.getByRole('button', {name: 'Hand to new carrier'}).click();
  await takePhoto(app);
  await submitPin(app, await server.readPin(carrierPhone));
  await app.getByRole('button', {name: 'Done'}).click();

  await expect(app.getByText('1 of 3 used')).toBeVisible();
  await expect(app.getByRole('heading', {name: 'Waiting for the new carrier'})).toBeHidden();
  expect((await api.getParcel(parcel.id)).carrierPhone).toBe(carrierPhone);
});

test('a pending carrier change can be abandoned', async ({app, api, inTransitParcel: parcel}) => {
  await api.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: createPhone()});
  await app.goto(`/parcels/${parcel.id}`);

  await app.getByRole('button', {name: 'Abandon'}).click();
  await app.getByRole('button', {name: 'Keep the current carrier'}).click();

  await expect(app.getByRole('button', {name: 'Buyer collecting'})).toBeVisible();
});

test('a no-show without an ETA sets one, and fails the parcel after it', async ({
  app,
  server,
  inTransitParcel: parcel,
}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Mark no-show');
  await app.getByRole('button', {name: 'Expected arrival'}).click();
  await pickDate(app, await getServerDate(server, 1));
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByText('You can mark a no-show from')).toBeVisible();

  await server.advanceClock(2 * DAY_SECONDS);
  await app.reload();
  await selectAction(app, 'Mark no-show');
  await app.getByRole('radio', {name: "The buyer didn't come"}).click();
  await app.getByRole('button', {name: 'Mark as failed'}).click();

  await expect(app.getByRole('heading', {name: "The buyer didn't come"})).toBeVisible();
  await expect(app.getByLabel('Handover failed')).toBeVisible();
});

test("correcting the buyer's phone tells both numbers", async ({app, server, parcel}) => {
  const buyerPhone = createPhone();
  await app.goto(`/parcels/${parcel.id}`);

  await selectAction(app, "Correct buyer's phone");
  await app.getByLabel('Correct number').fill(buyerPhone);
  await app.getByRole('button', {name: 'Save'}).click();

  await expect(app.getByRole('list', {name: 'History'})).toContainText("Buyer's phone corrected");
  expect(await server.waitForSms(parcel.buyerPhone)).toContain('to another number');
  expect(await server.waitForSms(buyerPhone)).toContain(parcel.publicUrl);
});

test('a deleted parcel leaves the list and still counts toward the quota', async ({
  app,
  parcel,
}) => {
  await app.goto('/');
  await app.getByRole('button', {name: parcel.code}).click();

  await selectAction(app, 'Delete parcel');
  await expect(app.getByText('It still counts toward your plan')).toBeVisible();
  await app.getByRole('button', {name: 'Delete parcel'}).click();

  await expect(app.getByText('No parcels yet')).toBeVisible();
  await expect(app.getByText('149 of 150')).toBeVisible();
});

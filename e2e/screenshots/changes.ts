import {selectAction} from '../support/changes';
import {DAY_SECONDS, getServerDate} from '../support/clock';
import {pickDate} from '../support/device';
import {expect, test} from '../support/fixtures';
import {confirmHandover} from '../support/handover';

const LONGEST_OFFICE = 'Nyegezi bus terminal, Kilimanjaro Express booking office 12B';

test('carrier', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel({office: 'Buzuruga'});
  await confirmHandover({api, server}, parcel, 'pickup');
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Change carrier');
  await capture('01-carrier');

  await app.getByLabel("New carrier's phone").fill(parcel.buyerPhone);
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByText('need different numbers')).toBeVisible();
  await capture('02-carrier-error');

  await app.getByRole('button', {name: 'Close'}).click();
  await capture('03-discard');

  await app.getByRole('button', {name: 'Keep editing'}).click();
  await app.getByLabel("New carrier's phone").fill('0688 222 014');
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByRole('heading', {name: 'Waiting for the new carrier'})).toBeVisible();
  await capture('04-carrier-pending');

  await app.getByRole('button', {name: 'Abandon'}).click();
  await capture('05-abandon');

  for (const office of ['Nyegezi', 'Igoma', 'Kirumba']) {
    await api.post(`/parcels/${parcel.id}/office`, {office});
  }
  await app.reload();
  await expect(app.getByText('Change limit reached')).toBeVisible();
  await capture('06-carrier-pending-at-limit');
});

test('office', async ({app, api, capture}) => {
  const parcel = await api.registerParcel({office: 'Buzuruga'});
  await api.post(`/parcels/${parcel.id}/office`, {office: LONGEST_OFFICE});
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Change office');
  await capture('07-office');

  await api.post(`/parcels/${parcel.id}/office`, {office: 'Nyegezi'});
  await api.post(`/parcels/${parcel.id}/office`, {office: 'Igoma'});
  await app.getByLabel('New office').fill('Kirumba');
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByRole('dialog').getByText('3 of 3 used')).toBeVisible();
  await capture('08-office-limit');
});

test('ETA and buyer phone', async ({app, api, server, capture}) => {
  const parcel = await api.registerParcel({etaDate: await getServerDate(server, 1)});
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Edit ETA');
  await app.getByRole('button', {name: 'Expected arrival'}).click();
  await pickDate(app, await getServerDate(server, 3));
  await capture('09-eta');

  await app.getByRole('button', {name: 'Close'}).click();
  await selectAction(app, "Correct buyer's phone");
  await capture('10-buyer-phone');

  await app.context().setOffline(true);
  await app.getByLabel('Correct number').fill('0754 111 281');
  await app.getByRole('button', {name: 'Save'}).click();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('11-offline');
});

test('deletion and cancellation', async ({app, api, capture}) => {
  const parcel = await api.registerParcel();
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Delete parcel');
  await capture('12-delete');

  await app.getByRole('button', {name: 'Keep parcel'}).click();
  await selectAction(app, 'Request cancel');
  await capture('13-request-cancel');

  await app.getByRole('button', {name: 'Ask the buyer'}).click();
  await expect(app.getByText('48 h left')).toBeVisible();
  await capture('14-cancel-pending');
});

test('no-show', async ({app, api, server, capture}) => {
  const parcel = await confirmHandover({api, server}, await api.registerParcel(), 'pickup');
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Mark no-show');
  await capture('15-no-show-without-eta');

  await api.post(`/parcels/${parcel.id}/eta`, {etaDate: await getServerDate(server)});
  const {now} = await server.advanceClock(DAY_SECONDS);
  await app.clock.setSystemTime(now);
  await app.reload();
  await expect(app.getByText('Was expected')).toBeVisible();
  await selectAction(app, 'Mark no-show');
  await app.getByRole('radio', {name: "The buyer didn't come"}).click();
  await capture('16-no-show');
});

import {beforeEach, expect, test} from 'vitest';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller, {etaDate: '2027-01-12'});
});

async function changeEta(etaDate) {
  return (await seller.post(`/parcels/${parcel.id}/eta`, {etaDate})).body;
}

test('an edit is logged with both dates and uses no change', async () => {
  const {etaDate, changeCount, events} = await changeEta('2027-01-14');

  expect({etaDate, changeCount}).toEqual({etaDate: '2027-01-14', changeCount: 0});
  expect(events.at(-1).data).toEqual({oldValue: '2027-01-12', newValue: '2027-01-14'});
});

test('the current date changes nothing', async () => {
  expect(await changeEta('2027-01-12')).toEqual(parcel);
});

test('today is accepted at 23:59:59 in Dar es Salaam', async () => {
  server.clock.set('2027-01-10T20:59:59Z');

  expect((await changeEta('2027-01-10')).etaDate).toBe('2027-01-10');
});

test('the same date is past at midnight in Dar es Salaam', async () => {
  server.clock.set('2027-01-10T21:00:00Z');

  expect(await changeEta('2027-01-10')).toMatchObject({code: 'eta_in_past', field: 'etaDate'});
});

test('a date that does not exist is refused', async () => {
  expect(await changeEta('2027-02-30')).toMatchObject({
    code: 'validation_failed',
    field: 'etaDate',
  });
});

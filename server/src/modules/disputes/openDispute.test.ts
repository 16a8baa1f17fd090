import {beforeEach, expect, test} from 'vitest';
import {closeParcelDispute} from '../../../test/support/disputes.ts';
import {listEventTypes, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller;
let parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

const openDispute = reason => seller.post(`/parcels/${parcel.id}/disputes`, {reason});

test('logs the reason and leaves the status unchanged', async () => {
  const {body} = await openDispute('  The office lost it. ');

  expect(body).toMatchObject({status: 'registered', hasOpenDispute: true});
  expect(body.events.at(-1)).toMatchObject({
    type: 'dispute_opened',
    data: {openedBy: 'seller', note: 'The office lost it.'},
  });
});

test('opens one dispute for concurrent repeats of a request', async () => {
  const responses = await Promise.all([openDispute('Lost'), openDispute('Lost')]);

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
  expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'dispute_opened']);
});

test('refuses a second dispute while one is open', async () => {
  await openDispute('Lost');

  expect((await openDispute('Damaged')).body.code).toBe('dispute_open');
});

test('opens a new dispute after the first is closed', async () => {
  await openDispute('Lost');
  await closeParcelDispute(server, parcel);

  expect((await openDispute('Lost')).body.hasOpenDispute).toBe(true);
});

test.each([
  [' \n ', 'text_required'],
  ['a'.repeat(501), 'text_too_long'],
])('names the field of an invalid reason (%#)', async (reason, code) => {
  expect((await openDispute(reason)).body).toMatchObject({code, field: 'reason'});
});

test("answers 404 for another seller's parcel", async () => {
  const otherSeller = await server.createSeller();

  const response = await otherSeller.post(`/parcels/${parcel.id}/disputes`, {reason: 'Lost'});

  expect(response.status).toBe(404);
});

import {beforeEach, expect, test} from 'vitest';
import {confirmPickup, startHandover} from '../../../test/support/handover.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const MIDNIGHT_AFTER_ETA = '2027-01-12T21:00:00Z';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller, {etaDate: '2027-01-12'});
});

async function markNoShow(reason = 'buyer_absent') {
  return (await seller.post(`/parcels/${parcel.id}/no-show`, {reason})).body;
}

test('it is too early at 23:59:59 on the ETA in Dar es Salaam', async () => {
  server.clock.set('2027-01-12T20:59:59Z');

  expect((await markNoShow()).code).toBe('no_show_too_early');
});

test('from midnight it fails the parcel with its reason', async () => {
  server.clock.set(MIDNIGHT_AFTER_ETA);

  const {status, events} = await markNoShow('parcel_lost');

  expect(status).toBe('failed');
  expect(events.at(-1)).toMatchObject({type: 'no_show', data: {reason: 'parcel_lost'}});
});

test('it requires an ETA', async () => {
  parcel = await registerParcel(seller);

  expect((await markNoShow()).code).toBe('eta_required');
});

test("an absent buyer breaks the chain's last link", async () => {
  await confirmPickup(server, seller, parcel);
  server.clock.set(MIDNIGHT_AFTER_ETA);

  const {custodyChain} = await markNoShow();

  expect(custodyChain.map(({state}) => state)).toEqual(['confirmed', 'confirmed', 'broken']);
});

test('a repeat changes nothing', async () => {
  server.clock.set(MIDNIGHT_AFTER_ETA);
  const failedParcel = await markNoShow();

  expect(await markNoShow()).toEqual(failedParcel);
});

test('the reason cannot be replaced', async () => {
  server.clock.set(MIDNIGHT_AFTER_ETA);
  await markNoShow();

  expect((await markNoShow('parcel_lost')).code).toBe('action_not_available');
});

test('an active PIN stops working', async () => {
  server.clock.set(MIDNIGHT_AFTER_ETA);
  const pickup = await startHandover(server, seller, parcel);

  await markNoShow('carrier_absent');

  expect((await pickup.confirm()).status).toBe(409);
});

test('a self-carry parcel cannot have an absent carrier', async () => {
  parcel = await registerParcel(seller, {mode: 'self', etaDate: '2027-01-12'});
  server.clock.set(MIDNIGHT_AFTER_ETA);

  expect(await markNoShow('carrier_absent')).toMatchObject({
    code: 'validation_failed',
    field: 'reason',
  });
});

import {beforeEach, expect, test} from 'vitest';
import {startHandover} from '../../../test/support/handover.ts';
import {listNotifications} from '../../../test/support/inbox.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller, parcel, handover;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
  handover = await startHandover(server, seller, parcel);
});

async function listNotificationsAfter(seconds) {
  server.clock.advance(seconds);
  await server.runPeriodicOperations();
  return listNotifications(seller);
}

test('a valid PIN causes no notification', async () => {
  expect(await listNotificationsAfter(15 * 60 - 1)).toEqual([]);
});

test('an expired PIN notifies the seller', async () => {
  expect(await listNotificationsAfter(15 * 60)).toMatchObject([
    {
      kind: 'pin_expired',
      targetParcelId: parcel.id,
      data: {parcelCode: parcel.code, purpose: 'pickup'},
    },
  ]);
});

test('concurrent and repeated runs notify once', async () => {
  server.clock.advance(15 * 60);
  await Promise.all([server.runPeriodicOperations(), server.runPeriodicOperations()]);

  expect(await listNotificationsAfter(60)).toHaveLength(1);
});

test('a confirmed PIN causes no notification', async () => {
  await handover.confirm();

  expect(await listNotificationsAfter(15 * 60)).toEqual([]);
});

test('the PIN of a replaced carrier causes no notification', async () => {
  await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: '0688222014'});

  expect(await listNotificationsAfter(15 * 60)).toEqual([]);
});

test('the PIN of a deleted parcel causes no notification', async () => {
  await seller.delete(`/parcels/${parcel.id}`);

  expect(await listNotificationsAfter(15 * 60)).toEqual([]);
});

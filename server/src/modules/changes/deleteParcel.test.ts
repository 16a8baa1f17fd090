import {beforeEach, expect, test} from 'vitest';
import {postInboundSms, requestCancellation} from '../../../test/support/cancellation.ts';
import {confirmPickup, startHandover} from '../../../test/support/handover.ts';
import {buildNewParcel, getParcel, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {readMediaFile} from '../media/mediaFiles.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller({plan: 'pro'});
  parcel = await registerParcel(seller, {buyerName: 'Asha', office: 'Buzuruga'});
});

function deleteParcel() {
  return seller.delete(`/parcels/${parcel.id}`);
}

async function dumpTables(...tableNames) {
  const results = await Promise.all(
    tableNames.map(name => server.database.$client.query(`select * from ${name}`)),
  );
  return JSON.stringify(results.map(({rows}) => rows));
}

test('the parcel leaves the list, the detail and the public page', async () => {
  await deleteParcel();

  expect((await seller.get('/parcels')).body).toMatchObject({
    items: [],
    statusCounts: {registered: 0},
  });
  expect((await seller.get(`/parcels/${parcel.id}`)).status).toBe(404);
  expect((await server.anonymous.get(`/p/${parcel.code}`)).status).toBe(404);
});

test('repeats succeed and count once', async () => {
  const responses = await Promise.all([deleteParcel(), deleteParcel()]);

  expect(responses.map(({status}) => status)).toEqual([204, 204]);
  expect((await seller.get('/parcels')).body.statusCounts.registered).toBe(0);
});

test('the quota is not refunded', async () => {
  await deleteParcel();

  expect((await seller.get('/me')).body.quota.used).toBe(1);
});

test('the id stays reserved', async () => {
  await deleteParcel();

  const response = await seller.post('/parcels', await buildNewParcel(seller, {id: parcel.id}));

  expect(response.body.code).toBe('parcel_id_taken');
});

test('no phone, text or photo key remains beside the code', async () => {
  await seller.post(`/parcels/${parcel.id}/office`, {office: 'Nyegezi'});
  await startHandover(server, seller, parcel);
  await postInboundSms(server, `NO ${await requestCancellation(server, seller, parcel)}`);

  await deleteParcel();

  const dump = await dumpTables('parcels', 'events');
  expect(dump).toContain(parcel.code);
  expect(dump).not.toMatch(/\+255|•••|Asha|Buzuruga|Nyegezi|shoes/);
  expect(dump).not.toContain(parcel.photoKeys[0]);
  expect(await dumpTables('pin_challenges', 'cancel_requests', 'notifications')).toBe('[[],[],[]]');
});

test('the photo files are removed', async () => {
  await deleteParcel();
  await server.runPeriodicOperations();

  expect(await readMediaFile(server.mediaStorage, parcel.photoKeys[0], 'photo')).toBeNull();
});

test("the seller's other parcels are untouched", async () => {
  const otherParcel = await registerParcel(seller);

  await deleteParcel();

  expect(await getParcel(seller, otherParcel)).toEqual(otherParcel);
});

test('it is refused after a handover', async () => {
  await confirmPickup(server, seller, parcel);

  expect((await deleteParcel()).body.code).toBe('action_not_available');
});

test('it is refused while a cancellation is open', async () => {
  await requestCancellation(server, seller, parcel);

  expect((await deleteParcel()).body.code).toBe('cancel_request_open');
});

test("another seller's deleted parcel is not found", async () => {
  await deleteParcel();
  seller = await server.createSeller();

  expect((await deleteParcel()).status).toBe(404);
});

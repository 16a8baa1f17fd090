import {afterAll, expect, test} from 'vitest';
import {createApiClient} from '../../../test/support/apiClient.ts';
import {sendPin, startHandover} from '../../../test/support/handover.ts';
import {CARRIER_PHONE, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {buildApp} from '../../app.ts';
import {createDatabase} from '../../db/client.ts';
import {pinSends} from '../../db/schema/handover.ts';

const server = await createTestServer();

// A second server process: it shares only PostgreSQL, the gateway and the time.
const secondDatabase = createDatabase(server.config.DATABASE_URL, server.logger);
const secondApp = await buildApp({...server.dependencies, database: secondDatabase});

afterAll(async () => {
  await secondApp.close();
  await secondDatabase.$client.end();
});

/** Returns a seller who has sent `sendCount` PINs just now, with a parcel. */
async function createSellerWithSends(plan, sendCount) {
  const seller = await server.createSeller({plan});
  const send = {sellerId: seller.id, sentAt: server.clock.now()};
  await server.database.insert(pinSends).values(Array.from({length: sendCount}, () => send));
  return {seller, parcel: await registerParcel(seller)};
}

test.each([
  ['free', 10],
  ['pro', 30],
  ['business', 100],
])('the %s plan sends %i PINs an hour', async (plan, limit) => {
  const {seller, parcel} = await createSellerWithSends(plan, limit - 1);

  expect((await sendPin(seller, parcel)).status).toBe(200);
  expect(await sendPin(seller, await registerParcel(seller))).toMatchObject({
    status: 429,
    body: {code: 'pin_limit_reached', retryAfterSeconds: 3600},
  });
});

test('a send stops counting after an hour', async () => {
  const {seller, parcel} = await createSellerWithSends('free', 10);
  server.clock.advance(3599);
  expect((await sendPin(seller, parcel)).body.retryAfterSeconds).toBe(1);

  server.clock.advance(1);

  expect((await sendPin(seller, parcel)).body.state).toBe('sent');
});

test('a resend at the limit is refused and leaves the challenge as it was', async () => {
  const {seller, parcel} = await createSellerWithSends('free', 9);
  const handover = await startHandover(server, seller, parcel);
  server.clock.advance(60);

  expect((await handover.resend()).body.code).toBe('pin_limit_reached');
  expect((await sendPin(seller, parcel)).body).toMatchObject({state: 'sent', resendsLeft: 3});
  expect((await handover.confirm()).body.status).toBe('in_transit');
});

test('a refused SMS does not count', async () => {
  const {seller, parcel} = await createSellerWithSends('free', 9);
  server.smsSender.failingPhones.add(CARRIER_PHONE);
  await sendPin(seller, parcel);
  server.smsSender.failingPhones.clear();

  expect((await sendPin(seller, parcel)).body.state).toBe('sent');
});

test("a deleted parcel's send still counts", async () => {
  const {seller, parcel} = await createSellerWithSends('free', 9);
  await sendPin(seller, parcel);
  await seller.delete(`/parcels/${parcel.id}`);

  expect((await sendPin(seller, await registerParcel(seller))).body.code).toBe('pin_limit_reached');
});

test("one seller's sends do not limit another", async () => {
  await createSellerWithSends('free', 10);
  const {seller, parcel} = await createSellerWithSends('free', 1);

  expect((await sendPin(seller, parcel)).status).toBe(200);
});

test('the limit holds for concurrent sends to two app instances', async () => {
  const {seller} = await createSellerWithSends('pro', 27);
  const clients = [seller, createApiClient(secondApp, seller.accessToken)];
  const parcels = await Promise.all(Array.from({length: 8}, () => registerParcel(seller)));

  await Promise.all(parcels.map((parcel, index) => sendPin(clients[index % 2], parcel)));

  expect(server.listSms(CARRIER_PHONE)).toHaveLength(3);
});

test('the limit on sign-in codes also holds across two app instances', async () => {
  const phone = '+255712345678';
  const clients = [server.anonymous, createApiClient(secondApp)];

  for (let minute = 0; minute < 8; minute++) {
    await Promise.all(clients.map(client => client.post('/auth/code', {phone})));
    server.clock.advance(60);
  }

  expect(server.listSms(phone)).toHaveLength(5);
});

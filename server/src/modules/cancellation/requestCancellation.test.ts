import {beforeEach, expect, test} from 'vitest';
import {postInboundSms, requestCancellation} from '../../../test/support/cancellation.ts';
import {confirmCollection} from '../../../test/support/handover.ts';
import {listNotificationKinds} from '../../../test/support/inbox.ts';
import {
  BUYER_PHONE,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {cancelRequests} from '../../db/schema/cancellation.ts';
import {DAY_SECONDS, HOUR_SECONDS} from '../../lib/time.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema'});
  parcel = await registerParcel(seller, {mode: 'self'});
});

function postRequest() {
  return seller.post(`/parcels/${parcel.id}/cancel-request`);
}

async function denyRequests(requestCount) {
  for (let index = 0; index < requestCount; index++) {
    await postInboundSms(server, `NO ${await requestCancellation(server, seller, parcel)}`);
  }
}

test('the question shows both whole answers and the number to answer to', async () => {
  const replyCode = await requestCancellation(server, seller, parcel);

  expect(server.listSms(BUYER_PHONE)).toEqual([
    `Kabidhi: neema asks to cancel your parcel ${parcel.code}. To cancel it, send YES ${replyCode} to 15055. To keep it, send NO ${replyCode}. Answer within 48 hours.`,
  ]);
});

test("the question uses the seller's SMS language", async () => {
  await seller.patch('/me', {smsLanguage: 'sw'});

  const replyCode = await requestCancellation(server, seller, parcel);

  expect(server.listSms(BUYER_PHONE)[0]).toContain(`HAPANA ${replyCode}`);
});

test('a request leaves the status and returns the time left', async () => {
  expect((await postRequest()).body).toMatchObject({
    status: 'registered',
    cancelRequestExpiresInSeconds: 172_800,
    lastEventType: 'cancel_requested',
  });
});

test('concurrent requests all succeed and send one SMS', async () => {
  const responses = await Promise.all([postRequest(), postRequest(), postRequest()]);
  await server.deliverQueuedSms();

  expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  expect(server.listSms(BUYER_PHONE)).toHaveLength(1);
});

test('the fourth request in a day is refused', async () => {
  await denyRequests(3);

  expect((await postRequest()).body.code).toBe('cancel_limit_reached');
});

test('a day after three requests another is allowed', async () => {
  await denyRequests(3);
  server.clock.advance(DAY_SECONDS);

  expect((await postRequest()).status).toBe(200);
});

test('a delivered parcel cannot be cancelled', async () => {
  await confirmCollection(server, seller, parcel);

  expect((await postRequest()).body.code).toBe('action_not_available');
});

test('after 48 hours the request expires once and the status is unchanged', async () => {
  await postRequest();
  server.clock.advance(48 * HOUR_SECONDS);

  await Promise.all([server.runPeriodicOperations(), server.runPeriodicOperations()]);

  expect(await getParcel(seller, parcel)).toMatchObject({
    status: 'registered',
    cancelRequestExpiresInSeconds: null,
    events: [{type: 'registered'}, {type: 'cancel_requested'}, {type: 'cancel_expired'}],
  });
  expect(await listNotificationKinds(seller)).toEqual(['cancel_expired']);
});

test('a new request first records an expiry that no job has recorded', async () => {
  await postRequest();
  server.clock.advance(48 * HOUR_SECONDS);

  await postRequest();

  expect((await listEventTypes(seller, parcel)).slice(-2)).toEqual([
    'cancel_expired',
    'cancel_requested',
  ]);
});

test('a request that a delivery closed never expires', async () => {
  await postRequest();
  await confirmCollection(server, seller, parcel);
  server.clock.advance(48 * HOUR_SECONDS);

  await server.runPeriodicOperations();

  expect((await getParcel(seller, parcel)).lastEventType).toBe('collection_confirmed');
  expect(await listNotificationKinds(seller)).toEqual([]);
});

test('a request is deleted 30 days after its expiry', async () => {
  await postRequest();
  server.clock.advance(32 * DAY_SECONDS + 1);

  await server.runPeriodicOperations();

  expect(await server.database.$count(cancelRequests)).toBe(0);
});

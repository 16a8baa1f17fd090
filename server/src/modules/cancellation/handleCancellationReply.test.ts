import {beforeEach, describe, expect, test} from 'vitest';
import {postInboundSms, requestCancellation} from '../../../test/support/cancellation.ts';
import {confirmPickup, startHandover} from '../../../test/support/handover.ts';
import {listNotificationKinds} from '../../../test/support/inbox.ts';
import {
  BUYER_PHONE,
  CARRIER_PHONE,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {HOUR_SECONDS} from '../../lib/time.ts';

const server = await createTestServer();
let seller, parcel, replyCode;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema'});
  parcel = await registerParcel(seller);
  replyCode = await requestCancellation(server, seller, parcel);
});

async function listSmsWith(phone, fragment) {
  await server.deliverQueuedSms();
  return server.listSms(phone).filter(text => text.includes(fragment));
}

test('YES cancels the parcel and tells the seller and the buyer', async () => {
  await postInboundSms(server, `yes ${replyCode}`);

  const {status, events} = await getParcel(seller, parcel);
  expect(status).toBe('cancelled');
  expect(events.at(-1)).toMatchObject({type: 'cancel_confirmed', actorPhoneMasked: '0754 ••• 218'});
  expect(await listNotificationKinds(seller)).toEqual(['cancel_confirmed']);
  expect(await listSmsWith(BUYER_PHONE, 'is now cancelled')).toHaveLength(1);
});

test('NO leaves the status, and adds an event and a notification', async () => {
  await postInboundSms(server, `Hapana ${replyCode}`);

  expect(await getParcel(seller, parcel)).toMatchObject({
    status: 'registered',
    lastEventType: 'cancel_denied',
    cancelRequestExpiresInSeconds: null,
  });
  expect((await seller.get('/notifications')).body.items).toMatchObject([
    {kind: 'cancel_denied', data: {parcelCode: parcel.code}, targetParcelId: parcel.id},
  ]);
});

test('cancelling in transit tells the carrier', async () => {
  await confirmPickup(server, seller, parcel);

  await postInboundSms(server, `YES ${replyCode}`);

  expect(await listSmsWith(CARRIER_PHONE, 'is cancelled')).toHaveLength(1);
});

test('cancelling before pickup sends the carrier nothing', async () => {
  await postInboundSms(server, `YES ${replyCode}`);

  expect(await listSmsWith(CARRIER_PHONE, '')).toEqual([]);
});

test('cancelling voids the active PIN, so it never reports an expiry', async () => {
  await startHandover(server, seller, parcel);
  await postInboundSms(server, `YES ${replyCode}`);
  server.clock.advance(HOUR_SECONDS);

  await server.runPeriodicOperations();

  expect(await listNotificationKinds(seller)).toEqual(['cancel_confirmed']);
});

test('a reply from another number changes nothing and gets no answer', async () => {
  await postInboundSms(server, `YES ${replyCode}`, {from: CARRIER_PHONE});

  expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'cancel_requested']);
  expect(await listSmsWith(CARRIER_PHONE, '')).toEqual([]);
});

test.each(['YES 0000', 'YES'])('%j lacks the code and changes nothing', async text => {
  await postInboundSms(server, text);

  expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'cancel_requested']);
});

test('unclear replies get one help SMS', async () => {
  await Promise.all([postInboundSms(server, `sawa ${replyCode}`), postInboundSms(server, 'ok')]);

  expect(await listSmsWith(BUYER_PHONE, 'did not understand')).toHaveLength(1);
});

test('a YES in the last second counts', async () => {
  server.clock.advance(48 * HOUR_SECONDS - 1);

  await postInboundSms(server, `YES ${replyCode}`);

  expect((await getParcel(seller, parcel)).status).toBe('cancelled');
});

test('replies after 48 hours leave the status and get one explanation', async () => {
  server.clock.advance(48 * HOUR_SECONDS);

  await postInboundSms(server, `YES ${replyCode}`);
  await postInboundSms(server, `YES ${replyCode}`);

  expect(await getParcel(seller, parcel)).toMatchObject({
    status: 'registered',
    lastEventType: 'cancel_expired',
  });
  expect(await listSmsWith(BUYER_PHONE, 'your answer changed nothing')).toHaveLength(1);
});

test("an earlier request's code does not answer a later request", async () => {
  await postInboundSms(server, `NO ${replyCode}`);
  await requestCancellation(server, seller, parcel);

  await postInboundSms(server, `YES ${replyCode}`);

  expect((await getParcel(seller, parcel)).lastEventType).toBe('cancel_requested');
});

test('of a YES and a collection that race, exactly one wins', async () => {
  await confirmPickup(server, seller, parcel);
  const collection = await startHandover(server, seller, parcel, 'collection');

  const [confirmation] = await Promise.all([
    collection.confirm(),
    postInboundSms(server, `YES ${replyCode}`),
  ]);

  const {status, events} = await getParcel(seller, parcel);
  const laterEventTypes = events.slice(3).map(({type}) => type);
  expect([
    [200, 'delivered', ['collection_confirmed']],
    [409, 'cancelled', ['cancel_confirmed']],
  ]).toContainEqual([confirmation.status, status, laterEventTypes]);
});

test('a YES after the collection is told that the parcel was delivered', async () => {
  await confirmPickup(server, seller, parcel);
  await (await startHandover(server, seller, parcel, 'collection')).confirm();

  await postInboundSms(server, `YES ${replyCode}`);

  expect((await getParcel(seller, parcel)).status).toBe('delivered');
  expect(await listSmsWith(BUYER_PHONE, 'The parcel was delivered.')).toHaveLength(1);
});

describe('with requests from two sellers', () => {
  let otherSeller, otherParcel, otherCode;

  beforeEach(async () => {
    otherSeller = await server.createSeller();
    otherParcel = await registerParcel(otherSeller);
    otherCode = await requestCancellation(server, otherSeller, otherParcel);
  });

  test('the code selects the parcel', async () => {
    await postInboundSms(server, `YES ${otherCode}`);

    expect((await getParcel(otherSeller, otherParcel)).status).toBe('cancelled');
    expect((await getParcel(seller, parcel)).lastEventType).toBe('cancel_requested');
  });

  test('a reply with both codes gets help for each', async () => {
    await postInboundSms(server, `YES ${replyCode} ${otherCode}`);

    expect(await listSmsWith(BUYER_PHONE, 'did not understand')).toHaveLength(2);
  });
});

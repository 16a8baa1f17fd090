import {beforeEach, describe, expect, test} from 'vitest';
import {confirmPickup, sendPin, startHandover} from '../../../test/support/handover.ts';
import {
  BUYER_PHONE,
  CARRIER_PHONE,
  getParcel,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller({handle: 'neema-fashion'});
  parcel = await registerParcel(seller);
});

test('a new challenge has 15 minutes, 5 attempts and 3 resends', async () => {
  expect((await sendPin(seller, parcel)).body).toEqual({
    challengeId: expect.any(String),
    purpose: 'pickup',
    recipientPhone: CARRIER_PHONE,
    state: 'sent',
    attemptLimit: 5,
    attemptsLeft: 5,
    resendCount: 0,
    resendsLeft: 3,
    expiresInSeconds: 900,
    nextSendInSeconds: 60,
  });
});

test("the carrier's SMS names Kabidhi, the seller and the parcel", async () => {
  const {readPin} = await startHandover(server, seller, parcel);

  expect(server.listSms(CARRIER_PHONE)).toEqual([
    `${readPin()} is your Kabidhi PIN for parcel ${parcel.code} from neema-fashion. Show it to the seller only when you have the parcel. Valid for 15 min.`,
  ]);
});

test("the buyer's SMS says to check the parcel first, in the seller's SMS language", async () => {
  await confirmPickup(server, seller, parcel);
  await seller.patch('/me', {smsLanguage: 'sw'});

  const {readPin} = await startHandover(server, seller, parcel, 'collection');

  expect(server.listSms(BUYER_PHONE)).toEqual([
    `${readPin()} ni namba ya uthibitisho ya Kabidhi kwa mzigo ${parcel.code} wa neema-fashion. Mpe muuzaji baada tu ya kupokea na kukagua mzigo.`,
  ]);
});

describe('a repeated send', () => {
  test('returns the challenge with its remaining durations and sends nothing', async () => {
    const {challengeId, confirmWrong} = await startHandover(server, seller, parcel);
    await confirmWrong();
    server.clock.advance(48);

    expect((await sendPin(seller, parcel)).body).toMatchObject({
      challengeId,
      state: 'sent',
      attemptsLeft: 4,
      expiresInSeconds: 852,
      nextSendInSeconds: 12,
    });
    expect(server.listSms(CARRIER_PHONE)).toHaveLength(1);
  });

  test('does not unlock a locked challenge', async () => {
    const handover = await startHandover(server, seller, parcel);
    await handover.lock();

    expect((await sendPin(seller, parcel)).body).toMatchObject({state: 'locked', attemptsLeft: 0});
    expect(server.listSms(CARRIER_PHONE)).toHaveLength(1);
  });

  test('does not renew an expired challenge', async () => {
    await sendPin(seller, parcel);
    server.clock.advance(3 * 60 * 60);

    expect((await sendPin(seller, parcel)).body).toMatchObject({state: 'expired', resendsLeft: 3});
    expect(server.listSms(CARRIER_PHONE)).toHaveLength(1);
  });

  test('sends one SMS for 10 concurrent requests', async () => {
    const responses = await Promise.all(Array.from({length: 10}, () => sendPin(seller, parcel)));

    expect(new Set(responses.map(({body}) => body.challengeId)).size).toBe(1);
    expect(server.listSms(CARRIER_PHONE)).toHaveLength(1);
  });
});

describe('a parcel without a carrier', () => {
  beforeEach(async () => {
    parcel = await registerParcel(seller, {carrierPhone: undefined});
  });

  test('takes the phone as typed, which uses no change', async () => {
    await sendPin(seller, parcel, 'pickup', {carrierPhone: '0688 222 014'});

    expect(server.listSms('+255688222014')).toHaveLength(1);
    expect(await getParcel(seller, parcel)).toMatchObject({
      carrierPhone: '+255688222014',
      changeCount: 0,
    });
  });

  test('saves the phone as a recent contact', async () => {
    await sendPin(seller, parcel, 'pickup', {carrierPhone: '0688 222 014'});

    const {body} = await seller.get('/contacts');
    expect(body.items).toContainEqual({phone: '+255688222014', label: null});
  });

  test.each([
    [undefined, 'carrier_phone_required'],
    [' ', 'carrier_phone_required'],
    ['022 211 0000', 'phone_landline'],
    [BUYER_PHONE, 'carrier_is_buyer'],
  ])('refuses the phone %j with %s', async (carrierPhone, code) => {
    const {body} = await sendPin(seller, parcel, 'pickup', {carrierPhone});

    expect(body).toMatchObject({code, field: 'carrierPhone'});
  });

  test("refuses the seller's own phone", async () => {
    const {body} = await sendPin(seller, parcel, 'pickup', {carrierPhone: seller.phone});

    expect(body.code).toBe('carrier_is_seller');
  });
});

test('carrierPhone does not replace a saved carrier', async () => {
  const {body} = await sendPin(seller, parcel, 'pickup', {carrierPhone: '0688 222 014'});

  expect(body.recipientPhone).toBe(CARRIER_PHONE);
});

test.each([
  ['carrier', 'collection'],
  ['carrier', 'carrier_change'],
  ['self', 'pickup'],
])('a registered parcel in mode %s has no %s PIN', async (mode, purpose) => {
  const {body} = await sendPin(seller, await registerParcel(seller, {mode}), purpose);

  expect(body.code).toBe('action_not_available');
});

test("another seller's parcel is not found", async () => {
  expect((await sendPin(await server.createSeller(), parcel)).status).toBe(404);
});

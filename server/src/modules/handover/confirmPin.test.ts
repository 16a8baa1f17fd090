import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {confirmCollection, sendPin, startHandover} from '../../../test/support/handover.ts';
import {
  BUYER_PHONE,
  createPhoto,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();
let seller, parcel, handover;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
  handover = await startHandover(server, seller, parcel);
});

async function countEvents(type) {
  return (await listEventTypes(seller, parcel)).filter(eventType => eventType === type).length;
}

test('the parcel states the limits that its PIN events count towards', async () => {
  expect(await getParcel(seller, parcel)).toMatchObject({pinAttemptLimit: 5, pinResendLimit: 3});
});

describe('a wrong PIN', () => {
  test('reports the attempts left', async () => {
    expect(await handover.confirmWrong()).toMatchObject({
      status: 422,
      body: {code: 'pin_wrong', attemptsLeft: 4},
    });
  });

  test('is an event without photos', async () => {
    await handover.confirmWrong();

    expect((await getParcel(seller, parcel)).events.at(-1)).toMatchObject({
      type: 'pin_wrong',
      photoKeys: [],
      data: {purpose: 'pickup', attemptNumber: 1},
    });
  });

  test('leaves the fifth attempt usable with the same photos', async () => {
    for (let count = 0; count < 4; count++) await handover.confirmWrong();

    expect((await handover.confirm()).body.status).toBe('in_transit');
  });

  test('locks the challenge the fifth time, also against the correct PIN', async () => {
    await handover.lock();

    expect((await handover.confirm()).body.code).toBe('pin_locked');
    expect(await countEvents('pin_wrong')).toBe(5);
  });
});

describe('expiry', () => {
  test('a PIN works in its last second', async () => {
    server.clock.advance(15 * 60 - 1);

    expect((await handover.confirm()).body.status).toBe('in_transit');
  });

  test('a PIN is expired after 15 minutes', async () => {
    server.clock.advance(15 * 60);

    expect((await handover.confirm()).body.code).toBe('pin_expired');
  });

  test('an attempt on an expired PIN is no event', async () => {
    server.clock.advance(15 * 60);

    await handover.confirmWrong();

    expect(await listEventTypes(seller, parcel)).toEqual(['registered']);
  });
});

describe('concurrent requests', () => {
  test('50 wrong PINs log exactly 5 events', async () => {
    await Promise.all(Array.from({length: 50}, () => handover.confirmWrong()));

    expect(await countEvents('pin_wrong')).toBe(5);
  });

  test('20 correct PINs log one handover and queue one SMS', async () => {
    const responses = await Promise.all(Array.from({length: 20}, () => handover.confirm()));
    await server.deliverQueuedSms();

    expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
    expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'pickup_confirmed']);
    expect(server.listSms(BUYER_PHONE)).toHaveLength(1);
  });
});

describe('a repeated attemptId', () => {
  const attemptId = randomUUID();

  test('returns its success and records no second handover', async () => {
    const firstResponse = await handover.confirm({attemptId});

    expect((await handover.confirm({attemptId})).body).toEqual(firstResponse.body);
    expect(await countEvents('pickup_confirmed')).toBe(1);
  });

  test('returns its failure and uses no second attempt', async () => {
    await handover.confirmWrong({attemptId});
    await handover.confirmWrong();

    const {body} = await handover.confirmWrong({attemptId});

    expect(body).toMatchObject({code: 'pin_wrong', attemptsLeft: 4});
    expect(await countEvents('pin_wrong')).toBe(2);
  });

  test('cannot be used to try other digits', async () => {
    await handover.confirmWrong({attemptId});

    expect((await handover.confirm({attemptId})).body.code).toBe('pin_wrong');
  });

  test('returns its success after the parcel became final', async () => {
    await handover.confirm({attemptId});
    await confirmCollection(server, seller, parcel);

    expect(await handover.confirm({attemptId})).toMatchObject({status: 200});
  });

  test('counts a delivery once', async () => {
    await handover.confirm();
    const collection = await startHandover(server, seller, parcel, 'collection');

    await Promise.all([collection.confirm({attemptId}), collection.confirm({attemptId})]);

    expect((await seller.get('/me')).body.confirmedDeliveries).toBe(1);
  });
});

describe('an incomplete confirmation costs no attempt', () => {
  let collection;

  beforeEach(async () => {
    await handover.confirm();
    collection = await startHandover(server, seller, parcel, 'collection');
  });

  test.each([
    ['no photo', {photoKeys: []}, 'validation_failed'],
    ['four photos', {photoKeys: Array.from({length: 4}, () => randomUUID())}, 'validation_failed'],
    ['an unknown photo', {photoKeys: [randomUUID()]}, 'media_not_found'],
    ['five digits', {pin: '12345'}, 'validation_failed'],
    ['no condition', {condition: undefined}, 'condition_required'],
    ['damage with a blank note', {condition: 'damaged', note: ' \n'}, 'note_required'],
    ['a note of 501 characters', {condition: 'damaged', note: 'x'.repeat(501)}, 'text_too_long'],
  ])('with %s', async (_name, body, code) => {
    expect((await collection.confirmWrong(body)).body.code).toBe(code);
    expect((await sendPin(seller, parcel, 'collection')).body.attemptsLeft).toBe(5);
  });
});

test('a photo of an earlier event is not evidence of this handover', async () => {
  const {body} = await handover.confirm({photoKeys: parcel.photoKeys});

  expect(body).toMatchObject({code: 'media_not_found', missingKeys: parcel.photoKeys});
});

test("another seller's photo is refused", async () => {
  const photoKeys = [await createPhoto(await server.createSeller())];

  expect((await handover.confirm({photoKeys})).body.code).toBe('media_not_found');
});

test("another parcel's challenge is not found", async () => {
  const {challengeId} = await startHandover(server, seller, await registerParcel(seller));

  expect((await handover.confirm({challengeId})).status).toBe(404);
});

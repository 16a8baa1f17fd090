import {beforeEach, describe, expect, test} from 'vitest';
import {sendPin, startHandover} from '../../../test/support/handover.ts';
import {
  CARRIER_PHONE,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

let otpCount = 0;
const server = await createTestServer({generateOtp: () => String(400_000 + otpCount++)});
let seller, parcel, handover;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
  handover = await startHandover(server, seller, parcel);
});

test('a resend after 59 seconds is too early', async () => {
  server.clock.advance(59);

  expect((await handover.resend()).body).toMatchObject({
    code: 'pin_resend_too_early',
    retryAfterSeconds: 1,
  });
});

test('a resend after 60 seconds replaces the PIN', async () => {
  const firstPin = handover.readPin();
  server.clock.advance(60);

  await handover.resend();

  expect((await handover.confirm({pin: firstPin})).body.code).toBe('pin_wrong');
  expect((await handover.confirm()).body.status).toBe('in_transit');
});

test('a resend is an event', async () => {
  server.clock.advance(60);

  await handover.resend();

  expect((await getParcel(seller, parcel)).events.at(-1)).toMatchObject({
    type: 'pin_resent',
    actorPhoneMasked: '0713 ••• 560',
    data: {purpose: 'pickup', resendNumber: 1},
  });
});

test('a resend after a lock gives 5 new attempts', async () => {
  await handover.lock();
  server.clock.advance(60);

  expect((await handover.resend()).body).toMatchObject({state: 'sent', attemptsLeft: 5});
});

test('a resend after expiry gives 15 new minutes', async () => {
  server.clock.advance(16 * 60);

  expect((await handover.resend()).body).toMatchObject({state: 'sent', expiresInSeconds: 900});
});

test('a resend repeated after a lost response sends nothing, even minutes later', async () => {
  server.clock.advance(60);
  await handover.resend({resendNumber: 1});
  server.clock.advance(120);

  const {body} = await handover.resend({resendNumber: 1});

  expect(body).toMatchObject({state: 'sent', resendsLeft: 2, expiresInSeconds: 780});
  expect(server.listSms(CARRIER_PHONE)).toHaveLength(2);
});

test('concurrent resends use one resend', async () => {
  server.clock.advance(60);

  await Promise.all(Array.from({length: 5}, () => handover.resend()));

  expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'pin_resent']);
});

test('a confirmed handover has no resend', async () => {
  await handover.confirm();
  server.clock.advance(60);

  expect((await handover.resend()).body.code).toBe('action_not_available');
});

describe('after the third resend', () => {
  beforeEach(() => handover.exhaustResends());

  test('a fourth is refused with the wait for a new challenge', async () => {
    server.clock.advance(60);

    expect((await handover.resend()).body).toMatchObject({
      code: 'pin_resend_limit_reached',
      retryAfterSeconds: 1740,
    });
  });

  test('the last PIN still confirms', async () => {
    expect((await handover.confirm()).body.status).toBe('in_transit');
  });

  test('a locked challenge holds until 30 minutes after the last send', async () => {
    await handover.lock();
    server.clock.advance(30 * 60 - 1);

    expect((await sendPin(seller, parcel)).body).toMatchObject({
      challengeId: handover.challengeId,
      state: 'locked',
      resendsLeft: 0,
      nextSendInSeconds: 1,
    });
  });

  test('a new challenge starts 30 minutes after the last send', async () => {
    server.clock.advance(30 * 60);

    const {body} = await sendPin(seller, parcel);

    expect(body).toMatchObject({state: 'sent', attemptsLeft: 5, resendsLeft: 3});
    expect(body.challengeId).not.toBe(handover.challengeId);
  });

  test('the new challenge closes the old one', async () => {
    server.clock.advance(30 * 60);
    await sendPin(seller, parcel);

    expect((await handover.confirm()).body.code).toBe('pin_not_active');
    expect((await handover.resend()).body.code).toBe('pin_not_active');
  });
});

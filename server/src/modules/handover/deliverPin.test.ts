import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {sendPin, startHandover} from '../../../test/support/handover.ts';
import {listNotifications} from '../../../test/support/inbox.ts';
import {
  CARRIER_PHONE,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {pinSends} from '../../db/schema/handover.ts';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Starts a send, and resolves once the gateway has the SMS. `reject` is the gateway's answer. */
function startUnansweredSend() {
  return new Promise(resolve => {
    vi.spyOn(server.smsSender, 'send').mockImplementationOnce(
      () => new Promise((accept, reject) => resolve({response, accept, reject})),
    );
    const response = sendPin(seller, parcel);
  });
}

describe('a refusing gateway', () => {
  beforeEach(() => {
    server.smsSender.failingPhones.add(CARRIER_PHONE);
  });

  test('fails the challenge and allows a retry at once', async () => {
    expect((await sendPin(seller, parcel)).body).toMatchObject({
      state: 'failed',
      nextSendInSeconds: 0,
    });
  });

  test('shows in the timeline and as the reason for attention', async () => {
    await sendPin(seller, parcel);

    const {events, attentionReason} = await getParcel(seller, parcel);
    expect(events.at(-1)).toMatchObject({type: 'sms_failed', data: {purpose: 'pickup'}});
    expect(attentionReason).toBe('sms_failed');
  });

  test('notifies the seller once for a series of failures', async () => {
    await sendPin(seller, parcel);
    await sendPin(seller, parcel);

    expect(await listNotifications(seller)).toMatchObject([
      {kind: 'sms_failed', targetParcelId: parcel.id},
    ]);
  });

  test('logs the first 5 failures of a series', async () => {
    for (let count = 0; count < 8; count++) await sendPin(seller, parcel);

    const {events, attentionReason} = await getParcel(seller, parcel);
    expect(events.filter(({type}) => type === 'sms_failed')).toHaveLength(5);
    expect(attentionReason).toBe('sms_failed');
  });

  test('a successful retry uses no resend and clears the reason for attention', async () => {
    await sendPin(seller, parcel);
    server.smsSender.failingPhones.clear();

    expect((await sendPin(seller, parcel)).body).toMatchObject({state: 'sent', resendsLeft: 3});
    expect((await getParcel(seller, parcel)).attentionReason).toBeNull();
  });

  test('a corrected carrier clears the reason for attention', async () => {
    await sendPin(seller, parcel);

    const {body} = await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: '0688222014'});

    expect(body.attentionReason).toBeNull();
  });
});

test('the retry of a failed resend uses no second resend', async () => {
  const handover = await startHandover(server, seller, parcel);
  server.clock.advance(60);
  server.smsSender.failingPhones.add(CARRIER_PHONE);
  await handover.resend();
  server.smsSender.failingPhones.clear();

  expect((await handover.resend()).body).toMatchObject({state: 'sent', resendsLeft: 2});
});

test('a failed challenge takes no attempts', async () => {
  server.smsSender.failingPhones.add(CARRIER_PHONE);
  const handover = await startHandover(server, seller, parcel);

  expect((await handover.confirmWrong()).body.code).toBe('pin_not_active');
});

test('a gateway that is down fails the challenge', async () => {
  vi.spyOn(server.smsSender, 'send').mockImplementationOnce(() => {
    throw new Error('connect ECONNREFUSED');
  });

  expect((await sendPin(seller, parcel)).body.state).toBe('failed');
});

describe('a slow gateway', () => {
  test('fails the challenge after 10 seconds', async () => {
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    const {response} = await startUnansweredSend();

    vi.advanceTimersByTime(10_000);

    expect((await response).body.state).toBe('failed');
    expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'sms_failed']);
  });

  test('counts each timeout toward the hourly limit', async () => {
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    for (let count = 0; count < 10; count++) {
      const {response} = await startUnansweredSend();
      vi.advanceTimersByTime(10_000);
      expect((await response).body).toMatchObject({nextSendInSeconds: 0, resendsLeft: 3});
    }

    expect((await sendPin(seller, parcel)).body.code).toBe('pin_limit_reached');
  });

  test('holds no lock on the parcel', async () => {
    const {response, accept} = await startUnansweredSend();

    const officeChange = await seller.post(`/parcels/${parcel.id}/office`, {office: 'Nyegezi'});
    accept();

    expect(officeChange.status).toBe(200);
    expect((await response).body.state).toBe('sent');
  });

  test('a repeated send reports the send in progress', async () => {
    const {response, accept} = await startUnansweredSend();

    const {body} = await sendPin(seller, parcel);
    accept();
    await response;

    expect(body.state).toBe('sending');
    expect(server.smsSender.send).toHaveBeenCalledTimes(1);
  });
});

// A request that has no answer 15 seconds later leaves the same rows as a killed process.
describe('a process killed between the commit and the SMS', () => {
  let stalledSend;

  beforeEach(async () => {
    stalledSend = await startUnansweredSend();
    server.clock.advance(15);
  });

  afterEach(async () => {
    stalledSend.accept();
    await stalledSend.response;
  });

  test('the next send delivers a PIN and uses no resend', async () => {
    const handover = await startHandover(server, seller, parcel);

    expect((await sendPin(seller, parcel)).body).toMatchObject({state: 'sent', resendsLeft: 3});
    expect((await handover.confirm()).body.status).toBe('in_transit');
  });

  test('the periodic operation records the failure', async () => {
    await server.runPeriodicOperations();

    expect(await listEventTypes(seller, parcel)).toEqual(['registered', 'sms_failed']);
  });

  test('the send counts toward the hourly limit', async () => {
    await server.runPeriodicOperations();

    expect(await server.database.$count(pinSends)).toBe(1);
  });

  test("a late result does not change the next send's PIN", async () => {
    const handover = await startHandover(server, seller, parcel);

    stalledSend.reject(new Error('Connection closed'));
    await stalledSend.response;

    expect((await handover.confirm()).body.status).toBe('in_transit');
  });
});

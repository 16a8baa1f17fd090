import {beforeEach, describe, expect, test} from 'vitest';
import {closeParcelDispute, reportProblem} from '../../../test/support/disputes.ts';
import {confirmCarrierChange, confirmPickup} from '../../../test/support/handover.ts';
import {
  BUYER_PHONE,
  CARRIER_PHONE,
  getParcel,
  listEventTypes,
  registerParcel,
} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const OTHER_PHONE = '+255688000014';

const server = await createTestServer();
let seller;
let parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

async function getLastEvent() {
  return (await getParcel(seller, parcel)).events.at(-1);
}

describe('without an open dispute', () => {
  test("logs the buyer's note and masked number", async () => {
    await reportProblem(server, BUYER_PHONE, `tatizo ${parcel.code.toLowerCase()} haujafika`);

    expect(await getLastEvent()).toMatchObject({
      type: 'dispute_opened',
      actorPhoneMasked: '0754 ••• 218',
      data: {openedBy: 'buyer', note: 'haujafika'},
    });
  });

  test('acknowledges the report', async () => {
    await reportProblem(server, BUYER_PHONE, `PROBLEM ${parcel.code}`);

    expect(server.listSms(BUYER_PHONE)).toEqual([
      `Kabidhi: We received your report about parcel ${parcel.code}. A reviewer will check it and you will get the outcome by SMS. https://kabidhi.example/p/${parcel.code}`,
    ]);
  });

  test("notifies the seller's inbox", async () => {
    await reportProblem(server, CARRIER_PHONE, `PROBLEM ${parcel.code}`);

    expect((await seller.get('/notifications')).body.items).toMatchObject([
      {kind: 'dispute_opened', read: false, targetParcelId: parcel.id, data: {openedBy: 'carrier'}},
    ]);
  });

  test("accepts the buyer's earlier number", async () => {
    await seller.post(`/parcels/${parcel.id}/buyer-phone`, {buyerPhone: OTHER_PHONE});

    await reportProblem(server, BUYER_PHONE, `TATIZO ${parcel.code}`);

    expect((await getLastEvent()).data).toEqual({openedBy: 'buyer'});
  });

  test('accepts a carrier who has handed the parcel on', async () => {
    await confirmPickup(server, seller, parcel);
    await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: OTHER_PHONE});
    await confirmCarrierChange(server, seller, parcel);

    await reportProblem(server, CARRIER_PHONE, `TATIZO ${parcel.code}`);

    expect((await getLastEvent()).data).toEqual({openedBy: 'carrier'});
  });

  test('neither records nor answers a report from another number', async () => {
    await reportProblem(server, OTHER_PHONE, `TATIZO ${parcel.code}`);

    expect(await listEventTypes(seller, parcel)).toEqual(['registered']);
    expect(server.listSms(OTHER_PHONE)).toEqual([]);
  });

  test.each(['TATIZO', 'TATIZO ZZZ-2222'])(
    'explains the format to a buyer who sends %j',
    async text => {
      await reportProblem(server, BUYER_PHONE, text);

      expect(await listEventTypes(seller, parcel)).toEqual(['registered']);
      expect(server.listSms(BUYER_PHONE)).toEqual([expect.stringContaining('Send PROBLEM')]);
    },
  );

  test('leaves a cancellation answer that mentions a problem to the cancellation', async () => {
    await seller.post(`/parcels/${parcel.id}/cancel-request`);
    await server.deliverQueuedSms();
    const [answer] = /NO \d{4}/.exec(server.listSms(BUYER_PHONE).at(-1));

    await reportProblem(server, BUYER_PHONE, `${answer} tatizo`);

    expect((await getLastEvent()).type).toBe('cancel_denied');
  });

  test('explains the format to a carrier', async () => {
    await reportProblem(server, CARRIER_PHONE, 'TATIZO');

    expect(server.listSms(CARRIER_PHONE)).toEqual([expect.stringContaining('Send PROBLEM')]);
  });

  test("explains the format to the buyer's number before a correction", async () => {
    await seller.post(`/parcels/${parcel.id}/buyer-phone`, {buyerPhone: OTHER_PHONE});
    await server.deliverQueuedSms();

    await reportProblem(server, BUYER_PHONE, 'TATIZO');

    expect(server.listSms(BUYER_PHONE).slice(1)).toEqual([expect.stringContaining('Send PROBLEM')]);
  });

  test('explains the format to a pending carrier', async () => {
    await confirmPickup(server, seller, parcel);
    await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: OTHER_PHONE});

    await reportProblem(server, OTHER_PHONE, 'TATIZO');

    expect(server.listSms(OTHER_PHONE)).toEqual([expect.stringContaining('Send PROBLEM')]);
  });

  test('explains the format to a carrier who handed the parcel on', async () => {
    await confirmPickup(server, seller, parcel);
    await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: OTHER_PHONE});
    await confirmCarrierChange(server, seller, parcel);

    await reportProblem(server, CARRIER_PHONE, 'TATIZO');

    expect(server.listSms(CARRIER_PHONE).at(-1)).toContain('Send PROBLEM');
  });

  test('explains the format to a buyer who also has a cancellation request', async () => {
    await seller.post(`/parcels/${parcel.id}/cancel-request`);
    await server.deliverQueuedSms();

    await reportProblem(server, BUYER_PHONE, 'TATIZO sio mzigo wangu');

    expect(server.listSms(BUYER_PHONE).at(-1)).toContain('Send PROBLEM');
  });

  test('stops answering a phone that repeats each answer', async () => {
    for (let count = 0; count < 6; count++) {
      await reportProblem(server, BUYER_PHONE, server.listSms(BUYER_PHONE).at(-1) ?? 'TATIZO');
    }

    expect(server.listSms(BUYER_PHONE)).toHaveLength(3);
  });

  test('answers three repeats of a report in a day', async () => {
    for (let count = 0; count < 6; count++) {
      await reportProblem(server, BUYER_PHONE, `TATIZO ${parcel.code}`);
    }

    const answers = server.listSms(BUYER_PHONE);
    expect(answers.filter(text => text.includes('We already have'))).toHaveLength(3);
  });

  test('explains the format again on the next day', async () => {
    for (let count = 0; count < 4; count++) await reportProblem(server, BUYER_PHONE, 'TATIZO');
    server.clock.advance(24 * 60 * 60);

    await reportProblem(server, BUYER_PHONE, 'TATIZO');

    expect(server.listSms(BUYER_PHONE)).toHaveLength(4);
  });
});

describe('with an open dispute', () => {
  beforeEach(async () => {
    await seller.post(`/parcels/${parcel.id}/disputes`, {reason: 'The buyer denies collection.'});
    await reportProblem(server, BUYER_PHONE, `TATIZO ${parcel.code} haujafika`);
  });

  test("adds the buyer's note to the open dispute", async () => {
    const {hasOpenDispute, events} = await getParcel(seller, parcel);

    expect(hasOpenDispute).toBe(true);
    expect(events.at(-1)).toMatchObject({
      type: 'problem_reported',
      actorPhoneMasked: '0754 ••• 218',
      data: {reportedBy: 'buyer', note: 'haujafika'},
    });
  });

  test('acknowledges the report', () => {
    expect(server.listSms(BUYER_PHONE)).toEqual([expect.stringContaining('We received your')]);
  });

  test("notifies the seller's inbox", async () => {
    const [notification] = (await seller.get('/notifications')).body.items;

    expect(notification).toMatchObject({read: false, data: {openedBy: 'buyer'}});
  });

  test('records one report per phone', async () => {
    await reportProblem(server, BUYER_PHONE, `TATIZO ${parcel.code} bado`);

    expect((await getLastEvent()).data.note).toBe('haujafika');
    expect(server.listSms(BUYER_PHONE).at(-1)).toContain('We already have your report');
  });

  test('sends the outcome to every reporter', async () => {
    await reportProblem(server, CARRIER_PHONE, `TATIZO ${parcel.code}`);

    await closeParcelDispute(server, parcel, {outcome: 'not_delivered'});
    await server.deliverQueuedSms();

    for (const phone of [seller.phone, BUYER_PHONE, CARRIER_PHONE]) {
      expect(server.listSms(phone).at(-1)).toContain('Outcome: the parcel was not delivered.');
    }
  });
});

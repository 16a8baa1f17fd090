import {beforeEach, describe, expect, test} from 'vitest';
import {
  confirmCarrierChange,
  confirmCollection,
  confirmPickup,
  startHandover,
} from '../../../test/support/handover.ts';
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

describe('pickup', () => {
  test('moves the parcel in transit and records who, when and the photos', async () => {
    const handover = await startHandover(server, seller, parcel);
    server.clock.advance(90);

    const {body} = await handover.confirm();

    expect(body).toMatchObject({status: 'in_transit', custodyState: 'with_carrier'});
    expect(body.events.at(-1)).toMatchObject({
      type: 'pickup_confirmed',
      at: '2027-01-10T07:01:30.000Z',
      actorPhoneMasked: '0713 ••• 560',
      photoKeys: handover.photoKeys,
    });
  });

  test('stores a pasted waybill number in its clean form', async () => {
    const detail = await confirmPickup(server, seller, parcel, {waybillNumber: ' AB  2041\u200e '});

    expect(detail.waybillNumber).toBe('AB 2041');
    expect(detail.events.at(-1).data).toEqual({waybillNumber: 'AB 2041'});
  });

  test('sends the buyer the code and the public link', async () => {
    await confirmPickup(server, seller, parcel);
    await server.deliverQueuedSms();

    expect(server.listSms(BUYER_PHONE)).toEqual([
      `Kabidhi: neema-fashion has handed your parcel ${parcel.code} to a carrier. When you collect it, you will get a PIN by SMS to confirm that you have it. Follow the parcel: https://kabidhi.example/p/${parcel.code}`,
    ]);
  });

  test("succeeds while the gateway refuses the buyer's SMS", async () => {
    server.smsSender.failingPhones.add(BUYER_PHONE);

    await confirmPickup(server, seller, parcel);
    await server.deliverQueuedSms();

    expect((await getParcel(seller, parcel)).status).toBe('in_transit');
  });
});

describe('collection', () => {
  beforeEach(() => confirmPickup(server, seller, parcel));

  test('delivers the parcel with its condition and note', async () => {
    const detail = await confirmCollection(server, seller, parcel, {
      condition: 'damaged',
      note: 'Box crushed.\r\nOne shoe is torn. ',
    });

    expect(detail).toMatchObject({status: 'delivered', condition: 'damaged'});
    expect(detail.events.at(-1)).toMatchObject({
      type: 'collection_confirmed',
      actorPhoneMasked: '0754 ••• 218',
      data: {condition: 'damaged', note: 'Box crushed.\nOne shoe is torn.'},
    });
  });

  test("counts toward the seller's reputation", async () => {
    await confirmCollection(server, seller, parcel, {condition: 'damaged', note: 'Wet'});

    expect((await seller.get('/me')).body).toMatchObject({
      confirmedDeliveries: 1,
      damagedDeliveries: 1,
    });
  });

  test('tells the buyer the recorded condition and how to report a problem', async () => {
    await server.deliverQueuedSms();
    await seller.patch('/me', {smsLanguage: 'sw'});

    await confirmCollection(server, seller, parcel);
    await server.deliverQueuedSms();

    expect(server.listSms(BUYER_PHONE).at(-1)).toBe(
      `Kabidhi: neema-fashion amerekodi kuwa umepokea mzigo ${parcel.code} ukiwa salama. Kama si kweli au kuna tatizo, tuma TATIZO ${parcel.code} kwenda 15055`,
    );
  });
});

test('a self-carry parcel goes from registered to delivered', async () => {
  const selfCarryParcel = await registerParcel(seller, {mode: 'self'});

  const {status, events} = await confirmCollection(server, seller, selfCarryParcel);

  expect(status).toBe('delivered');
  expect(events.map(({type}) => type)).toEqual(['registered', 'collection_confirmed']);
});

describe('carrier change', () => {
  const NEW_CARRIER_PHONE = '+255688222014';

  beforeEach(async () => {
    await confirmPickup(server, seller, parcel, {waybillNumber: 'AB 2041'});
    await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: NEW_CARRIER_PHONE});
  });

  test('leaves custody with the old carrier until the PIN is confirmed', async () => {
    await startHandover(server, seller, parcel, 'carrier_change');

    expect(await getParcel(seller, parcel)).toMatchObject({
      carrierPhone: CARRIER_PHONE,
      changeCount: 0,
    });
  });

  test('moves custody and counts the change on confirmation', async () => {
    const detail = await confirmCarrierChange(server, seller, parcel);

    expect(detail).toMatchObject({
      status: 'in_transit',
      carrierPhone: NEW_CARRIER_PHONE,
      pendingCarrierPhone: null,
      changeCount: 1,
      waybillNumber: null,
    });
    expect(detail.events.at(-1)).toMatchObject({
      type: 'carrier_changed',
      photoKeys: [expect.any(String)],
      data: {isHandover: true, oldValue: '0713 ••• 560', newValue: '0688 ••• 014', changeCount: 1},
    });
  });

  test('sends the buyer no second pickup message', async () => {
    await confirmCarrierChange(server, seller, parcel);
    await server.deliverQueuedSms();

    expect(server.listSms(BUYER_PHONE)).toHaveLength(1);
  });

  test("a collection closes the new carrier's PIN", async () => {
    const carrierChange = await startHandover(server, seller, parcel, 'carrier_change');
    await confirmCollection(server, seller, parcel);

    expect((await carrierChange.confirm()).body.code).toBe('action_not_available');
  });
});

import {beforeEach, describe, expect, test} from 'vitest';
import {
  confirmCarrierChange,
  confirmPickup,
  startHandover,
} from '../../../test/support/handover.ts';
import {BUYER_PHONE, CARRIER_PHONE, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const NEW_PHONE = '+255688222014';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

async function changeCarrier(carrierPhone = NEW_PHONE) {
  return (await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone})).body;
}

async function abandonChange() {
  return (await seller.post(`/parcels/${parcel.id}/carrier/abandon`)).body;
}

describe('before pickup', () => {
  test('the change applies at once and is logged with masked numbers', async () => {
    const {carrierPhone, changeCount, events} = await changeCarrier('0688 222 014');

    expect({carrierPhone, changeCount}).toEqual({carrierPhone: NEW_PHONE, changeCount: 1});
    expect(events.at(-1)).toMatchObject({
      type: 'carrier_changed',
      data: {oldValue: '0713 ••• 560', newValue: '0688 ••• 014', changeCount: 1},
    });
  });

  test('filling a blank uses no change', async () => {
    parcel = await registerParcel(seller, {carrierPhone: undefined});

    expect(await changeCarrier()).toMatchObject({carrierPhone: NEW_PHONE, changeCount: 0});
  });

  test('the current number changes nothing', async () => {
    expect(await changeCarrier('0713-333-560')).toEqual(parcel);
  });

  test("the buyer's number is refused", async () => {
    expect(await changeCarrier(BUYER_PHONE)).toMatchObject({
      code: 'carrier_is_buyer',
      field: 'carrierPhone',
    });
  });

  test('a self-carry parcel has no carrier to change', async () => {
    parcel = await registerParcel(seller, {mode: 'self'});

    expect((await changeCarrier()).code).toBe('action_not_available');
  });
});

describe('after pickup', () => {
  let pendingParcel;

  beforeEach(async () => {
    await confirmPickup(server, seller, parcel);
    pendingParcel = await changeCarrier();
  });

  test('custody stays with the previous carrier and no change is used', () => {
    expect(pendingParcel).toMatchObject({
      carrierPhone: CARRIER_PHONE,
      pendingCarrierPhone: NEW_PHONE,
      changeCount: 0,
      lastEventType: 'carrier_change_started',
    });
  });

  test("the new carrier's PIN moves custody and uses a change", async () => {
    expect(await confirmCarrierChange(server, seller, parcel)).toMatchObject({
      carrierPhone: NEW_PHONE,
      pendingCarrierPhone: null,
      changeCount: 1,
      custodyChain: [
        {role: 'seller'},
        {state: 'confirmed', phoneMasked: '0713 ••• 560'},
        {state: 'confirmed', phoneMasked: '0688 ••• 014'},
        {role: 'buyer'},
      ],
    });
  });

  test('a repeated request changes nothing', async () => {
    expect(await changeCarrier()).toEqual(pendingParcel);
  });

  test('a second change is refused while one is pending', async () => {
    expect((await changeCarrier('0688 222 015')).code).toBe('carrier_change_pending');
  });

  test('abandoning keeps the carrier and voids the PIN', async () => {
    const handover = await startHandover(server, seller, parcel, 'carrier_change');

    expect(await abandonChange()).toMatchObject({
      carrierPhone: CARRIER_PHONE,
      pendingCarrierPhone: null,
      changeCount: 0,
      lastEventType: 'carrier_change_abandoned',
    });
    expect((await handover.confirm()).status).toBe(409);
  });

  test('abandoning again changes nothing', async () => {
    const abandonedParcel = await abandonChange();

    expect(await abandonChange()).toEqual(abandonedParcel);
  });

  test('a confirmed change cannot be abandoned', async () => {
    await confirmCarrierChange(server, seller, parcel);

    expect((await abandonChange()).code).toBe('action_not_available');
  });
});

import {beforeEach, expect, test} from 'vitest';
import {confirmPickup, startHandover} from '../../../test/support/handover.ts';
import {BUYER_PHONE, CARRIER_PHONE, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const NEW_PHONE = '+255754111281';

const server = await createTestServer();
let seller, parcel;

beforeEach(async () => {
  seller = await server.createSeller();
  parcel = await registerParcel(seller);
});

async function changeBuyerPhone(buyerPhone = NEW_PHONE) {
  return (await seller.post(`/parcels/${parcel.id}/buyer-phone`, {buyerPhone})).body;
}

test('the correction is logged with masked numbers', async () => {
  const {buyerPhone, events} = await changeBuyerPhone('0754 111 281');

  expect(buyerPhone).toBe(NEW_PHONE);
  expect(events.at(-1)).toMatchObject({
    type: 'buyer_phone_changed',
    data: {oldValue: '0754 ••• 218', newValue: '0754 ••• 281'},
  });
});

test('both numbers get one SMS, also after a repeat', async () => {
  await changeBuyerPhone();
  await changeBuyerPhone();
  await server.deliverQueuedSms();

  expect(server.listSms(BUYER_PHONE)).toEqual([expect.stringContaining(`PROBLEM ${parcel.code}`)]);
  expect(server.listSms(NEW_PHONE)).toEqual([expect.stringContaining(parcel.publicUrl)]);
});

test("the previous number's PIN stops working", async () => {
  await confirmPickup(server, seller, parcel);
  const collection = await startHandover(server, seller, parcel, 'collection');

  await changeBuyerPhone();

  expect((await collection.confirm()).body.code).toBe('pin_not_active');
});

test('a second correction is refused', async () => {
  await changeBuyerPhone();

  expect((await changeBuyerPhone(BUYER_PHONE)).code).toBe('buyer_phone_already_changed');
});

test('it is refused after a cancellation request', async () => {
  await seller.post(`/parcels/${parcel.id}/cancel-request`);

  expect((await changeBuyerPhone()).code).toBe('buyer_phone_locked');
});

test("the seller's own number is refused", async () => {
  expect((await changeBuyerPhone(seller.phone)).code).toBe('buyer_is_seller');
});

test.each([CARRIER_PHONE, '+255688222014'])(
  "the current or pending carrier's number %s is refused",
  async phone => {
    await confirmPickup(server, seller, parcel);
    await seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone: '+255688222014'});

    expect(await changeBuyerPhone(phone)).toMatchObject({
      code: 'carrier_is_buyer',
      field: 'buyerPhone',
    });
  },
);

import {expect, test} from 'vitest';
import {confirmCollection} from '../../../test/support/handover.ts';
import {listNotificationContents} from '../../../test/support/inbox.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {findPublicProfile} from '../sellers/publicProfile.ts';
import {updateSeller} from '../sellers/sellerQueries.ts';

const server = await createTestServer();

async function createSellerWithDeliveries(confirmedDeliveries, damagedDeliveries) {
  const seller = await server.createSeller({plan: 'business'});
  await updateSeller(server.database, seller.id, {confirmedDeliveries, damagedDeliveries});
  return seller;
}

async function deliverParcel(seller, collection = {}, parcelOverrides = {}) {
  const parcel = await registerParcel(seller, {mode: 'self', ...parcelOverrides});
  await confirmCollection(server, seller, parcel, collection);
  return (await seller.get('/me')).body;
}

test.each([
  {confirmedDeliveries: 19, damagedDeliveries: 2, trusted: false, deliveriesToTrusted: 1},
  {confirmedDeliveries: 19, damagedDeliveries: 3, trusted: false, deliveriesToTrusted: 11},
  {confirmedDeliveries: 20, damagedDeliveries: 2, trusted: true, deliveriesToTrusted: 0},
  {confirmedDeliveries: 20, damagedDeliveries: 3, trusted: false, deliveriesToTrusted: 10},
])(
  'at $confirmedDeliveries deliveries with $damagedDeliveries damaged, trusted is $trusted',
  async expected => {
    const seller = await createSellerWithDeliveries(
      expected.confirmedDeliveries - 1,
      expected.damagedDeliveries,
    );

    expect(await deliverParcel(seller)).toMatchObject(expected);
  },
);

test('a damaged delivery that takes the share above 10% removes the badge', async () => {
  const seller = await createSellerWithDeliveries(19, 2);
  await deliverParcel(seller);

  expect((await deliverParcel(seller, {condition: 'damaged', note: 'Torn'})).trusted).toBe(false);
});

test('earning the badge is announced once', async () => {
  const seller = await createSellerWithDeliveries(19, 0);

  await deliverParcel(seller);
  await deliverParcel(seller);

  expect(await listNotificationContents(seller)).toEqual([{kind: 'trusted_earned'}]);
});

test('a repeat buyer counts once among the distinct buyers', async () => {
  const seller = await createSellerWithDeliveries(0, 0);

  for (const buyerPhone of ['0754111218', '0754111218', '0715222442']) {
    await deliverParcel(seller, {}, {buyerPhone});
  }

  expect(await findPublicProfile(server, seller.handle)).toMatchObject({
    confirmedDeliveries: 3,
    distinctBuyers: 2,
  });
});

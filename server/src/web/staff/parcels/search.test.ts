import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {confirmCarrierChange, confirmPickup} from '../../../../test/support/handover.ts';
import {createPhoto, registerParcel} from '../../../../test/support/parcels.ts';
import {signInReviewer} from '../../../../test/support/staff.ts';
import {createTestServer} from '../../../../test/support/testServer.ts';
import {parcels} from '../../../db/schema/parcels.ts';
import {generateParcelCode} from '../../../modules/parcels/parcelCode.ts';

const server = await createTestServer();
let reviewer;
let seller;
let parcel;

beforeEach(async () => {
  reviewer = await signInReviewer(server);
  seller = await server.createSeller({handle: 'neema-fashion', phone: '+255655000111'});
  parcel = await registerParcel(seller);
  await registerParcel(await server.createSeller(), {
    buyerPhone: '+255767000130',
    carrierPhone: '+255688000014',
  });
});

function searchParcels(input) {
  return reviewer.get(`/staff/parcels?search=${encodeURIComponent(input)}`);
}

function listCodes({body}) {
  return body.match(/(?<=href="\/staff\/parcels\/)[\w-]+/g) ?? [];
}

test('a code is found as typed', async () => {
  expect(listCodes(await searchParcels(parcel.code.toLowerCase().replace('-', ' ')))).toEqual([
    parcel.code,
  ]);
});

test.each([
  ["the buyer's phone", '0754 111 218'],
  ["the carrier's phone", '+255 713 333 560'],
  ["the seller's phone", '655000111'],
  ['the handle', '@Neema-Fashion'],
])('%s finds only its parcel', async (_name, input) => {
  expect(listCodes(await searchParcels(input))).toEqual([parcel.code]);
});

function changeCarrier(carrierPhone) {
  return seller.post(`/parcels/${parcel.id}/carrier`, {carrierPhone});
}

test('a carrier who was replaced before pickup finds the parcel', async () => {
  await changeCarrier('0688 222 014');

  expect(listCodes(await searchParcels('0713 333 560'))).toEqual([parcel.code]);
});

test('a carrier who handed the parcel on finds it', async () => {
  await confirmPickup(server, seller, parcel);
  await changeCarrier('0688 222 014');
  await confirmCarrierChange(server, seller, parcel);

  expect(listCodes(await searchParcels('0713 333 560'))).toEqual([parcel.code]);
});

test('a carrier who was replaced twice finds the parcel once', async () => {
  await changeCarrier('0688 222 014');
  await changeCarrier('0713 333 560');

  expect((await changeCarrier('0688 222 014')).status).toBe(200);
  expect(listCodes(await searchParcels('0713 333 560'))).toEqual([parcel.code]);
});

test('a pending carrier finds the parcel', async () => {
  await confirmPickup(server, seller, parcel);
  await changeCarrier('0688 222 014');

  expect(listCodes(await searchParcels('0688 222 014'))).toEqual([parcel.code]);
});

test("the buyer's number before a correction finds the parcel", async () => {
  await seller.post(`/parcels/${parcel.id}/buyer-phone`, {buyerPhone: '0715 222 442'});

  expect(listCodes(await searchParcels('0754 111 218'))).toEqual([parcel.code]);
});

test('a deleted parcel is not found', async () => {
  await seller.delete(`/parcels/${parcel.id}`);

  expect((await searchParcels(parcel.code)).text).toContain('No parcels match');
  expect(await reviewer.get(`/staff/parcels/${parcel.code}`)).toMatchObject({status: 404});
});

test('an incomplete phone number gets its cause', async () => {
  expect((await searchParcels('0754 111')).text).toContain('This phone number is missing digits.');
});

test('results come in pages of 50, newest first', async () => {
  const [row] = await server.database.select().from(parcels).orderBy(parcels.sequence);
  const copies = Array.from({length: 50}, (_, index) => ({
    ...row,
    id: randomUUID(),
    sequence: undefined,
    code: generateParcelCode(`A${String.fromCharCode(65 + (index % 25), 65 + (index % 2))}`),
  }));
  await server.database.insert(parcels).values(copies);

  const firstPage = await searchParcels('neema-fashion');
  const cursor = /cursor=(\d+)/.exec(firstPage.body)[1];
  const secondPage = await reviewer.get(`/staff/parcels?search=neema-fashion&cursor=${cursor}`);

  expect(listCodes(firstPage)).toEqual(copies.map(({code}) => code).reverse());
  expect(listCodes(secondPage)).toEqual([parcel.code]);
});

test("a seller's unattached upload does not open", async () => {
  const key = await createPhoto(seller);

  expect(await reviewer.get(`/staff/images/${key}/photo`)).toMatchObject({status: 404});
});

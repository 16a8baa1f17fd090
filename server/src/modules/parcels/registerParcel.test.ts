import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {buildNewParcel, createPhoto, registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';

const server = await createTestServer();

test('a new parcel has a code with its destination prefix and a public URL', async () => {
  const parcel = await registerParcel(await server.createSeller());

  expect(parcel.code).toMatch(/^MWZ-[2-9BCDFGHJ-NP-TV-Z]{4}$/);
  expect(parcel.publicUrl).toBe(`https://kabidhi.example/p/${parcel.code}`);
});

test('a new parcel starts with a registered event that holds its photos', async () => {
  const parcel = await registerParcel(await server.createSeller());

  expect(parcel.events).toMatchObject([
    {type: 'registered', at: '2027-01-10T07:00:00.000Z', photoKeys: parcel.photoKeys},
  ]);
});

test('typed values are stored in their clean form', async () => {
  const parcel = await registerParcel(await server.createSeller(), {
    description: '  Kitenge\u0000 dresses\n4 ',
    buyerPhone: '\u202a+255 754 111 218\u202c',
    destinationCity: 'rock city',
  });

  expect(parcel).toMatchObject({
    description: 'Kitenge dresses 4',
    buyerPhone: '+255754111218',
    destinationCity: 'Mwanza',
  });
});

test('a self-carry parcel stores no carrier and no office', async () => {
  const parcel = await registerParcel(await server.createSeller(), {
    mode: 'self',
    office: 'Ubungo',
  });

  expect(parcel).toMatchObject({carrierPhone: null, office: null});
});

test.each([
  [{description: '   '}, 'text_required', 'description'],
  [{description: 'x'.repeat(121)}, 'text_too_long', 'description'],
  [{buyerPhone: '022 211 0000'}, 'phone_landline', 'buyerPhone'],
  [{buyerPhone: '0712 345 678'}, 'buyer_is_seller', 'buyerPhone'],
  [{carrierPhone: '0712 345 678'}, 'carrier_is_seller', 'carrierPhone'],
  [{carrierPhone: '0754 111 218'}, 'carrier_is_buyer', 'carrierPhone'],
  [{declaredValueTzs: 0}, 'validation_failed', 'declaredValueTzs'],
  [{declaredValueTzs: 50_000_001}, 'validation_failed', 'declaredValueTzs'],
  [{declaredValueTzs: true}, 'validation_failed', 'declaredValueTzs'],
  [{destinationCity: 'Town 7'}, 'city_invalid', 'destinationCity'],
  [{etaDate: '2027-01-09'}, 'eta_in_past', 'etaDate'],
  [{etaDate: '2027-02-30'}, 'validation_failed', 'etaDate'],
  [{photoKeys: []}, 'validation_failed', 'photoKeys'],
  [{status: 'delivered'}, 'validation_failed', 'status'],
])('%j is refused with %s on %s', async (overrides, code, field) => {
  const seller = await server.createSeller({phone: '+255712345678'});

  const response = await seller.post('/parcels', await buildNewParcel(seller, overrides));

  expect(response.body).toMatchObject({code, field});
});

test("another seller's photo cannot be attached", async () => {
  const seller = await server.createSeller();
  const foreignKey = await createPhoto(await server.createSeller());

  const response = await seller.post(
    '/parcels',
    await buildNewParcel(seller, {photoKeys: [foreignKey]}),
  );

  expect(response.body).toMatchObject({code: 'media_not_found', missingKeys: [foreignKey]});
});

test('a refused registration uses no quota', async () => {
  const seller = await server.createSeller();

  await seller.post('/parcels', await buildNewParcel(seller, {photoKeys: [randomUUID()]}));

  expect((await seller.get('/me')).body.quota.used).toBe(0);
});

test('a repeated registration returns the same parcel and uses no more quota', async () => {
  const seller = await server.createSeller();
  const newParcel = await buildNewParcel(seller);

  const first = await seller.post('/parcels', newParcel);
  const second = await seller.post('/parcels', newParcel);

  expect(second.body).toEqual(first.body);
  expect((await seller.get('/me')).body.quota.used).toBe(1);
});

test("another seller's parcel id is refused", async () => {
  const {id} = await registerParcel(await server.createSeller());
  const seller = await server.createSeller();

  const response = await seller.post('/parcels', await buildNewParcel(seller, {id}));

  expect(response.body.code).toBe('parcel_id_taken');
});

test('concurrent registrations of one id by different sellers create one parcel', async () => {
  const id = randomUUID();
  const sellers = await Promise.all(Array.from({length: 6}, () => server.createSeller()));
  const newParcels = await Promise.all(sellers.map(seller => buildNewParcel(seller, {id})));

  const responses = await Promise.all(
    sellers.map((seller, index) => seller.post('/parcels', newParcels[index])),
  );

  expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
  expect(responses.filter(({body}) => body.code === 'parcel_id_taken')).toHaveLength(5);
});

test('10 concurrent registrations for the last quota slot create one parcel', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller);
  await registerParcel(seller);
  const newParcels = await Promise.all(Array.from({length: 10}, () => buildNewParcel(seller)));

  const responses = await Promise.all(
    newParcels.map(newParcel => seller.post('/parcels', newParcel)),
  );

  expect(responses.filter(({body}) => body.code === 'quota_reached')).toHaveLength(9);
  expect((await seller.get('/parcels')).body.items).toHaveLength(3);
});

test('buyers become contacts that keep their names, most recent first', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller, {mode: 'self', buyerName: 'Asha'});
  server.clock.advance(60);
  await registerParcel(seller, {mode: 'self', buyerPhone: '0715 222 442'});
  server.clock.advance(60);
  await registerParcel(seller, {mode: 'self'});

  expect((await seller.get('/contacts')).body.items).toEqual([
    {phone: '+255754111218', label: 'Asha'},
    {phone: '+255715222442', label: null},
  ]);
});

import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {confirmCollection, startHandover} from '../../../test/support/handover.ts';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {parcels} from '../../db/schema/parcels.ts';

const server = await createTestServer();

test("a row holds the parcel's fields and every event, repeated ones included", async () => {
  const seller = await server.createSeller();
  const parcel = await registerParcel(seller);
  const pickup = await startHandover(server, seller, parcel);
  await pickup.confirmWrong();
  server.clock.advance(60);
  await pickup.confirmWrong();
  await pickup.confirm();
  await confirmCollection(server, seller, parcel, {condition: 'damaged', note: 'Torn box'});

  expect((await seller.get('/export')).body.items).toMatchObject([
    {
      code: parcel.code,
      status: 'delivered',
      condition: 'damaged',
      damageNote: 'Torn box',
      buyerPhone: '+255754111218',
      events: [
        {type: 'registered', at: '2027-01-10T07:00:00.000Z'},
        {type: 'pin_wrong', at: '2027-01-10T07:00:00.000Z'},
        {type: 'pin_wrong', at: '2027-01-10T07:01:00.000Z'},
        {type: 'pickup_confirmed', at: '2027-01-10T07:01:00.000Z'},
        {type: 'collection_confirmed', at: '2027-01-10T07:01:00.000Z'},
      ],
    },
  ]);
});

test('a range covers whole days in Dar es Salaam', async () => {
  const seller = await server.createSeller({plan: 'pro'});
  for (const description of [
    '2027-01-10T20:59:59Z',
    '2027-01-10T21:00:00Z',
    '2027-01-11T20:59:59Z',
    '2027-01-11T21:00:00Z',
  ]) {
    server.clock.set(description);
    await registerParcel(seller, {description});
  }
  const query = 'fromDate=2027-01-11&toDate=2027-01-11';

  const {items} = (await seller.get(`/export?${query}`)).body;

  expect(items.map(({description}) => description)).toEqual([
    '2027-01-10T21:00:00Z',
    '2027-01-11T20:59:59Z',
  ]);
  expect((await seller.get(`/export/count?${query}`)).body).toEqual({rowCount: 2});
});

test("deleted parcels and other sellers' parcels are left out", async () => {
  const seller = await server.createSeller();
  await registerParcel(await server.createSeller());
  await seller.delete(`/parcels/${(await registerParcel(seller)).id}`);

  expect((await seller.get('/export')).body).toEqual({items: [], nextCursor: null});
  expect((await seller.get('/export/count')).body).toEqual({rowCount: 0});
});

test('a reversed range is refused', async () => {
  const seller = await server.createSeller();

  const response = await seller.get('/export?fromDate=2027-01-11&toDate=2027-01-10');

  expect(response.body.code).toBe('date_range_invalid');
});

test('501 parcels arrive in two pages', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller);
  const [template] = await server.database.select().from(parcels);
  await server.database.insert(parcels).values(
    Array.from({length: 500}, (_, index) => ({
      ...template,
      id: randomUUID(),
      sequence: undefined,
      code: `ARU-${index}`,
    })),
  );

  const firstPage = (await seller.get('/export')).body;
  const secondPage = (await seller.get(`/export?cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toHaveLength(500);
  expect(secondPage).toMatchObject({items: [{code: 'ARU-499'}], nextCursor: null});
});

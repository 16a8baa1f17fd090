import {expect, test} from 'vitest';
import {registerParcel} from '../../../test/support/parcels.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {DAY_SECONDS} from '../../lib/time.ts';

const server = await createTestServer();

async function listCodes(seller, query) {
  const response = await seller.get(`/parcels?${new URLSearchParams(query)}`);
  return response.body.items.map(({code}) => code);
}

test('pages list every parcel once, newest first', async () => {
  const seller = await server.createSeller({plan: 'business'});
  const codes = [];
  for (let index = 0; index < 25; index++) codes.unshift((await registerParcel(seller)).code);

  const firstPage = (await seller.get('/parcels')).body;
  const lastPage = (await seller.get(`/parcels?cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.items, ...lastPage.items].map(({code}) => code)).toEqual(codes);
  expect(lastPage.nextCursor).toBeNull();
});

test('the first page counts the parcels by status', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller, {etaDate: '2027-01-10'});
  await registerParcel(seller);
  server.clock.advance(DAY_SECONDS);

  expect((await seller.get('/parcels')).body.statusCounts).toEqual({
    registered: 2,
    in_transit: 0,
    delivered: 0,
    cancelled: 0,
    failed: 0,
    needs_attention: 1,
  });
});

test.each(['status=needs_attention', 'status=delivered', 'search=MWZ', 'search=ZZZ'])(
  'the first page of %s counts all parcels',
  async query => {
    const seller = await server.createSeller();
    await registerParcel(seller, {etaDate: '2027-01-10'});
    await registerParcel(seller);
    server.clock.advance(DAY_SECONDS);

    const {statusCounts} = (await seller.get(`/parcels?${query}`)).body;

    expect(statusCounts).toMatchObject({registered: 2, needs_attention: 1});
  },
);

test('a later page has no counts', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller);

  const {body} = await seller.get('/parcels?cursor=999999999');

  expect(body.items).toHaveLength(1);
  expect(body).not.toHaveProperty('statusCounts');
});

test('the status filter omits other statuses', async () => {
  const seller = await server.createSeller();
  const {code} = await registerParcel(seller);

  expect(await listCodes(seller, {status: 'registered'})).toEqual([code]);
  expect(await listCodes(seller, {status: 'delivered'})).toEqual([]);
});

test('a parcel needs attention from local midnight after its ETA', async () => {
  const seller = await server.createSeller();
  const {code} = await registerParcel(seller, {etaDate: '2027-01-10'});

  server.clock.set('2027-01-10T20:59:59Z');
  expect(await listCodes(seller, {status: 'needs_attention'})).toEqual([]);
  server.clock.set('2027-01-10T21:00:00Z');
  expect(await listCodes(seller, {status: 'needs_attention'})).toEqual([code]);
});

test.each([
  ['lower case with a space', code => code.toLowerCase().replace('-', ' ')],
  ['a zero in the prefix', code => code.replace('O', '0')],
  ['the public URL', code => `https://kabidhi.example/p/${code}?lang=sw`],
  ['the prefix alone', () => 'dom'],
])('search finds a code typed as %s', async (_form, formatSearch) => {
  const seller = await server.createSeller();
  await registerParcel(seller);
  const {code} = await registerParcel(seller, {destinationCity: 'Dodoma'});

  expect(await listCodes(seller, {search: formatSearch(code)})).toEqual([code]);
});

test('a search without letters or digits finds nothing', async () => {
  const seller = await server.createSeller();
  await registerParcel(seller);

  expect(await listCodes(seller, {search: '%'})).toEqual([]);
});

test("the list omits another seller's parcels", async () => {
  await registerParcel(await server.createSeller());

  expect(await listCodes(await server.createSeller(), {})).toEqual([]);
});

test("another seller's parcel answers 404", async () => {
  const {id} = await registerParcel(await server.createSeller());
  const otherSeller = await server.createSeller();

  expect((await otherSeller.get(`/parcels/${id}`)).status).toBe(404);
});

test('a self-carry parcel offers collection and no pickup', async () => {
  const {availableActions} = await registerParcel(await server.createSeller(), {mode: 'self'});

  expect(availableActions).toContain('confirm_collection');
  expect(availableActions).not.toContain('confirm_pickup');
});

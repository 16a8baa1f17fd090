import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createApiClient} from '../../../test/support/apiClient.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {apiKeys} from '../../db/schema/plans.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {updateSeller} from '../sellers/sellerQueries.ts';

const server = await createTestServer();

function createKey(seller, id = randomUUID()) {
  return seller.post('/api-keys', {id, name: 'My website'});
}

async function createKeyHolder() {
  const seller = await server.createSeller({plan: 'business', handle: 'neema-fashion'});
  const {id, secret} = (await createKey(seller)).body;
  const client = createApiClient(server.app, secret);
  const getReputation = (handle = 'neema-fashion') => client.get(`/reputation/${handle}`);
  return {seller, id, secret, client, getReputation};
}

test("a key returns exactly a seller's public profile", async () => {
  const {getReputation} = await createKeyHolder();
  await server.createSeller({handle: 'zawadi'});

  expect((await getReputation('Zawadi')).body).toEqual({
    handle: 'zawadi',
    city: 'Dar es Salaam',
    trusted: false,
    verified: false,
    confirmedDeliveries: 0,
    distinctBuyers: 0,
    memberSince: '2027-01-10',
    publicUrl: 'https://kabidhi.example/s/zawadi',
  });
});

test('a former handle resolves to its seller', async () => {
  const {seller, getReputation} = await createKeyHolder();
  await seller.patch('/me', {handle: 'neema-shop'});

  expect((await getReputation('neema-fashion')).body.handle).toBe('neema-shop');
});

test('an unknown handle is not found', async () => {
  const {getReputation} = await createKeyHolder();

  expect((await getReputation('nobody')).status).toBe(404);
});

test('a deleted seller is not found', async () => {
  const {getReputation} = await createKeyHolder();
  const {id} = await server.createSeller({handle: 'zawadi'});
  await updateSeller(server.database, id, {deletedAt: server.clock.now()});

  expect((await getReputation('zawadi')).status).toBe(404);
});

test('the secret is neither stored, listed nor logged', async () => {
  const {seller, secret, getReputation} = await createKeyHolder();
  await getReputation();

  const {body} = await seller.get('/api-keys');
  const rows = await server.database.select().from(apiKeys);

  expect(body.items).toMatchObject([{name: 'My website', lastUsedAt: '2027-01-10T07:00:00.000Z'}]);
  expect(JSON.stringify([body, rows, server.logLines])).not.toContain(secret);
});

test("an API key and a seller's token do not stand in for each other", async () => {
  const {seller, client} = await createKeyHolder();

  expect((await seller.get('/reputation/neema-fashion')).status).toBe(401);
  expect((await client.get('/me')).status).toBe(401);
});

test('a revoked key is refused', async () => {
  const {seller, id, getReputation} = await createKeyHolder();

  await seller.delete(`/api-keys/${id}`);

  expect((await getReputation()).status).toBe(401);
});

test('another seller cannot revoke a key', async () => {
  const {id, getReputation} = await createKeyHolder();

  await (await server.createSeller({plan: 'business'})).delete(`/api-keys/${id}`);

  expect((await getReputation()).status).toBe(200);
});

test('a repeated creation replaces the key', async () => {
  const {seller, id, getReputation} = await createKeyHolder();

  await createKey(seller, id);

  expect((await seller.get('/api-keys')).body.items).toHaveLength(1);
  expect((await getReputation()).status).toBe(401);
});

test('a Pro seller cannot create a key', async () => {
  const response = await createKey(await server.createSeller({plan: 'pro'}));

  expect(response.body.code).toBe('business_plan_required');
});

test('a key stops working when the plan expires', async () => {
  const {getReputation} = await createKeyHolder();

  server.clock.advance(30 * DAY_SECONDS);

  expect((await getReputation()).body.code).toBe('business_plan_required');
});

test('a sixth key is refused', async () => {
  const {seller} = await createKeyHolder();
  for (let index = 0; index < 4; index++) await createKey(seller);

  expect((await createKey(seller)).body.code).toBe('api_key_limit_reached');
});

test('a key allows 60 requests in each minute', async () => {
  const {getReputation} = await createKeyHolder();
  server.clock.advance(45);

  const responses = await Promise.all(Array.from({length: 61}, () => getReputation()));

  expect(responses.filter(({status}) => status !== 200)).toMatchObject([
    {status: 429, headers: {'retry-after': '15'}},
  ]);
  server.clock.advance(15);
  expect((await getReputation()).status).toBe(200);
});

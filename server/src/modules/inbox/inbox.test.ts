import {beforeEach, expect, test} from 'vitest';
import {createTestServer, START_TIME} from '../../../test/support/testServer.ts';
import {notifications} from '../../db/schema/messages.ts';

const server = await createTestServer();
let seller;

beforeEach(async () => {
  seller = await server.createSeller();
});

/** Returns the ids, oldest first. */
async function createItems(itemCount, owner = seller) {
  const item = {sellerId: owner.id, kind: 'trusted_earned', createdAt: START_TIME};
  const rows = await server.database
    .insert(notifications)
    .values(Array(itemCount).fill(item))
    .returning();
  return rows.map(({id}) => id);
}

async function getBody(url) {
  return (await seller.get(url)).body;
}

test('pages list every item once, newest first', async () => {
  const ids = await createItems(25);

  const firstPage = await getBody('/notifications');
  const lastPage = await getBody(`/notifications?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map(({id}) => id)).toEqual(ids.reverse());
  expect(lastPage).toMatchObject({items: {length: 5}, nextCursor: null, unreadCount: 25});
});

test('marking an item read, also twice, lowers the count by one', async () => {
  const [id] = await createItems(2);

  await seller.post(`/notifications/${id}/read`);

  expect((await seller.post(`/notifications/${id}/read`)).body).toEqual({unreadCount: 1});
  expect((await getBody('/me')).unreadNotificationCount).toBe(1);
});

test('marking all read leaves items that arrived later', async () => {
  const [, throughId] = await createItems(3);

  await seller.post('/notifications/read-all', {throughId});

  expect((await getBody('/notifications')).items.map(({read}) => read)).toEqual([
    false,
    true,
    true,
  ]);
});

test("another seller's items cannot be listed or marked", async () => {
  const otherSeller = await server.createSeller();
  const [id] = await createItems(1, otherSeller);

  await seller.post('/notifications/read-all', {throughId: id});

  expect((await seller.post(`/notifications/${id}/read`)).status).toBe(404);
  expect((await getBody('/notifications')).items).toEqual([]);
  expect((await otherSeller.get('/notifications')).body.unreadCount).toBe(1);
});

test('the first poll returns the position and no items', async () => {
  const [, latestId] = await createItems(2);

  expect(await getBody('/notifications/updates')).toEqual({items: [], latestId, unreadCount: 2});
});

test('a later poll returns only newer items', async () => {
  const [afterId, latestId] = await createItems(2);

  expect(await getBody(`/notifications/updates?afterId=${afterId}`)).toMatchObject({
    items: [{id: latestId}],
    latestId,
  });
});

test("the first item of an empty inbox follows the first poll's position", async () => {
  const {latestId} = await getBody('/notifications/updates');
  await createItems(1);

  expect((await getBody(`/notifications/updates?afterId=${latestId}`)).items).toHaveLength(1);
});

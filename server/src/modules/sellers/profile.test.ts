import {beforeEach, describe, expect, test} from 'vitest';
import {deleteAccount} from '../../../test/support/accountDeletion.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {DAY_SECONDS} from '../../lib/time.ts';

const server = await createTestServer();

test('a typed profile is stored in its clean form, with its public URL', async () => {
  const seller = await server.createSeller();

  const {body} = await seller.patch('/me', {
    displayName: ' Duka  la Asha ',
    handle: '@Duka-Asha ',
    city: 'chuga',
  });

  expect(body).toMatchObject({
    displayName: 'Duka la Asha',
    handle: 'duka-asha',
    city: 'Arusha',
    publicUrl: 'https://kabidhi.example/s/duka-asha',
  });
});

test.each([
  ['ab', 'handle_invalid'],
  ['duka la asha', 'handle_invalid'],
  ['a'.repeat(31), 'handle_invalid'],
  ['m-pesa-tz', 'handle_reserved'],
  ['kabidhi1', 'handle_reserved'],
  ['kabldh1', 'handle_reserved'],
  ['mpe5a', 'handle_reserved'],
  ['tra-ofisi', 'handle_reserved'],
])('the handle %s is refused with %s', async (handle, code) => {
  const seller = await server.createSeller();

  expect((await seller.patch('/me', {handle})).body).toMatchObject({code, field: 'handle'});
});

test('a handle that only contains a short reserved word is accepted', async () => {
  const seller = await server.createSeller();

  expect((await seller.patch('/me', {handle: 'asha-traders'})).status).toBe(200);
});

test("another seller's former handle stays taken", async () => {
  const formerOwner = await server.createSeller({handle: 'duka-asha'});
  await formerOwner.patch('/me', {handle: 'asha-store'});
  const seller = await server.createSeller();

  expect((await seller.patch('/me', {handle: 'duka-asha'})).body.code).toBe('handle_taken');
});

test('concurrent requests for one handle give it to one seller', async () => {
  const sellers = await Promise.all(Array.from({length: 6}, () => server.createSeller()));

  const responses = await Promise.all(sellers.map(seller => seller.patch('/me', {handle: 'duka'})));

  expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
  expect(responses.filter(({body}) => body.code === 'handle_taken')).toHaveLength(5);
});

test('a seller can return to their own former handle', async () => {
  const seller = await server.createSeller({handle: 'duka-asha'});
  await seller.patch('/me', {handle: 'asha-store'});

  expect((await seller.patch('/me', {handle: 'duka-asha'})).body.handle).toBe('duka-asha');
});

describe('a seller who has used 20 handles', () => {
  let seller;

  beforeEach(async () => {
    seller = await server.createSeller({handle: 'duka-1'});
    for (let number = 2; number <= 20; number++) {
      expect((await seller.patch('/me', {handle: `duka-${number}`})).status).toBe(200);
    }
  });

  test('is refused a new handle, which stays free for others', async () => {
    const {body} = await seller.patch('/me', {handle: 'duka-21'});

    expect(body).toMatchObject({code: 'handle_limit_reached', field: 'handle'});
    expect(await server.createSeller({handle: 'duka-21'})).toMatchObject({handle: 'duka-21'});
  });

  test.each(['duka-20', 'duka-3'])('can save the profile with their own %s', async handle => {
    expect((await seller.patch('/me', {handle})).body.handle).toBe(handle);
  });

  test('gets only a first handle on a new account with the same phone', async () => {
    await deleteAccount(server, seller);
    const returningSeller = await server.createSeller({phone: seller.phone, handle: 'duka-21'});

    const {body} = await returningSeller.patch('/me', {handle: 'duka-22'});

    expect(body.code).toBe('handle_limit_reached');
  });
});

test('an expired plan shows as free', async () => {
  const seller = await server.createSeller({plan: 'pro'});
  server.clock.advance(30 * DAY_SECONDS);

  expect((await seller.get('/me')).body).toMatchObject({
    plan: 'free',
    planExpiresAt: null,
    quota: {limit: 3},
  });
});

import {failWithNetworkError, respondWithError} from '../../test/createFakeApi';
import {createTestStore} from '../../test/createTestStore';
import {createSeller} from '../../test/fixtures';
import {endSession, startSession} from './authApi';
import {sellersApi} from './sellersApi';

const {getSeller, listCities, updateSeller} = sellersApi.endpoints;

function requireToken(accessToken, body) {
  return request =>
    request.authorization === `Bearer ${accessToken}`
      ? body
      : respondWithError(401, 'unauthorized')();
}

function createStoreWithExpiredToken(responses = {}) {
  return createTestStore({
    responses: {
      'GET /me': requireToken('access-2', createSeller()),
      'PATCH /me': requireToken('access-2', createSeller()),
      'GET /cities': requireToken('access-2', {items: []}),
      ...responses,
    },
  });
}

test('refreshes an expired token once for all waiting requests', async () => {
  const {store, getRequests} = await createStoreWithExpiredToken();

  const results = await Promise.all([
    store.dispatch(getSeller.initiate()),
    store.dispatch(listCities.initiate()),
  ]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'fulfilled']);
  expect(getRequests('POST /auth/refresh').map(request => request.body)).toEqual([
    {refreshToken: 'refresh-1'},
  ]);
});

test('stores the rotated refresh token in the keychain', async () => {
  const {store, device} = await createStoreWithExpiredToken();

  await store.dispatch(getSeller.initiate());

  expect(await device.keychain.getRefreshToken()).toBe('refresh-2');
});

test.each([
  ['network_error', failWithNetworkError],
  ['internal_error', () => new Response('<h1>Unauthorized</h1>', {status: 401})],
  ['service_unavailable', respondWithError(503, 'service_unavailable')],
])('stays signed in when the refresh fails with %s', async (code, responder) => {
  const {store, device} = await createStoreWithExpiredToken({'POST /auth/refresh': responder});

  const result = await store.dispatch(getSeller.initiate());

  expect(result.error.code).toBe(code);
  expect(store.getState().auth.isSignedIn).toBe(true);
  expect(await device.keychain.getRefreshToken()).toBe('refresh-1');
});

test('signs out when the server rejects the refresh token', async () => {
  const {store, device} = await createStoreWithExpiredToken({
    'POST /auth/refresh': respondWithError(401, 'unauthorized'),
  });

  await store.dispatch(getSeller.initiate());

  expect(store.getState().auth.isSignedIn).toBe(false);
  expect(await device.keychain.getRefreshToken()).toBeNull();
});

test('signs out when the keychain is unreadable', async () => {
  const {store, device} = await createStoreWithExpiredToken();
  jest.spyOn(device.keychain, 'getRefreshToken').mockRejectedValue(new Error('Decryption failed'));

  await store.dispatch(endSession());

  expect(store.getState().auth.isSignedIn).toBe(false);
});

test('discards tokens that arrive after sign-out', async () => {
  const {store, device, setResponse} = await createStoreWithExpiredToken();
  const refreshResponse = new Promise(resolve =>
    setResponse('POST /auth/refresh', async () => {
      await store.dispatch(endSession());
      setImmediate(resolve);
      return {accessToken: 'access-2', refreshToken: 'refresh-2'};
    }),
  );

  await store.dispatch(getSeller.initiate());
  await refreshResponse;

  expect(store.getState().auth).toMatchObject({isSignedIn: false, accessToken: null});
  expect(await device.keychain.getRefreshToken()).toBeNull();
});

describe('after another seller signs in during a request', () => {
  /** The sellers change while the server prepares `respond`'s answer to `route`. */
  async function switchSellerDuring(route, respond) {
    const app = await createStoreWithExpiredToken();
    const handledResponse = new Promise(resolve =>
      app.setResponse(route, async () => {
        await app.store.dispatch(endSession());
        await app.store.dispatch(
          startSession({accessToken: 'next-access', refreshToken: 'next-refresh'}),
        );
        setImmediate(resolve);
        return respond();
      }),
    );
    const result = await app.store.dispatch(updateSeller.initiate({sellerChanges: {}}));
    await handledResponse;
    return {...app, result};
  }

  test("the first seller's response is discarded", async () => {
    const {result} = await switchSellerDuring('PATCH /me', createSeller);

    expect(result.error.name).toBe('AbortError');
  });

  test("the request is not repeated with the next seller's token", async () => {
    const {getRequests} = await switchSellerDuring(
      'PATCH /me',
      respondWithError(401, 'unauthorized'),
    );

    expect(getRequests('PATCH /me')).toMatchObject([{authorization: 'Bearer access-1'}]);
  });

  test.each([
    ['succeeds', () => ({accessToken: 'access-2', refreshToken: 'refresh-2'})],
    ['is refused', respondWithError(401, 'unauthorized')],
  ])("a refresh that %s leaves the next seller's tokens", async (_outcome, respond) => {
    const {store, device} = await switchSellerDuring('POST /auth/refresh', respond);

    expect(store.getState().auth.accessToken).toBe('next-access');
    expect(await device.keychain.getRefreshToken()).toBe('next-refresh');
  });
});

test('fails with network_error when no response arrives in 20 seconds', async () => {
  const {store} = await createTestStore({responses: {'GET /me': () => new Promise(() => {})}});

  const request = store.dispatch(getSeller.initiate());
  await jest.advanceTimersByTimeAsync(20_000);

  expect((await request).error.code).toBe('network_error');
});

import {failWithNetworkError, respondWithError} from '../../test/createFakeApi';
import {createTestStore} from '../../test/createTestStore';
import {createSeller} from '../../test/fixtures';
import {endSession} from './authApi';
import {sellersApi} from './sellersApi';

const {getSeller, listCities} = sellersApi.endpoints;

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
      'GET /cities': requireToken('access-2', {items: []}),
      ...responses,
    },
  });
}

afterEach(() => jest.useRealTimers());

it('refreshes an expired token once for all waiting requests', async () => {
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

it('stores the rotated refresh token in the keychain', async () => {
  const {store, device} = await createStoreWithExpiredToken();

  await store.dispatch(getSeller.initiate());

  expect(await device.keychain.getRefreshToken()).toBe('refresh-2');
});

it.each([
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

it('signs out when the server rejects the refresh token', async () => {
  const {store, device} = await createStoreWithExpiredToken({
    'POST /auth/refresh': respondWithError(401, 'unauthorized'),
  });

  await store.dispatch(getSeller.initiate());

  expect(store.getState().auth.isSignedIn).toBe(false);
  expect(await device.keychain.getRefreshToken()).toBeNull();
});

it('discards tokens that arrive after sign-out', async () => {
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

it('fails with network_error when no response arrives in 20 seconds', async () => {
  const {store} = await createTestStore({responses: {'GET /me': () => new Promise(() => {})}});
  jest.useFakeTimers();

  const request = store.dispatch(getSeller.initiate());
  await jest.advanceTimersByTimeAsync(20_000);

  expect((await request).error.code).toBe('network_error');
});

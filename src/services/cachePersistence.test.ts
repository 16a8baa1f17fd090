import {failWithNetworkError} from '../../test/createFakeApi';
import {createTestStore} from '../../test/createTestStore';
import {createParcel, createParcelPage} from '../../test/fixtures';
import {endSession} from './authApi';
import {cacheParcel} from './parcelsApi';
import {registrationApi} from './registrationApi';

const {getParcel, getSeller, listParcelPages, registerParcel, updateSeller} =
  registrationApi.endpoints;

async function restart(app) {
  await app.persistor.flush();
  app.persistor.pause();
  return (await createTestStore({phone: app.phone})).store.getState();
}

function listEndpointNames(state) {
  return Object.values(state.api.queries).map(entry => entry.endpointName);
}

test('restores the seller, the list and a detail, but no search or mutation', async () => {
  const app = await createTestStore({
    responses: {'GET /parcels/:id': createParcel(), 'PATCH /me': {}},
  });
  await app.store.dispatch(updateSeller.initiate({sellerChanges: {}}, {fixedCacheKey: 'save'}));
  await app.store.dispatch(getSeller.initiate());
  await app.store.dispatch(listParcelPages.initiate({}));
  await app.store.dispatch(listParcelPages.initiate({search: 'MWZ'}));
  await app.store.dispatch(getParcel.initiate({id: 'parcel-1'}));

  const state = await restart(app);

  expect(listEndpointNames(state)).toEqual(['getSeller', 'listParcelPages', 'getParcel']);
  expect(state.api.mutations).toEqual({});
});

test('writes no token to storage', async () => {
  const app = await createTestStore();
  await app.store.dispatch(getSeller.initiate());
  await app.persistor.flush();

  expect([...app.controls.storedValues.values()].join()).not.toMatch(/access-1|refresh-1/);
});

test('keeps the 50 most recently loaded details', async () => {
  const app = await createTestStore();

  for (let number = 1; number <= 51; number++) {
    jest.setSystemTime(number);
    app.store.dispatch(cacheParcel(createParcel({id: `parcel-${number}`})));
  }

  const state = await restart(app);

  expect(listEndpointNames(state)).toHaveLength(50);
  expect(getParcel.select({id: 'parcel-1'})(state).data).toBeUndefined();
  expect(getParcel.select({id: 'parcel-2'})(state).data.id).toBe('parcel-2');
});

test('keeps the first two pages of a list', async () => {
  const app = await createTestStore({
    responses: {
      'GET /parcels': ({query}) => createParcelPage([], String(Number(query.cursor ?? 0) + 1)),
    },
  });
  await app.store.dispatch(listParcelPages.initiate({}));
  await app.store.dispatch(listParcelPages.initiate({}, {direction: 'forward'}));
  await app.store.dispatch(listParcelPages.initiate({}, {direction: 'forward'}));

  const state = await restart(app);

  expect(listParcelPages.select({})(state).data.pageParams).toEqual([null, '1']);
});

test('keeps the last good response after a failed refetch', async () => {
  const app = await createTestStore();
  await app.store.dispatch(getSeller.initiate());
  app.setResponse('GET /me', failWithNetworkError);
  await app.store.dispatch(getSeller.initiate(undefined, {forceRefetch: true}));

  const state = await restart(app);

  expect(getSeller.select()(state)).toMatchObject({
    isSuccess: true,
    data: {handle: 'neema-fashion'},
  });
});

test('discards a cache of another version', async () => {
  const app = await createTestStore();
  await app.store.dispatch(getSeller.initiate());
  await app.persistor.flush();
  const cache = JSON.parse(await app.device.storage.getItem('persist:cache'));
  await app.device.storage.setItem(
    'persist:cache',
    JSON.stringify({...cache, _persist: '{"version":0}'}),
  );

  expect(listEndpointNames(await restart(app))).toEqual([]);
});

test('ignores a parcel that arrives after sign-out', async () => {
  const {store, setResponse} = await createTestStore();
  setResponse('POST /parcels', async () => {
    await store.dispatch(endSession());
    return createParcel();
  });

  await store.dispatch(registerParcel.initiate({newParcel: {}}));

  expect(listEndpointNames(store.getState())).toEqual([]);
});

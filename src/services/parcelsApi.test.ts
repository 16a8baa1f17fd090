import {failWithNetworkError, respondWithError} from '../../test/createFakeApi';
import {createTestStore} from '../../test/createTestStore';
import {createParcel, createParcelPage} from '../../test/fixtures';
import {createInboxItem} from '../../test/inboxFixtures';
import {applyInboxUpdates} from '../features/inbox/inboxThunks';
import {changesApi} from './changesApi';
import {dropDeepPages} from './parcelListApi';
import {cacheParcel} from './parcelsApi';

const {changeOffice, deleteParcel, getParcel, listParcelPages} = changesApi.endpoints;

/** Loads five pages of one parcel each, from `parcel-0` to `parcel-4`. */
async function loadFivePages() {
  const app = await createTestStore({
    responses: {
      'GET /parcels': ({query: {cursor = '0'}}) =>
        createParcelPage([createParcel({id: `parcel-${cursor}`})], String(Number(cursor) + 1)),
      'GET /parcels/:id': createParcel({id: 'parcel-4'}),
      'DELETE /parcels/:id': null,
    },
  });
  await app.store.dispatch(listParcelPages.initiate({}));
  for (let pageCount = 1; pageCount < 5; pageCount++) {
    await app.store.dispatch(listParcelPages.initiate({}, {direction: 'forward'}));
  }
  return app;
}

function listItems(store) {
  return listParcelPages
    .select({})(store.getState())
    .data.pages.flatMap(page => page.items);
}

function selectDetail(store, id) {
  return getParcel.select({id})(store.getState()).data;
}

async function receiveInboxItems(store, parcelIds) {
  const items = parcelIds.map((targetParcelId, index) =>
    createInboxItem({id: index + 1, targetParcelId}),
  );
  store.dispatch(applyInboxUpdates({items, latestId: items.length, unreadCount: items.length}));
  await Promise.all(store.dispatch(changesApi.util.getRunningQueriesThunk()));
}

describe('a list of five pages', () => {
  test('is refetched with two requests, and keeps its length', async () => {
    const {store, getRequests} = await loadFivePages();

    await store.dispatch(listParcelPages.initiate({}, {forceRefetch: true}));

    expect(
      getRequests('GET /parcels')
        .slice(5)
        .map(({query}) => query),
    ).toEqual([{}, {cursor: '1'}]);
    expect(listItems(store)).toHaveLength(5);
  });

  test('keeps two pages when the deep ones are dropped', async () => {
    const {store} = await loadFivePages();

    store.dispatch(dropDeepPages({}));

    expect(listItems(store).map(({id}) => id)).toEqual(['parcel-0', 'parcel-1']);
  });

  test("shows a mutation's result on its last page", async () => {
    const {store} = await loadFivePages();

    store.dispatch(cacheParcel(createParcel({id: 'parcel-4', status: 'in_transit'})));
    await store.dispatch(listParcelPages.initiate({}, {forceRefetch: true}));

    expect(listItems(store)[4].status).toBe('in_transit');
  });

  test('shows the change that an inbox item announces on its last page', async () => {
    const {store, setResponse} = await loadFivePages();
    setResponse('GET /parcels/:id', createParcel({id: 'parcel-4', status: 'cancelled'}));

    await receiveInboxItems(store, ['parcel-4']);

    expect(listItems(store)[4].status).toBe('cancelled');
  });

  test('keeps a change that arrives while its next page loads', async () => {
    const {store, setResponse} = await loadFivePages();
    let resolvePage;
    const page = new Promise(resolve => (resolvePage = resolve));
    setResponse('GET /parcels', () => page);
    setResponse('GET /parcels/:id', createParcel({id: 'parcel-4', status: 'cancelled'}));
    const pageRequest = store.dispatch(listParcelPages.initiate({}, {direction: 'forward'}));
    await store.dispatch(getParcel.initiate({id: 'parcel-4'}));

    resolvePage(createParcelPage([createParcel({id: 'parcel-5'})]));
    await pageRequest;
    await jest.advanceTimersByTimeAsync(0);

    expect(listItems(store).slice(4)).toMatchObject([{status: 'cancelled'}, {id: 'parcel-5'}]);
  });

  test('answers inbox items with two page requests, and one for each deep card', async () => {
    const {store, getRequests} = await loadFivePages();

    await receiveInboxItems(store, ['parcel-0', 'parcel-4', 'parcel-4', 'parcel-9']);

    expect(getRequests('GET /parcels').slice(5)).toHaveLength(2);
    expect(getRequests('GET /parcels/:id').map(({path}) => path)).toEqual(['/parcels/parcel-4']);
  });

  test('shows the status of a loaded detail on its last page', async () => {
    const {store, setResponse} = await loadFivePages();
    setResponse('GET /parcels/:id', createParcel({id: 'parcel-4', status: 'cancelled'}));

    await store.dispatch(getParcel.initiate({id: 'parcel-4'}));

    expect(listItems(store)[4].status).toBe('cancelled');
  });
});

test.each([
  ['on this phone', deleteParcel.initiate({id: 'parcel-4'})],
  ['on another phone', getParcel.initiate({id: 'parcel-4'}, {forceRefetch: true})],
])('a parcel deleted %s leaves the cache', async (_where, request) => {
  const {store, setResponse} = await loadFivePages();
  await store.dispatch(getParcel.initiate({id: 'parcel-4'}));
  setResponse('GET /parcels/:id', respondWithError(404, 'not_found'));

  await store.dispatch(request);

  expect(selectDetail(store, 'parcel-4')).toBeUndefined();
  expect(listItems(store)).toHaveLength(4);
});

test('a detail requested before a mutation does not replace its result', async () => {
  const {store, setResponse} = await createTestStore();
  setResponse('GET /parcels/:id', () => {
    store.dispatch(cacheParcel(createParcel({id: 'parcel-1', status: 'in_transit'})));
    return createParcel({id: 'parcel-1', status: 'registered'});
  });

  await store.dispatch(getParcel.initiate({id: 'parcel-1'}));

  expect(selectDetail(store, 'parcel-1').status).toBe('in_transit');
});

test('a parcel registered during a lookup that finds none stays in the cache', async () => {
  const {store, setResponse} = await createTestStore();
  setResponse('GET /parcels/:id', () => {
    store.dispatch(cacheParcel(createParcel({id: 'parcel-1'})));
    return respondWithError(404, 'not_found')();
  });

  await store.dispatch(getParcel.initiate({id: 'parcel-1'}));

  expect(selectDetail(store, 'parcel-1').code).toBe('MWZ-7K4Q');
});

test('a change whose response is lost refetches the detail', async () => {
  const {store, setResponse} = await createTestStore({
    responses: {
      'GET /parcels/:id': createParcel(),
      'POST /parcels/:id/office': failWithNetworkError,
    },
  });
  await store.dispatch(getParcel.initiate({id: 'parcel-1'}));
  setResponse('GET /parcels/:id', createParcel({office: 'Nyegezi'}));

  await store.dispatch(changeOffice.initiate({id: 'parcel-1', body: {office: 'Nyegezi'}}));
  await Promise.all(store.dispatch(changesApi.util.getRunningQueriesThunk()));

  expect(selectDetail(store, 'parcel-1').office).toBe('Nyegezi');
});

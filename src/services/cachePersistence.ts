import type {UnknownAction} from '@reduxjs/toolkit';
import {QueryStatus, type CombinedState} from '@reduxjs/toolkit/query';
import {createTransform, REHYDRATE, type PersistConfig, type Storage} from 'redux-persist';

type CacheState<Tag extends string = never> = CombinedState<{}, Tag, 'api'>;
type Queries = CacheState['queries'];

const PERSIST_KEY = 'cache';
/** Increment when a persisted response changes shape; older caches are then discarded. */
const CACHE_VERSION = 1;
export const PERSISTED_PAGE_COUNT = 2;
const MAX_ENTRIES_BY_ENDPOINT = {
  getSeller: 1,
  listCities: 1,
  listContacts: 1,
  getPlanOverview: 1,
  listInboxPages: 1,
  listParcelPages: 7,
  getParcel: 50,
};

function isSearch({originalArgs}: {originalArgs?: unknown}): boolean {
  return originalArgs instanceof Object && 'search' in originalArgs && Boolean(originalArgs.search);
}

function truncatePages(data: unknown): unknown {
  if (!(data instanceof Object && 'pages' in data && 'pageParams' in data)) return data;
  if (!Array.isArray(data.pages) || !Array.isArray(data.pageParams)) return data;
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

function selectPersistedQueries(queries: Queries) {
  const entries = Object.entries(queries)
    .flatMap(([cacheKey, entry]) => (entry?.data && !isSearch(entry) ? [{cacheKey, entry}] : []))
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0));

  return Object.fromEntries(
    Object.entries(MAX_ENTRIES_BY_ENDPOINT)
      .flatMap(([endpointName, maxEntries]) =>
        entries.filter(({entry}) => entry.endpointName === endpointName).slice(0, maxEntries),
      )
      // The last good response is kept even when a later refetch is pending or has failed.
      .map(({cacheKey, entry}) => [
        cacheKey,
        {
          ...entry,
          status: QueryStatus.fulfilled,
          error: undefined,
          data: truncatePages(entry.data),
        },
      ]),
  );
}

export function createCachePersistConfig<State>(storage: Storage): PersistConfig<State> {
  return {
    key: PERSIST_KEY,
    version: CACHE_VERSION,
    storage,
    timeout: 0,
    whitelist: ['queries'],
    transforms: [createTransform(selectPersistedQueries, null, {whitelist: ['queries']})],
    migrate: async state => (state?._persist.version === CACHE_VERSION ? state : undefined),
    // RTK Query merges the restored entries itself, through `extractPersistedCache`.
    stateReconciler: false,
  };
}

export function extractPersistedCache<Tag extends string>(
  action: UnknownAction,
): CacheState<Tag> | undefined {
  if (action.type !== REHYDRATE || action.key !== PERSIST_KEY || !action.payload) return undefined;
  return {mutations: {}, provided: {tags: {}, keys: {}}, ...action.payload} as CacheState<Tag>;
}

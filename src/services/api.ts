import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';
import {extractPersistedCache} from './cachePersistence';

/** Endpoints come from generatedApi.ts, and each feature's `*Api.ts` file assigns their cache tags. */
export const api = createApi({
  baseQuery,
  tagTypes: ['ApiKeyList', 'Inbox', 'Parcel', 'ParcelList', 'Plan', 'Seller'],
  endpoints: () => ({}),
  extractRehydrationInfo: extractPersistedCache,
  // A screen shows cached data at once and refreshes it in the background.
  refetchOnMountOrArgChange: true,
  // The default waits for every pending request, and a photo upload can take a minute.
  invalidationBehavior: 'immediately',
});

/**
 * Options for a query hook. They are not API-wide defaults, because RTK Query then also deletes
 * every unsubscribed entry on these events, which would empty the offline cache.
 */
export const refetchOptions = {refetchOnFocus: true, refetchOnReconnect: true};

/** `keepUnusedDataFor` of the persisted queries. */
export const OFFLINE_RETENTION_SECONDS = 14 * 24 * 60 * 60;

import type {UnknownAction} from '@reduxjs/toolkit';
import type {AuthState} from '../features/auth/authSlice';
import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import type {ListParcelsApiArg, ParcelDetail, ParcelPage} from './generatedApi';
import {sellersApi} from './sellersApi';

export type ParcelFilters = Omit<ListParcelsApiArg, 'cursor'>;

export const parcelsApi = sellersApi
  .enhanceEndpoints({
    addTagTypes: ['Parcel', 'ParcelList'],
    endpoints: {
      getParcel: {
        providesTags: (_parcel, _error, {id}) => [{type: 'Parcel', id}],
        keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listParcelPages: build.infiniteQuery<ParcelPage, ParcelFilters, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({queryArg, pageParam}) => ({
          url: '/parcels',
          params: {...queryArg, cursor: pageParam ?? undefined},
        }),
        providesTags: ['ParcelList'],
        keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
      }),
    }),
  });

export function useParcel(
  parcelId: string,
  options: {pollingInterval?: number; skip?: boolean} = {},
) {
  return parcelsApi.useGetParcelQuery({id: parcelId}, {...refetchOptions, ...options});
}

export function useParcelList({status, search}: ParcelFilters) {
  return parcelsApi.useListParcelPagesInfiniteQuery(
    {status, search: search || undefined},
    refetchOptions,
  );
}

/** A thunk that stores a mutation's parcel as its detail, and refreshes the lists and the seller. */
export function cacheParcel(parcel: ParcelDetail) {
  return (dispatch: (action: UnknownAction) => unknown, getState: () => {auth: AuthState}) => {
    // A response can arrive after sign-out has cleared the cache.
    if (!getState().auth.isSignedIn) return;
    dispatch(
      parcelsApi.util.upsertQueryEntries([
        {endpointName: 'getParcel', arg: {id: parcel.id}, value: parcel},
      ]),
    );
    dispatch(parcelsApi.util.invalidateTags(['ParcelList', 'Seller']));
  };
}

interface ParcelMutationLifecycle {
  dispatch: (thunk: ReturnType<typeof cacheParcel>) => unknown;
  queryFulfilled: Promise<{data: ParcelDetail}>;
}

/** The `onQueryStarted` of a mutation that returns the updated parcel. */
export async function cacheParcelResponse(
  _argument: unknown,
  {dispatch, queryFulfilled}: ParcelMutationLifecycle,
) {
  const result = await queryFulfilled.catch(() => undefined);
  if (result) dispatch(cacheParcel(result.data));
}

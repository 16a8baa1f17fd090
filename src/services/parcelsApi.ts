import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import type {ParcelDetail, ParcelPage} from './generatedApi';
import {parcelListApi, selectHasDeepCard, type ApiState} from './parcelListApi';

type ApiDispatch = ThunkDispatch<ApiState, unknown, UnknownAction>;

function updateListPages(updatePage: (page: ParcelPage) => void) {
  return (dispatch: ApiDispatch, getState: () => ApiState) => {
    const {endpoints, util} = parcelListApi;
    for (const filters of util.selectCachedArgsForQuery(getState(), 'listParcelPages')) {
      const applyUpdate = () =>
        dispatch(
          util.updateQueryData('listParcelPages', filters, ({pages}) => pages.forEach(updatePage)),
        );
      applyUpdate();
      // A next-page request appends to the pages that it started with, which undoes the update.
      if (endpoints.listParcelPages.select(filters)(getState()).isFetchingNextPage) {
        void dispatch(util.getRunningQueryThunk('listParcelPages', filters))?.then(applyUpdate);
      }
    }
  };
}

/** Copies the fields that can change to the parcel's cards, also on pages that are not refetched. */
function updateListItems(parcel: ParcelDetail) {
  return updateListPages(({items}) => {
    for (const item of items.filter(({id}) => id === parcel.id)) {
      item.buyerPhoneMasked = parcel.buyerPhoneMasked;
      item.status = parcel.status;
      item.condition = parcel.condition;
      item.noShowReason = parcel.noShowReason;
      item.custodyState = parcel.custodyState;
      item.attentionReason = parcel.attentionReason;
      item.lastEventType = parcel.lastEventType;
      item.lastEventAt = parcel.lastEventAt;
    }
  });
}

/** Removes a deleted parcel's detail and cards from the cache, and so from storage. */
export function evictParcel(id: string) {
  return (dispatch: ApiDispatch) => {
    dispatch(
      parcelListApi.util.patchQueryData('getParcel', {id}, [
        {op: 'replace', path: [], value: undefined},
      ]),
    );
    dispatch(
      updateListPages(({items}) => {
        const index = items.findIndex(item => item.id === id);
        if (index !== -1) items.splice(index, 1);
      }),
    );
  };
}

export const parcelsApi = parcelListApi.enhanceEndpoints({
  endpoints: {
    getParcel: {
      providesTags: (_parcel, _error, {id}) => [{type: 'Parcel', id}],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
      async onQueryStarted({id}, {dispatch, queryFulfilled, getCacheEntry}) {
        const previousData = getCacheEntry().data;
        await queryFulfilled.catch(() => undefined);
        const {data, error, isSuccess} = getCacheEntry();
        if (isSuccess && data) dispatch(updateListItems(data));
        // Newer data comes from a registration that overtook this request.
        if (error?.code === 'not_found' && data === previousData) dispatch(evictParcel(id));
      },
    },
  },
});

export function useParcel(parcelId: string, options: {skip?: boolean} = {}) {
  return parcelsApi.useGetParcelQuery({id: parcelId}, {...refetchOptions, ...options});
}

/** A list's refetch skips its deep pages, and a loaded detail updates its cards there. */
function refreshDeepCard(id: string) {
  return (dispatch: ApiDispatch, getState: () => ApiState) => {
    if (!selectHasDeepCard(getState(), id)) return;
    dispatch(parcelsApi.endpoints.getParcel.initiate({id}, {subscribe: false, forceRefetch: true}));
  };
}

/** Renews the details and cards of parcels that changed on the server. */
export function refreshParcels(ids: string[]) {
  return (dispatch: ApiDispatch) => {
    const tags = ids.map(id => ({type: 'Parcel' as const, id}));
    dispatch(parcelsApi.util.invalidateTags(['ParcelList', ...tags]));
    ids.forEach(id => dispatch(refreshDeepCard(id)));
  };
}

/** Stores a mutation's parcel as its detail, and refreshes the lists and the seller. */
export function cacheParcel(parcel: ParcelDetail) {
  return (dispatch: ApiDispatch) => {
    dispatch(
      parcelsApi.util.upsertQueryEntries(
        [{endpointName: 'getParcel', arg: {id: parcel.id}, value: parcel}],
        // A slow request that started before the mutation would restore the old parcel.
        {ignoreEarlierFetches: true},
      ),
    );
    dispatch(updateListItems(parcel));
    dispatch(parcelsApi.util.invalidateTags(['ParcelList', 'Seller']));
  };
}

/** The `onQueryStarted` of a mutation that returns the updated parcel. */
export async function cacheParcelResponse(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: {dispatch: ApiDispatch; queryFulfilled: Promise<{data: ParcelDetail}>},
) {
  const result = await queryFulfilled.catch(() => undefined);
  if (result) dispatch(cacheParcel(result.data));
}

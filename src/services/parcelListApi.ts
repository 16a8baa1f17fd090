import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {useSelector} from 'react-redux';
import type {AppThunk} from '../store';
import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import {sendAuthorizedRequest} from './baseQuery';
import {PERSISTED_PAGE_COUNT} from './cachePersistence';
import type {ListParcelsApiArg, ParcelPage, ParcelSummary} from './generatedApi';
import {sellersApi} from './sellersApi';

export type ParcelFilters = Omit<ListParcelsApiArg, 'cursor'>;

export const parcelListApi = sellersApi.injectEndpoints({
  endpoints: build => ({
    listParcelPages: build.infiniteQuery<ParcelPage, ParcelFilters, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      async queryFn({queryArg, pageParam}, queryApi) {
        const cachedPage = findDeepPage(queryApi, queryArg, pageParam);
        if (cachedPage) return {data: cachedPage};

        const params = {...queryArg, cursor: pageParam ?? undefined};
        return sendAuthorizedRequest<ParcelPage>({url: '/parcels', params}, queryApi);
      },
      providesTags: ['ParcelList'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
  }),
});

export type ApiState = {api: ReturnType<typeof parcelListApi.reducer>};

/**
 * A refetch asks for every loaded page in turn. The deep ones, after the persisted pages, come from
 * the cache, which keeps the scroll position at a constant number of requests.
 */
function findDeepPage(
  queryApi: BaseQueryApi,
  filters: ParcelFilters,
  cursor: string | null,
): ParcelPage | undefined {
  const selectList = parcelListApi.endpoints.listParcelPages.select(filters);
  const {data} = selectList(queryApi.getState() as ApiState);
  const pageIndex = data?.pageParams.indexOf(cursor) ?? -1;
  return pageIndex >= PERSISTED_PAGE_COUNT ? data?.pages[pageIndex] : undefined;
}

function toQueryArgument({status, search}: ParcelFilters): ParcelFilters {
  return {status, search: search || undefined};
}

/** Discards the pages that a refetch does not renew. Scrolling down loads them again. */
export function dropDeepPages(filters: ParcelFilters): AppThunk {
  return (dispatch, getState) => {
    if (!getState().connectivity.isOnline) return;
    dispatch(
      parcelListApi.util.updateQueryData('listParcelPages', toQueryArgument(filters), list => {
        list.pages.splice(PERSISTED_PAGE_COUNT);
        list.pageParams.splice(PERSISTED_PAGE_COUNT);
      }),
    );
  };
}

/** Makes the next refetch renew every card of the list. */
export function prepareFullRefresh(filters: ParcelFilters): AppThunk<Promise<void>> {
  return async dispatch => {
    // A running request would answer the refetch, and would restore the deep pages.
    await dispatch(
      parcelListApi.util.getRunningQueryThunk('listParcelPages', toQueryArgument(filters)),
    );
    dispatch(dropDeepPages(filters));
  };
}

/** Returns the cards of `parcelId` in every cached list, from the page at `firstPageIndex` on. */
function selectCards(state: ApiState, parcelId: string, firstPageIndex = 0): ParcelSummary[] {
  const {endpoints, util} = parcelListApi;
  return util
    .selectCachedArgsForQuery(state, 'listParcelPages')
    .flatMap(
      filters =>
        endpoints.listParcelPages.select(filters)(state).data?.pages.slice(firstPageIndex) ?? [],
    )
    .flatMap(page => page.items.filter(({id}) => id === parcelId));
}

export function selectHasDeepCard(state: ApiState, parcelId: string): boolean {
  return selectCards(state, parcelId, PERSISTED_PAGE_COUNT).length > 0;
}

/** Each filter's list is cached at its own time, so their cards can differ. */
function selectLatestCard(state: ApiState, parcelId: string): ParcelSummary | undefined {
  return selectCards(state, parcelId).sort(
    (a, b) => Date.parse(b.lastEventAt) - Date.parse(a.lastEventAt),
  )[0];
}

/** Returns the parcel's card from the cached lists, without a request. */
export function useCachedCard(parcelId: string, {skip}: {skip: boolean}) {
  return useSelector((state: ApiState) => (skip ? undefined : selectLatestCard(state, parcelId)));
}

export function useParcelList(filters: ParcelFilters) {
  return parcelListApi.useListParcelPagesInfiniteQuery(toQueryArgument(filters), refetchOptions);
}

import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {AppThunk} from '../store';
import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import {sendAuthorizedRequest} from './baseQuery';
import {PERSISTED_PAGE_COUNT} from './cachePersistence';
import type {ListParcelsApiArg, ParcelPage} from './generatedApi';
import {sellersApi} from './sellersApi';

export type ParcelFilters = Omit<ListParcelsApiArg, 'cursor'>;

export const parcelListApi = sellersApi
  .enhanceEndpoints({addTagTypes: ['ParcelList']})
  .injectEndpoints({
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

export function useParcelList(filters: ParcelFilters) {
  return parcelListApi.useListParcelPagesInfiniteQuery(toQueryArgument(filters), refetchOptions);
}

import {OFFLINE_RETENTION_SECONDS, refetchOptions} from './api';
import type {InboxItem, InboxPage} from './generatedApi';
import {parcelsApi} from './parcelsApi';

const inboxPagesApi = parcelsApi.injectEndpoints({
  endpoints: build => ({
    listInboxPages: build.infiniteQuery<InboxPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({pageParam}) => ({url: '/notifications', params: {cursor: pageParam ?? undefined}}),
      providesTags: ['Inbox'],
      keepUnusedDataFor: OFFLINE_RETENTION_SECONDS,
    }),
  }),
});

function markCachedItemsRead(isMatch: (item: InboxItem) => boolean) {
  return inboxPagesApi.util.updateQueryData('listInboxPages', undefined, ({pages}) => {
    for (const item of pages.flatMap(page => page.items).filter(isMatch)) item.read = true;
  });
}

function cacheUnreadCount(unreadCount: number) {
  return inboxPagesApi.util.updateQueryData('getSeller', undefined, seller => {
    seller.unreadNotificationCount = unreadCount;
  });
}

export const inboxApi = inboxPagesApi.enhanceEndpoints({
  endpoints: {
    markNotificationRead: {
      async onQueryStarted({id}, {dispatch, queryFulfilled}) {
        const patch = dispatch(markCachedItemsRead(item => item.id === id));
        await queryFulfilled.then(
          ({data}) => dispatch(cacheUnreadCount(data.unreadCount)),
          patch.undo,
        );
      },
    },
    markAllNotificationsRead: {
      async onQueryStarted({body}, {dispatch, queryFulfilled}) {
        const patch = dispatch(markCachedItemsRead(item => item.id <= body.throughId));
        await queryFulfilled.then(
          ({data}) => dispatch(cacheUnreadCount(data.unreadCount)),
          patch.undo,
        );
      },
    },
  },
});

export const {
  useListNotificationUpdatesQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} = inboxApi;

export function useInboxPages() {
  return inboxApi.useListInboxPagesInfiniteQuery(undefined, refetchOptions);
}

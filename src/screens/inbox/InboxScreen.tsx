import {useFocusEffect, useLinkTo} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, TitleHeader} from '../../components';
import {useToast} from '../../context/ToastProvider';
import {useInboxUpdates} from '../../features/inbox/useInboxUpdates';
import {useNextPage} from '../../hooks/useNextPage';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useDescribeError} from '../../services/apiErrors';
import type {InboxItem} from '../../services/generatedApi';
import {
  useInboxPages,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../services/inboxApi';
import {useSeller} from '../../services/sellersApi';
import {NextPageError} from '../errors/NextPageError';
import {QueryErrorState} from '../errors/QueryErrorState';
import {InboxList} from './components/InboxList';
import {InboxSkeleton} from './components/InboxSkeleton';
import {getTargetPath, isKnownItem} from './itemKinds';

export function InboxScreen() {
  const {t} = useTranslation('inbox');
  const openPath = useLinkTo();
  const {showToast} = useToast();
  const describeError = useDescribeError();
  const query = useInboxPages();
  const seller = useSeller();
  const loadNextPage = useNextPage(query);
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), seller.refetch()]));
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead, {isLoading: isMarkingAll}] = useMarkAllNotificationsReadMutation();
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const [newestItem] = items;
  const hasUnread = Boolean(seller.data?.unreadNotificationCount);

  // The bell can count an item before the next poll, such as a quota warning after a registration.
  const {refetch: pollUpdates} = useInboxUpdates(0);
  useFocusEffect(useCallback(() => void pollUpdates(), [pollUpdates]));

  function openItem(item: InboxItem) {
    if (!item.read) markRead({id: item.id});
    openPath(getTargetPath(item));
  }

  async function markReadThrough(throughId: number) {
    const {error} = await markAllRead({body: {throughId}});
    if (error) showToast({tone: 'danger', message: describeError(error).message});
  }

  function renderEmptyList() {
    if (query.data) {
      return (
        <EmptyState illustration="inbox" title={t('empty.title')} message={t('empty.message')} />
      );
    }
    return query.error ? <QueryErrorState query={query} /> : <InboxSkeleton rowCount={5} />;
  }

  function renderFooter() {
    if (!query.hasNextPage) return null;
    if (!query.isError) return <InboxSkeleton rowCount={1} />;
    return <NextPageError message={t('loadMoreError')} onRetry={query.fetchNextPage} />;
  }

  const markAllButton = newestItem && hasUnread && (
    <Button
      variant="text"
      label={t('markAllRead')}
      isDisabled={isMarkingAll}
      onPress={() => markReadThrough(newestItem.id)}
      className="max-w-[50%]"
    />
  );

  return (
    <Screen
      isScrollable={false}
      hasTabBar
      header={<TitleHeader title={t('title')} trailing={markAllButton} />}>
      <InboxList
        items={items.filter(isKnownItem)}
        onOpen={openItem}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
      />
    </Screen>
  );
}

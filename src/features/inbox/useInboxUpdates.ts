import {useAppSelector} from '../../hooks/useAppStore';
import {useIsOnline} from '../../hooks/useIsOnline';
import {refetchOptions} from '../../services/api';
import {useListNotificationUpdatesQuery} from '../../services/inboxApi';

/**
 * Polls for new inbox items while the app is online and in the foreground. All callers share one
 * request, at the shortest `intervalMs` among them; 0 adds no polling.
 */
export function useInboxUpdates(intervalMs: number) {
  const isOnline = useIsOnline();
  const latestId = useAppSelector(state => state.inbox.latestId);
  return useListNotificationUpdatesQuery(
    {afterId: latestId ?? undefined},
    {...refetchOptions, pollingInterval: isOnline ? intervalMs : 0, skipPollingIfUnfocused: true},
  );
}

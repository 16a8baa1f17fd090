import {useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../../context/DeviceProvider';
import {usePersistor} from '../../context/PersistorProvider';
import type {LocalNotification} from '../../device/types';
import {applyInboxUpdates} from '../../features/inbox/inboxThunks';
import {useInboxUpdates} from '../../features/inbox/useInboxUpdates';
import {useAppDispatch} from '../../hooks/useAppStore';
import {i18n} from '../../i18n';
import type {InboxItem} from '../../services/generatedApi';
import {useMarkNotificationReadMutation} from '../../services/inboxApi';
import {describeItem} from './describeItem';
import {getTargetPath, isKnownItem} from './itemKinds';

const POLL_INTERVAL_MS = 30_000;
const LINK_PREFIX = 'kabidhi:/';

function toLocalNotification(item: InboxItem): LocalNotification {
  return {
    ...describeItem(item),
    id: String(item.id),
    target: LINK_PREFIX + getTargetPath(item),
    channelName: i18n.t('inbox:title'),
  };
}

function useLocalNotifications() {
  const dispatch = useAppDispatch();
  const persistor = usePersistor();
  const device = useDevice();
  const {currentData: updates, fulfilledTimeStamp} = useInboxUpdates(POLL_INTERVAL_MS);

  useEffect(() => {
    async function showNotifications(items: InboxItem[]) {
      // The position is stored first, so that a killed app cannot show an item again.
      await persistor.flush();
      if ((await device.permissions.check('notifications')) !== 'granted') return;
      for (const item of items) await device.notifications.show(toLocalNotification(item));
    }

    if (!updates) return;
    const items = dispatch(applyInboxUpdates(updates)).filter(
      item => isKnownItem(item) && !item.read,
    );
    if (items.length > 0) showNotifications(items).catch(device.reportError);
  }, [updates, fulfilledTimeStamp, dispatch, persistor, device]);
}

function useNotificationTaps() {
  const {notifications} = useDevice();
  const openPath = useLinkTo();
  const [markRead] = useMarkNotificationReadMutation();

  useEffect(
    () =>
      notifications.subscribeToTaps(({id, target}) => {
        markRead({id: Number(id)});
        openPath(target.slice(LINK_PREFIX.length));
      }),
    [notifications, markRead, openPath],
  );
}

/** Render it after the navigator, so that the tap that started the app finds it mounted. */
export function InboxWatcher() {
  useLocalNotifications();
  useNotificationTaps();
  return null;
}

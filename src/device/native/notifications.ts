import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createTapChannel} from '../createTapChannel';
import type {Notifications} from '../types';

/** Call it while the bundle loads: Android delivers background events without rendering the app. */
export function createNotifications(): Notifications {
  const tapChannel = createTapChannel();

  function publishTap(notification: Notification | undefined) {
    const target = notification?.data?.target;
    if (notification?.id && typeof target === 'string') {
      tapChannel.publish({id: notification.id, target});
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      publishTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that started the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => publishTap(initial?.notification));
  }

  return {
    async show({id, title, body, target, channelName}) {
      const channelId = await notifee.createChannel({
        id: 'inbox',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: {target},
        android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
        ios: {sound: 'default'},
      });
    },
    subscribeToTaps: tapChannel.subscribe,
    clearAll: () => notifee.cancelAllNotifications(),
  };
}

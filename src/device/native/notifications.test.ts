import notifee, {EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: {HIGH: 4},
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    createChannel: jest.fn(async channel => channel.id),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const notification = {id: 'n1', data: {target: 'kabidhi://parcels/p1'}};
const expectedTap = {id: 'n1', target: 'kabidhi://parcels/p1'};

function emitEvent(registerHandler, type) {
  return registerHandler.mock.lastCall[0]({type, detail: {notification}});
}

test('shows a notification that opens the app and carries its target', async () => {
  await createNotifications().show({
    ...expectedTap,
    title: 'PIN expired',
    body: 'MWZ-7K4Q',
    channelName: 'Inbox',
  });

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    title: 'PIN expired',
    android: {channelId: 'inbox', smallIcon: 'ic_notification', pressAction: {id: 'default'}},
  });
});

test('reports a tap, and ignores a dismissal', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[expectedTap]]);
});

test('delivers a background tap once, to the first listener that subscribes', async () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  const notifications = createNotifications();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifications.subscribeToTaps(firstListener);
  notifications.subscribeToTaps(secondListener);

  expect(firstListener.mock.calls).toEqual([[expectedTap]]);
  expect(secondListener).not.toHaveBeenCalled();
});

test('reports the tap that started the app on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({notification});
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);
  platform.restore();

  await waitFor(() => expect(listener).toHaveBeenCalledWith(expectedTap));
});

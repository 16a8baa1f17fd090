import {check, checkNotifications, request, requestNotifications} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports a camera request that ends %s as %s', async (status, expectedStatus) => {
  request.mockResolvedValue(status);

  expect(await permissions.request('camera')).toBe(expectedStatus);
});

test('checks the camera permission of the platform', async () => {
  check.mockResolvedValue('denied');

  expect(await permissions.check('camera')).toBe('denied');
  expect(check).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test('reports provisional notifications as granted', async () => {
  checkNotifications.mockResolvedValue({status: 'limited'});

  expect(await permissions.check('notifications')).toBe('granted');
});

test('requests alerts and sounds for notifications', async () => {
  requestNotifications.mockResolvedValue({status: 'blocked'});

  expect(await permissions.request('notifications')).toBe('blocked');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

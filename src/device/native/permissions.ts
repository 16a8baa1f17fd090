import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus} from '../types';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async check(name) {
    return STATUSES[name === 'camera' ? await check(CAMERA) : (await checkNotifications()).status];
  },
  async request(name) {
    if (name === 'camera') {
      return STATUSES[await request(CAMERA)];
    }
    const {status} = await requestNotifications(['alert', 'sound']);
    return STATUSES[status];
  },
  openSettings: () => openSettings('application'),
};

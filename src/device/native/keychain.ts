import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../types';

const service = 'tz.kabidhi.app.refreshToken';

export const keychain: Keychain = {
  async getRefreshToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async setRefreshToken(refreshToken) {
    await setGenericPassword('seller', refreshToken, {
      service,
      // iOS: never restored to another phone. Android: no biometric prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearRefreshToken() {
    await resetGenericPassword({service});
  },
};

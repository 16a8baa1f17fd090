import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns null when the keychain is empty', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getRefreshToken()).toBeNull();
});

test('returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({username: 'seller', password: 'token'});

  expect(await keychain.getRefreshToken()).toBe('token');
});

test('stores the token for this phone only, without a biometric prompt', async () => {
  await keychain.setRefreshToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('seller', 'token', {
    service: 'tz.kabidhi.app.refreshToken',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('clears the token', async () => {
  await keychain.clearRefreshToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'tz.kabidhi.app.refreshToken'});
});

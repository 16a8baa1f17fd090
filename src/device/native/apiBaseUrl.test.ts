import {NativeModules} from 'react-native';
import {resolveApiBaseUrl} from './apiBaseUrl';

function mockBundleUrl(scriptURL) {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({scriptURL});
}

test('uses the build setting without its trailing slash', () => {
  expect(resolveApiBaseUrl('https://kabidhi.example/')).toBe('https://kabidhi.example');
});

test("defaults to the development server on Metro's host", () => {
  mockBundleUrl('http://192.168.1.20:8081/index.bundle?platform=ios');

  expect(resolveApiBaseUrl('')).toBe('http://192.168.1.20:3000');
});

test('names the setting when the bundle is embedded', () => {
  mockBundleUrl('assets://index.android.bundle');

  expect(() => resolveApiBaseUrl('')).toThrow('KABIDHI_API_URL is required');
});

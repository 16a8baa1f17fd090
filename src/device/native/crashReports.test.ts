import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {createErrorReporter} from './crashReports';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const handleUncaughtError = jest.fn();
const error = Object.assign(new TypeError('Invalid 0712345678\nat Ubungo'), {
  stack: 'TypeError: Invalid 0712345678\nat Ubungo\n    at parsePhone (index.bundle:1:200)',
});
const expectedReport = {
  message: 'TypeError',
  stack: 'TypeError\n    at parsePhone (index.bundle:1:200)',
};

beforeEach(() => {
  jest.clearAllMocks();
  global.ErrorUtils = {getGlobalHandler: () => handleUncaughtError, setGlobalHandler: jest.fn()};
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: true});
});

test('reports the name and frames of an error without its message', () => {
  createErrorReporter()(error);

  const {message, stack} = recordError.mock.lastCall[1];
  expect({message, stack}).toEqual(expectedReport);
});

test('removes the message of an uncaught error', () => {
  createErrorReporter();

  ErrorUtils.setGlobalHandler.mock.lastCall[0](error, true);

  const [{message, stack}, isFatal] = handleUncaughtError.mock.lastCall;
  expect({message, stack, isFatal}).toEqual({...expectedReport, isFatal: true});
});

test('never calls Crashlytics without a Firebase app', () => {
  getApps.mockReturnValue([]);

  createErrorReporter()(error);

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('keeps the messages of uncaught errors in a debug build', () => {
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: false});

  createErrorReporter();

  expect(ErrorUtils.setGlobalHandler).not.toHaveBeenCalled();
});

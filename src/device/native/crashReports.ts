import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {Device} from '../types';

/** Keeps the name and the stack frames. A message can quote a phone number or a note. */
function redactError(error: unknown): Error {
  const {name, message, stack = ''} = error instanceof Error ? error : new Error();
  const frames = stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter(line => line.trimStart().startsWith('at '));
  return Object.assign(new Error(name), {name, stack: [name, ...frames].join('\n')});
}

/** Reports nothing in a debug build, or in a build without Firebase's configuration files. */
export function createErrorReporter(): Device['reportError'] {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return () => {};
  }

  // getCrashlytics has installed a handler that reports uncaught errors with their message.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return error => recordError(crashlytics, redactError(error));
}

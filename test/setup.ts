import {configure} from '@testing-library/react-native';
import {NOW} from './fixtures';

// In fake time, so it covers the app's polling intervals on a machine of any speed.
configure({asyncUtilTimeout: 10_000});

// Timers fire only while a test waits, and no result depends on the date of the run.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
});

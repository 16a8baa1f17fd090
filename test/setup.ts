import {configure} from '@testing-library/react-native';

// The first render of a screen compiles the React Native modules that it loads lazily.
configure({asyncUtilTimeout: 10_000});

// The preset's version calls `jest.now()`, which fails the run if a frame outlives its test file.
globalThis.requestAnimationFrame = callback => Number(setTimeout(() => callback(Date.now()), 0));

// These library components update on timers of their own, which no test can wrap in `act`.
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message: unknown, ...values: unknown[]) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!(isActWarning && SELF_UPDATING_COMPONENTS.includes(String(values[0])))) {
    logError(message, ...values);
  }
};

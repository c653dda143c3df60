import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The app's garbage collection timers last for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The default of 1 s is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Tests use real HTTP and real timers, so updates arrive outside act() by design and tests wait for them with findBy.
// Testing Library still sets this flag for the duration of each render and event.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The bottom sheet and carousel packages pass dependency arrays to Reanimated, which warns about each.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    printWarning(message, ...details);
  }
};

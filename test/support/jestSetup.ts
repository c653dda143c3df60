import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The default of 1 s is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Replies of the loopback API and FlashList's layout frames arrive outside any act() scope of a test.
notifyManager.setNotifyFunction(notifyObserver => act(notifyObserver));
const scheduleFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback => scheduleFrame(time => act(() => void callback(time)));

// The bottom sheet and carousel packages pass dependency arrays to Reanimated, which warns about each.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    printWarning(message, ...details);
  }
};

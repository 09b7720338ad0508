import '@testing-library/react-native/dont-cleanup-after-each';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/fakeBottomSheet'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The preset reports version 1000, for which React Navigation loads a deprecated module.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// The preset's is a mock, which would record each of React's calls until the test ends.
performance.now = Date.now;

// React captures a stack trace for each element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's font scale is 2, at which tables omit columns.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

let testIndex = 0;

/** The persister's throttled write would otherwise replace the stored queries of the next test. */
function restrictToCurrentTest(callback) {
  const ownTestIndex = testIndex;
  return () => ownTestIndex === testIndex && callback();
}

// An unmounted query starts a 5-minute garbage collection timer, which would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(restrictToCurrentTest(callback), delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// The default clean-up yields to the event loop first, so a due timer would set state outside `act`.
afterEach(async () => {
  await cleanupAsync();
  testIndex += 1;
});

// With a cold cache, a screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 90_000 });

import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Babel inlines this variable, and the modules that esbuild compiles read it.
process.env.EXPO_OS = Platform.OS;

// A query can wait for the cold start of several functions in the emulator.
configure({ asyncUtilTimeout: 30_000 });

// The Firestore emulator can corrupt a stream when a write races with a new listener.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

// React captures a stack for each element and reads the clock for each component. Jest's 100 frames
// and the preset's `performance.now`, a mock that records every call, make both slow.
Error.stackTraceLimit = 10;
performance.now = () => Date.now();

// Listeners and timers update the app between steps, as on a phone, so React must not expect `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// A query can wait for the cold start of several functions in the emulator.
configure({ asyncUtilTimeout: 20_000 });

// On a slow machine the emulator can delay a trigger past a timeout. A retry is reported.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

// Listeners and timers update the app between steps, as on a phone, so React must not expect `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

import { defaultExclude, defineConfig } from 'vitest/config';

const ADAPTER_TESTS = 'src/platform/native/__tests__/*.test.ts';
const EMULATOR_OPTIONS = {
  env: { METADATA_SERVER_DETECTION: 'none' },
  // The Firestore emulator can corrupt a stream when a write races with a new listener.
  retry: 2,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // The default on two cores is one worker, which would spend most of its time waiting.
    maxWorkers: 4,
    // Test files share their modules, because loading them takes longer than most files' tests.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/__tests__/*.test.ts'],
          exclude: [...defaultExclude, ADAPTER_TESTS],
        },
      },
      {
        extends: true,
        // These mock native modules.
        test: { name: 'adapters', include: [ADAPTER_TESTS], isolate: true },
      },
      {
        extends: true,
        // Projects start in alphabetical order, so the long access matrix does not run alone at the end.
        test: { name: 'access-rules', include: ['tests/rules/*.test.ts'], ...EMULATOR_OPTIONS },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['tests/{functions,sync}/**/*.test.ts'],
          ...EMULATOR_OPTIONS,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // The default on two cores is one worker. More than two make the emulator start extra processes.
    maxWorkers: 2,
    // Each of these has hundreds of modules, which every test file would otherwise load one by one.
    deps: {
      optimizer: {
        ssr: { enabled: true, include: ['date-fns', 'es-toolkit', 'zod'] },
      },
    },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['**/__tests__/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['tests/{rules,functions,sync}/**/*.test.ts'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          // The Firestore emulator can lose a write that races with a new listener. Retries are reported.
          retry: 2,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});

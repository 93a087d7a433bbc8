const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that publish JSX, Flow or ES modules, which Jest cannot load untransformed. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'jose',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
];

// `watchPlugins` and `passWithNoTests` are global options, which Jest rejects in a project.
function createProject({ watchPlugins, passWithNoTests, ...preset }, screenTestPattern) {
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests/screens'],
    testMatch: [`<rootDir>/tests/screens/${screenTestPattern}.test.tsx`, '**/__tests__/*.test.tsx'],
    resolver: '<rootDir>/tests/screens/setup/resolver.js',
    setupFiles: [
      '<rootDir>/tests/screens/setup/environmentVariables.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/tests/screens/setup/nativeModuleMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/setup/testingLibrary.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject(iosPreset, '*'),
    // Screens have no platform branches, so Android repeats only every route and the visit and SOS flows.
    createProject(androidPreset, '{routes,startVisit,completeVisit,safety}'),
  ],
  maxWorkers: 2,
  // The first test of a file also transforms every lazily loaded module when the cache is cold.
  testTimeout: 300_000,
};

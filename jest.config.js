const { escapeRegExp } = require('es-toolkit');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Prefixes of the packages that need Expo's Babel preset or its asset transformer. */
const BABEL_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@fortawesome',
  'standard-navigation',
];

/** With a cold cache, Babel takes about a minute on these for each preset. */
const ESBUILD_PACKAGES = [
  '@gorhom',
  '@shopify/flash-list',
  'expo-router',
  'gifted-charts-core',
  'jose',
  'react-native-gesture-handler',
  'react-native-gifted-charts',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];
/** The project's own modules. Tests keep Babel, which hoists their `jest.mock` calls. */
const SOURCE_PATTERN = `^${escapeRegExp(__dirname)}(?!.*/(node_modules|tests|__tests__)/).+\\.tsx?$`;
const ESBUILD_TRANSFORMER = '<rootDir>/tests/screens/setup/esbuildTransformer.js';
/** A directory's `group.ts` runs all of its test files on one load of the app. */
const SCREEN_TEST_FILE_PATTERN = process.env.GROUP_SCREEN_TESTS ? 'group.ts' : '*.test.tsx';

// `watchPlugins` and `passWithNoTests` are global options, which Jest rejects in a project.
function createProject({ watchPlugins, passWithNoTests, ...preset }, directoryPattern) {
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests/screens'],
    testMatch: [
      `<rootDir>/tests/screens/${directoryPattern}/${SCREEN_TEST_FILE_PATTERN}`,
      '**/__tests__/*.test.tsx',
    ],
    // The presets' mocks would keep the arguments of every call until the file ends.
    clearMocks: true,
    resolver: '<rootDir>/tests/screens/setup/resolver.js',
    setupFiles: [
      '<rootDir>/tests/screens/setup/environmentVariables.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/tests/screens/setup/nativeModuleMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/screens/setup/testingLibrary.ts'],
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.[jt]sx?$`]: ESBUILD_TRANSFORMER,
      [SOURCE_PATTERN]: ESBUILD_TRANSFORMER,
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGE_PREFIXES, ...ESBUILD_PACKAGES].join('|')})`,
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject(iosPreset, '*'),
    // Screens have no platform branches, so Android repeats only every route and the main care flows.
    createProject(androidPreset, 'both-platforms'),
  ],
  maxWorkers: 2,
  testSequencer: '<rootDir>/tests/screens/setup/testSequencer.js',
  // The first test of a file also transforms every lazily loaded module when the cache is cold.
  testTimeout: 300_000,
};

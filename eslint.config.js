const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UNIT_TESTS = '**/__tests__/**';
const FIREBASE_PACKAGES = '^(@firebase|firebase|firebase-admin|firebase-functions)(/|$)';
const UI_PACKAGES = '^@?(react|expo)';

const UI_DIRECTORIES = ['src/components', 'src/hooks', 'src/context', 'src/design-system'];

/** Each `target` must not import from the paths in `from`. */
const IMPORT_ZONES = [
  {
    target: ['index.tsx', 'app.config.ts', 'app', 'src', 'plugins', 'functions'],
    from: ['dev', 'tests', 'bench', 'scripts'],
    message: 'The release must build without development code.',
  },
  {
    target: ['app', 'src/screens', 'src/services', 'src/AppRoot.tsx', ...UI_DIRECTORIES],
    from: 'src/platform/native',
    message: 'Only an entry point imports native adapters. Use the injected services.',
  },
  { target: 'src', from: ['app', 'functions'] },
  { target: [...UI_DIRECTORIES, 'src/services', 'src/platform'], from: 'src/screens' },
  { target: 'src/design-system', from: ['src/components', 'src/hooks', 'src/services'] },
  { target: 'src/services', from: UI_DIRECTORIES },
  { target: ['src/domain', 'functions'], from: 'src', except: ['./domain'] },
];

/** Metro bundles all of a package's index. */
const PACKAGE_INDEXES = ['date-fns', 'es-toolkit'].map((name) => ({
  name,
  message: 'Import the function from its own module, which keeps the bundle small.',
  allowTypeImports: true,
}));

function restrictImports(regex, message) {
  return {
    'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES, patterns: [{ regex, message }] }],
  };
}

module.exports = defineConfig(
  globalIgnores(['**/.expo', '.cache', 'android', 'dist', 'functions/lib', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false, allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // The compiler makes these checks, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // A fake implements an asynchronous interface without having anything to await.
    files: ['dev/**', 'tests/**', 'bench/**', UNIT_TESTS],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    ignores: [UNIT_TESTS],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'dev/{browser,fakes,systemUi}/**'],
    ignores: [UNIT_TESTS],
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }] },
  },
  {
    files: ['app/**', 'src/{screens,components,design-system}/**'],
    ignores: [UNIT_TESTS],
    rules: restrictImports(FIREBASE_PACKAGES, 'Use Firebase through src/services.'),
  },
  {
    files: ['src/services/**'],
    ignores: [UNIT_TESTS],
    rules: restrictImports(UI_PACKAGES, 'Services also run without a user interface.'),
  },
  {
    files: ['src/domain/**'],
    ignores: [UNIT_TESTS],
    rules: {
      ...restrictImports(`${FIREBASE_PACKAGES}|${UI_PACKAGES}`, 'The domain layer is pure.'),
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          'ImportDeclaration[source.value=/^date-fns/] > ImportSpecifier[imported.name=/Now|Today|Tomorrow|Yesterday|^isThis|^isPast$|^isFuture$/]',
        ].map((selector) => ({
          selector,
          message: 'The domain layer reads no clock. Take `now` as a parameter.',
        })),
      ],
    },
  },
);

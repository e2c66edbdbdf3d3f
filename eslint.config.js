const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_MODULES = {
  regex: '(^@|\\.)/(dev|test)/',
  message: 'Only dev/ and tests may import from dev/ or test/.',
};
const UI_MODULES = {
  regex: '(^@|\\.)/(app|components)/',
  message: 'Imports point from app/ to components/ to lib/.',
};
const DEVICE_MODULES = {
  regex: '^(expo-(?!font|router|status-bar)|@react-native-async-storage|@/lib/services/device)',
  message: 'Reach the device through Services.',
};
const FRAMEWORK_MODULES = {
  regex: '^(@?react|@?expo|nativewind|@reduxjs|@/lib/state|@/lib/services/device)',
  message: 'A pure module takes what it needs as parameters.',
};

function restrictImports(files, ignores, patterns) {
  return {
    files,
    ignores: [...ignores, ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_MODULES, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'dist/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      // TypeScript reports these, and the rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['dev/index.tsx', 'tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['**/*.{js,ts,tsx}'], ['dev/**'], []),
  restrictImports(
    ['app/**', 'components/**'],
    ['components/widget/**', 'components/app/device-startup.ts'],
    [DEVICE_MODULES],
  ),
  restrictImports(['lib/services/device/**'], [], [UI_MODULES]),
  restrictImports(['lib/state/**', 'lib/theme/**'], [], [UI_MODULES, DEVICE_MODULES]),
  restrictImports(
    ['lib/**'],
    ['lib/services/device/**', 'lib/state/**', 'lib/theme/**'],
    [UI_MODULES, FRAMEWORK_MODULES],
  ),
  {
    files: ['components/**', 'lib/**'],
    ignores: ['lib/services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Read the time from the Clock service.',
        },
        {
          selector:
            'MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes)$/]',
          message: 'Hermes caches the UTC offset. Use lib/time with an explicit zone.',
        },
      ],
    },
  },
]);

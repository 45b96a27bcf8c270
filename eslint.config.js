const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const DEV = { regex: '^@dev/|/dev/', message: 'The app must not import dev/.' };
const RELATIVE = { regex: '^\\.', message: 'Use the @/ alias.' };
const DEVICE_MODULES = {
  regex:
    '^(@/adapters/|@rnmapbox/|@react-native-async-storage/|@react-native-community/(?!slider)|react-native-view-shot|expo-(?!(image|font|status-bar)$))',
  message: 'Only src/adapters/ imports device modules.',
};
const SCREENS = {
  regex: '^@/(screens|navigation)/',
  allowTypeImports: true,
  message: 'Imports point from screens downwards.',
};
const REACT = {
  regex: '^(react|react-native)$|^@/(components|contexts|hooks)/',
  message: 'Services are plain TypeScript.',
};

const INTERRUPTIBLE_RENDERING = {
  regex: '^react$',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList mutates its state while rendering, so an interrupted render crashes it.',
};

function restrictImports(directories, patterns) {
  return {
    files: directories.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV, RELATIVE, INTERRUPTIBLE_RENDERING, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'server',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and each would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['src/**'], rules: { 'no-console': ['error', { allow: ['error'] }] } },
  restrictImports(['src'], [DEVICE_MODULES]),
  restrictImports(['src/adapters'], [SCREENS]),
  restrictImports(['src/components', 'src/contexts', 'src/hooks'], [DEVICE_MODULES, SCREENS]),
  restrictImports(
    ['src/api', 'src/constants', 'src/services', 'src/utils'],
    [DEVICE_MODULES, SCREENS, REACT],
  ),
]);

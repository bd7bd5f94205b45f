const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of src, the other directories of src that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  native: ['domain', 'services'],
  store: ['domain', 'services'],
  ui: [],
  screens: ['domain', 'services', 'store', 'ui'],
  app: ['screens', 'ui'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the rules parse every imported package to repeat it.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test'] },
            { target: ['./dev', './src/*.tsx'], from: './src/native' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo(-|/|$)|@reduxjs|@sentry|@tanstack)' }] },
      ],
    },
  },
]);

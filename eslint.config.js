const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const importRules = require('./scripts/support/eslintImportRules');

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'functions/tmp/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      // These parse every imported package to repeat checks that the compiler makes.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    ignores: ['test/browser/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
  {
    // Metro inlines only static `process.env` reads, but it does not bundle these files.
    files: ['benchmark/**', 'functions/**', 'scripts/**', 'test/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  importRules,
]);

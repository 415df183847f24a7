const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');
const { importDirections } = require('./scripts/lint/import-directions');
const { bans } = require('./scripts/lint/bans');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

module.exports = defineConfig(
  globalIgnores(['.tools', '.expo', 'android', 'ios', '**/dist', '**/build', '**/target', 'test-results', 'coverage']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These parse every imported package. The type checker finds the same faults, and check `cycles` finds cycles.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/array-type': 'off',
      // A schema and its type share a name; the type checker refuses real redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(wav|png|ttf|woff2)$'] }],
    },
  },
  {
    files: ['{src,scripts,modules,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*.js', 'scripts/**/*.{js,cjs,mjs}', 'modules/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { layout: { rules: { 'import-directions': importDirections } } },
    rules: { 'layout/import-directions': 'error' },
  },
  bans.map((config) => ({ ...config, ignores: [...TESTS, ...(config.ignores ?? [])] })),
);

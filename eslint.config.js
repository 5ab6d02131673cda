const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'server', 'src/api/generated']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // tsc checks imports, and much faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use dev/index.tsx.' }],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes does not implement it on iOS.' },
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes does not implement this NumberFormat option on iOS.',
        },
      ],
    },
  },
]);

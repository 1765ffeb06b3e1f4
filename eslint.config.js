const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Jest and the browser run on V8, so neither notices these.
const HERMES_MESSAGE = 'Hermes lacks this API, or has it only in some versions.';
const HERMES_RESTRICTIONS = [
  ...['toSorted', 'union', 'intersection', 'symmetricDifference', 'isSubsetOf'].map((property) => ({
    property,
  })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator'] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ['**/build', '**/dist', '**/.expo', 'server', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: 'This is a browser API. Use a device adapter.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { property: 'localeCompare', message: 'Use compareText: on Android, each call creates a collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^font(Weight|Style)$/]',
          message: 'Use a Text variant: Android replaces Poppins with the system font when a weight is set.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'Import Ionicons by path: the barrel ships every font.' },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'Production code must not import dev/.' }],
        },
      ],
    },
  },
]);

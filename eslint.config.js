const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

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
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@expo/vector-icons', message: 'Import Ionicons by path: the barrel ships every font.' }],
          patterns: [{ group: ['**/dev/**'], message: 'Production code must not import dev/.' }],
        },
      ],
    },
  },
]);

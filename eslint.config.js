const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'benchmarks/**', 'jest.setup.js'];

/** Directories by layer. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['./dev'],
  ['./index.ts'],
  ['./app'],
  ['./components'],
  ['./src/hooks'],
  ['./src/services'],
  ['./src/store'],
  ['./src/db', './src/api', './src/device'],
  ['./src/utils', './src/types', './src/i18n', './src/theme.ts'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'server', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**', 'components/**', 'src/**'],
    ignores: ['src/theme.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Color literals belong in src/theme.ts.',
        },
      ],
    },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', '*.config.{js,cjs,ts}'];
const PHONE_FILES = ['index.tsx', 'src/**', 'domain/src/**'];
const PRODUCTION_FILES = [...PHONE_FILES, 'server/src/**'];

/** A layer imports only from the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'lib'].map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: APP_LAYERS, from: './src/adapters/native' },
  { target: ['./src/adapters', './src/theme'], from: APP_LAYERS.slice(0, -1) },
  { target: ['./index.tsx', './src', './domain'], from: './server' },
  { target: ['./domain', './server'], from: './src' },
  {
    target: ['./index.tsx', './src', './domain', './server'],
    from: ['./dev', './test', './bench'],
  },
];

const HERMES_MESSAGE = 'Hermes does not have it.';

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', '**/expo-env.d.ts', 'output', 'android', 'ios']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: {} }, 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^@/', '^\\.']] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          'domain/tsconfig.json',
          'server/tsconfig.json',
          'tsconfig.json',
          'dev/tsconfig.json',
        ],
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'isWellFormed', 'toBase64', 'fromBase64'].map(
          (property) => ({ property, message: HERMES_MESSAGE }),
        ),
        ...[
          'supportedValuesOf',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.object.name="Math"] > SpreadElement',
          message: 'Spreading a long array overflows the stack of Hermes; use a loop.',
        },
      ],
    },
  },
);

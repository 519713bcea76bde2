import typescriptParser from '@typescript-eslint/parser';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import i18next from 'eslint-plugin-i18next';
import unusedImports from 'eslint-plugin-unused-imports';

/** Core's folders from the bottom up. A folder imports only from its own layer and those below. */
const CORE_LAYERS = [
  ['problems', 'text', 'money', 'dates', 'gst'],
  ['records'],
  ['books'],
  [
    'business',
    'parties',
    'items',
    'stock',
    'documents',
    'counter',
    'recurring',
    'payments',
    'banking',
    'expenses',
    'payroll',
  ],
  [
    'sync',
    'reports',
    'printing',
    'payslips',
    'importing',
    'reconciliation',
    'catalogues',
    'session',
  ],
];

const coreFolder = (name) => `./packages/core/src/${name}`;

const layerZones = CORE_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(coreFolder),
  from: CORE_LAYERS.slice(index + 1)
    .flat()
    .map(coreFolder),
  message: 'Imports in core never run up the layers.',
}));

const notDevOrTest = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Source never imports dev/ or test/. An entry point hands stand-ins in.',
};

const notPlatform = {
  regex: '^(node:|react($|[-/])|expo($|[-/])|better-sqlite3$)',
  message: 'Core runs everywhere, so it imports no React, Expo or Node module.',
};

const SOURCE = ['apps/*/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts', 'apps/mobile/index.tsx'];
const TESTS = ['**/*.test.{ts,tsx}'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios']),
  expo,
  {
    files: ['**/*.mts'],
    languageOptions: {
      parser: typescriptParser,
      globals: { Buffer: 'readonly', preview: 'readonly' },
    },
  },
  prettier,
  {
    plugins: { 'unused-imports': unusedImports },
    settings: {
      'import/internal-regex': '^(@/|@bahi/)',
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: [`${import.meta.dirname}/apps/*/tsconfig.json`],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      'prefer-const': 'error',
      'unused-imports/no-unused-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type checker covers these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': ['error', { patterns: [notDevOrTest] }],
    },
  },
  {
    files: ['packages/core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      'no-restricted-imports': ['error', { patterns: [notDevOrTest, notPlatform] }],
    },
  },
  {
    files: ['apps/*/src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'placeholder',
              'message',
              'hint',
              'description',
              'alt',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
          words: { exclude: ['[^a-zA-Z]+'] },
        },
      ],
    },
  },
]);

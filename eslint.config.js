import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const onlyDomain = {
  regex: '^@dispensary/(?!domain)|^(\\.\\./)+(server|app|packages)/src',
  message: 'Of the other workspaces, only @dispensary/domain is used here.',
};

// Browsers and Node have these, so no test would notice their use.
const notOnHermes = {
  message: 'Hermes, which runs the phone app, may lack it.',
};
const missingFrom = (object, ...properties) =>
  properties.map(property => ({
    ...(object && { object }),
    property,
    ...notOnHermes,
  }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/storybook-static',
    '**/test-results',
    'app/android',
    'app/ios',
    'data',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@dispensary/'],
            ['^@/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Metro, Babel and Jest load their settings and mocks as CommonJS.
    files: ['app/**/*.js', 'app/**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,domain}/src/**'],
    ignores: ['**/*.{test,web,stories}.*', 'app/src/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'structuredClone',
          'TextDecoder',
          'window',
        ].map(name => ({ name, ...notOnHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingFrom(
          undefined,
          'toSorted',
          'isSubsetOf',
          'isSupersetOf',
          'symmetricDifference',
        ),
        ...missingFrom('Object', 'groupBy'),
        ...missingFrom('Map', 'groupBy'),
        ...missingFrom('Array', 'fromAsync'),
        ...missingFrom('AbortSignal', 'timeout', 'any'),
        ...missingFrom(
          'Intl',
          'DisplayNames',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ),
        ...missingFrom('URL', 'canParse', 'parse'),
      ],
    },
  },
  forbidImports(['domain/src/**'], {
    regex: '^(?!\\.|zod$|dayjs|@metrc/retailid$)',
    message: 'The domain is pure: no I/O and no other workspace.',
  }),
  forbidImports(['packages/*/src/**'], onlyDomain),
  forbidImports(['server/src/**'], {
    regex: '^@dispensary/app|/app/src/',
    message: 'The server and the app share only the domain.',
  }),
  forbidImports(['app/src/**'], onlyDomain),
  forbidImports(['app/src/features/**'], onlyDomain, {
    regex: '^react-native-paper',
    message: 'Screens use the kit in @/components.',
  }),
);

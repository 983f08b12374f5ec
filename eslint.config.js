import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// Imports run one way: each folder is listed with what it must not reach.
const inApp = (...folders) => folders.map((folder) => `app/${folder}`);
const FORBIDDEN_IMPORTS = {
  domain: ['app', 'backend'],
  backend: ['app'],
  app: ['backend'],
  'app/screens': inApp('navigation', 'services', 'database'),
  'app/templates': inApp('navigation', 'screens', 'services', 'database'),
  'app/components': inApp('navigation', 'screens', 'templates', 'services', 'database'),
  'app/theme': inApp('navigation', 'screens', 'templates', 'components', 'hooks', 'services'),
  'app/hooks': inApp('navigation', 'screens', 'templates', 'database'),
  'app/services': inApp('navigation', 'screens', 'templates', 'components', 'hooks'),
  'app/database': inApp('navigation', 'screens', 'templates', 'components', 'hooks', 'services'),
};
const FEATURES = readdirSync(`${import.meta.dirname}/app/screens`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const zones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  ...FEATURES.map((feature) => ({
    target: `app/screens/${feature}`,
    from: FEATURES.filter((other) => other !== feature).map((other) => `app/screens/${other}`),
    message: 'What two features share belongs in components, templates or hooks.',
  })),
];

// Jest and browsers have these, so only a phone would show the crash.
const message = 'Hermes lacks this.';
const MISSING_ON_HERMES = [
  ...['toSorted', 'isSubsetOf', 'symmetricDifference', 'toBase64'].map((property) => ({ property, message })),
  { object: 'Array', property: 'fromAsync', message },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
  { object: 'crypto', property: 'randomUUID', message },
  { object: 'crypto', property: 'subtle', message },
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
];

const APP = ['bench/barePage/*.js', 'app/**', 'App.js', 'index.js', 'tamagui.config.js'];
const TESTS = ['**/__tests__/**', 'app/testing/**'];

export default [
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'data'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    settings: { 'import/ignore': ['node_modules', '\\.(json|ttf)$'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: [
      'backend/**',
      'bin/**',
      'bench/**',
      'scripts/**',
      'tests/**',
      'modules/text-reader/test-pages/**',
      'modules/text-reader/trainer/**',
      '**/*.cjs',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: [
      '**/*.web.js',
      'scripts/check-package.js',
      'tests/browser/**',
      'bench/**',
      'modules/text-reader/host/*.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: APP,
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', process: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'Phones reject text outside a Text element, even a space.',
        },
      ],
    },
  },
  {
    files: [...APP, 'domain/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', { name: 'WebAssembly', message }],
    },
  },
  {
    files: ['app/**/__tests__/**', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];

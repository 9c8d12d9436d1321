import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must not import from dev/ or tests/.',
};
const DEVICE_IMPORTS = {
  group: ['**/device/*'],
  message: 'Only src/index.js imports src/device/. Use the injected device object.',
};
const LITERAL_TEXT_ATTRIBUTE = {
  selector:
    'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|label|title|body|hint|placeholder)$/] > Literal',
  message: 'Text that participants see or hear must come from t().',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/src/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    ignores: ['apps/*/src/**', 'packages/*/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{apps,packages,services}/*/tests/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['apps/web/src/**', 'apps/mobile/dev/**', 'tests/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['apps/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**/*.js'],
    languageOptions: { globals: { process: 'readonly' } },
    rules: {
      'no-restricted-syntax': ['error', LITERAL_TEXT_ATTRIBUTE],
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.js'],
    ignores: ['apps/mobile/src/index.js', 'apps/mobile/src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, DEVICE_IMPORTS] }] },
  },
];

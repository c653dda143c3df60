import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];
const APP_SOURCE_FILES = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const IOS_MESSAGE = 'Hermes does not implement this Intl feature on iOS.';
const URL_MESSAGE = "React Native's URL and URLSearchParams return incorrect results without throwing.";

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};
const ADAPTER_IMPORTS = {
  regex: '^(\\.\\.?/)+(src/)?adapters/',
  message: 'Only an entry point imports adapters; call useDevice() instead.',
};
const DATE_FNS_BARREL_IMPORTS = {
  regex: '^date-fns$',
  message: "Import each function from its subpath, such as 'date-fns/format'. Metro bundles the whole barrel.",
};

export default defineConfig(
  globalIgnores([
    '.cache',
    'android',
    'ios',
    'screenshots',
    'test-results',
    'server/dist',
    '**/build',
    '**/*.generated.ts',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['index.js', 'src/adapters/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: APP_SOURCE_FILES,
    ignores: [...TEST_FILES, 'index.js', 'src/adapters/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ADAPTER_IMPORTS, DATE_FNS_BARREL_IMPORTS] }],
    },
  },
  {
    // Node and Chromium implement these APIs, so no test detects their absence on a phone.
    files: APP_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        { name: 'TextDecoder', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'URL', message: URL_MESSAGE },
        { name: 'URLSearchParams', message: URL_MESSAGE },
        { name: '__DEV__', message: 'Development behavior belongs in an entry point under dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: IOS_MESSAGE },
        { object: 'z', property: 'url', message: URL_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="notation"][value.value="compact"]', message: IOS_MESSAGE },
        { selector: 'Property[key.name="signDisplay"]', message: IOS_MESSAGE },
      ],
    },
  },
);

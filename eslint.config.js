// Lint rules for the workspace, including the limits on code that ships.
import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SHIPPED_FILES = [
  'packages/shared/src/**/*.ts',
  'packages/mobile/{index.js,App.tsx}',
  'packages/mobile/src/**/*.{ts,tsx}',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const INTL_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores(['**/build', '**/test-results', '**/ios', '**/android']),
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/{App.tsx,src/**/*.{ts,tsx},dev/**/*.{ts,tsx}}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['packages/*/src/**/*.{ts,tsx}', 'packages/mobile/App.tsx'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...INTL_MISSING_IN_HERMES.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**'],
              message: 'Shipped code must not import from dev/ or test/.',
            },
          ],
        },
      ],
    },
  }
);

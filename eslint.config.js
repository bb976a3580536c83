import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermes } from './scripts/hermes.js';

const SOURCE = ['{packages,apps}/*/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'];
const TESTS = ['**/*.{test,spec}.*', '**/{test,testing,__mocks__}/**'];

const WORDS = String.raw`/\p{L}/u`;
const SHOWN_PROP =
  'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|alt|label|placeholder|title|message)$/]';
const SHOWN_EXPRESSION = `:matches(JSXElement, JSXFragment, ${SHOWN_PROP}) > JSXExpressionContainer`;
const LITERAL_TEXT = [
  `JSXText[value=${WORDS}]`,
  `${SHOWN_PROP} > Literal[value=${WORDS}]`,
  `${SHOWN_EXPRESSION} > Literal[value=type(string)][value=${WORDS}]`,
  `${SHOWN_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=type(string)][value=${WORDS}]`,
  `${SHOWN_EXPRESSION} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
];

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.wireit,coverage,test-results}/', 'apps/editor/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro, Babel and Jest load CommonJS, and Metro bundles an asset only through `require`.
    files: ['**/*.cjs', 'apps/editor/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        project: [
          '{packages,apps}/*/tsconfig*.json',
          '{packages,apps}/*/src/**/tsconfig*.json',
          '{bench,scripts}/**/tsconfig.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{apps/editor,packages/model}/src/**/*.{ts,tsx}', 'packages/engine/src/client/**/*.ts'],
    ignores: [...TESTS, '**/*.web.*'],
    extends: [hermes],
  },
  { files: ['apps/editor/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/editor/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT.map((selector) => ({ selector, message: 'Take visible text from the message catalogue.' })),
      ],
    },
  },
);

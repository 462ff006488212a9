import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { noBareText } from './scripts/noBareText.js';

const SOURCE = ['{app,core,server}/src/**/*.{ts,tsx}', '{demo,scripts}/**/*.ts'];

/** The folders of app/src from the bottom up. Each imports only from those before it. */
const APP_LAYERS = [
  'styles',
  'i18n',
  'helpers',
  'routing',
  'api',
  'stores',
  'context',
  'hooks',
  'components',
  'screens',
  'navigations',
];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const outside = (...folders) => ({
  regex: `^(?!\\./)(.*/)?(${folders.join('|')})(/|$)`,
  message: 'Imports point one way: app → core ← server, and features → platform.',
});
const above = (layer) => ({
  regex: `^(\\.\\./)+(${[...APP_LAYERS.slice(APP_LAYERS.indexOf(layer) + 1), 'App'].join('|')})(/|$)`,
  message: `The app’s imports point one way: ${APP_LAYERS.join(' ← ')}.`,
});
const insideFeaturesOf = (folder) => ({
  regex: `^(\\.\\./)+(screens/)?(${readdirSync(new URL(folder, import.meta.url)).join('|')})/`,
  caseSensitive: true,
  message: 'Use the other feature’s index.',
});

const missingInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatRange'].map((property) => ({
    property,
  })),
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((rule) => ({ ...rule, message: 'Hermes, the engine on phones, lacks this.' }));

const localDateArithmetic = [
  'NewExpression[callee.name="Date"][arguments.length>1]',
  'NewExpression[callee.name="Date"] > :matches(Literal[value=/./], TemplateLiteral).arguments',
  'CallExpression[callee.name="localDate"] > Literal:first-child',
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
  'MemberExpression[property.name=/^toLocale(Date|Time)String$/]',
  'MemberExpression[object.name="Intl"][property.name="DateTimeFormat"]',
].map((selector) => ({
  selector,
  message: 'Hermes’s local dates ignore a zone’s history. Use core/time and i18n/format.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '.cache', '**/.expo', 'app/android', 'app/ios', 'test-results']),
  typescript.configs.recommended,
  { files: ['app/**', 'core/**'], extends: [expo] },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Features add their tables, events and screens by declaration merging.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // The compiler checks these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', 'Temporal', 'Iterator'],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    plugins: { phones: { rules: { 'no-bare-text': noBareText } } },
    rules: { 'phones/no-bare-text': 'error' },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    ignores: ['core/src/time/**', 'app/src/i18n/format.ts'],
    rules: { 'no-restricted-syntax': ['error', ...localDateArithmetic] },
  },
  ...APP_LAYERS.map((layer) => ({
    files: [`app/src/${layer}/**`],
    rules: forbidImports(outside('server'), above(layer), insideFeaturesOf('app/src/screens')),
  })),
  { files: ['core/src/**'], rules: forbidImports(outside('app', 'server', 'node:.*')) },
  { files: ['server/src/platform/**'], rules: forbidImports(outside('app', 'features')) },
  {
    files: ['server/src/features/**'],
    rules: forbidImports(outside('app'), insideFeaturesOf('server/src/features')),
  },
  {
    files: SOURCE,
    plugins: { cycles: imports },
    settings: imports.flatConfigs.typescript.settings,
    rules: { 'cycles/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['app/{__tests__,__mocks__}/**', 'app/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettier,
);

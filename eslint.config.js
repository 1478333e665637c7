const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of mobile/src, highest first. A layer imports only itself and the layers below. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['services'],
  ['repositories', 'ports'],
  ['lib'],
  ['domain'],
];
const FRAMEWORK_FREE_DIRECTORIES = ['services', 'repositories', 'ports', 'lib', 'domain'];

const NON_PRODUCTION_IMPORTS = {
  regex: '(^|/)(dev|test)(/|$)',
  message: 'Production code must not import dev/ or test/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  allowTypeImports: true,
  message: 'This layer must run without React, React Native and Expo.',
};
const DATE_FNS_INDEX_IMPORTS = {
  regex: '^date-fns$',
  message: 'Import date-fns/<function>. Metro bundles all of the index.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Use the @/ alias.' };

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API on every platform.' }));

function buildLayerConfig(directory, layerIndex) {
  const forbiddenDirectories = ['adapters', ...LAYERS.slice(0, layerIndex).flat()];
  const patterns = [
    NON_PRODUCTION_IMPORTS,
    DATE_FNS_INDEX_IMPORTS,
    PARENT_IMPORTS,
    {
      regex: `^@/(${forbiddenDirectories.join('|')})/`,
      message: `${directory}/ must not import a higher layer or an adapter.`,
    },
  ];
  if (FRAMEWORK_FREE_DIRECTORIES.includes(directory)) patterns.push(FRAMEWORK_IMPORTS);
  return {
    files: [`mobile/src/${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '{mobile,dev}/{android,ios}/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // These rules parse every dependency to repeat checks that TypeScript already makes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@fivetill/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{mobile,backend,contract}/**'],
    ignores: ['**/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }] },
  },
  {
    files: ['{mobile,contract}/**'],
    ignores: ['**/test/**'],
    rules: {
      'no-restricted-globals': ['error', 'Temporal'],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
    },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => buildLayerConfig(directory, layerIndex)),
  ),
]);

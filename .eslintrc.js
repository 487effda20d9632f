const { readdirSync } = require('node:fs');

// Imports point down this list only.
const layers = [
  'app',
  'screens',
  'components',
  'drawing',
  'state',
  'services',
  'theme',
  'domain',
];
const areas = readdirSync(`${__dirname}/src/screens`);

const outOf = folder =>
  [1, 2, 3, 4].map(depth => `${'../'.repeat(depth)}${folder}/**`);

const neverInSource = {
  group: [...outOf('dev'), ...outOf('test'), '**/device/**'],
  message: 'Services and stand-ins are handed in by an entry point.',
};

const upward = layer => ({
  group: layers.slice(0, layers.indexOf(layer)).flatMap(outOf),
  message: `Imports point down: ${layers.join(' > ')}.`,
});

const forbidImports = (folder, ...patterns) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [neverInSource, ...patterns].filter(
          ({ group }) => group.length > 0,
        ),
      },
    ],
  },
});

const notInHermes = 'Hermes does not have this.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    // Render props are called, not mounted.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: notInHermes,
          })),
          { name: 'URL', message: 'React Native’s URL does not validate.' },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'throwIfAborted' },
            { property: 'formatToParts' },
            { object: 'Object', property: 'groupBy' },
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'signal', property: 'reason' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'Locale' },
          ].map(rule => ({ ...rule, message: notInHermes })),
        ],
      },
    },
    ...layers.map(layer => forbidImports(layer, upward(layer))),
    ...areas.map(area =>
      forbidImports(`screens/${area}`, upward('screens'), {
        group: [...areas.filter(other => other !== area), 'screens'].flatMap(
          outOf,
        ),
        message: 'Move what two areas share to components/.',
      }),
    ),
    forbidImports('domain', upward('domain'), {
      group: ['react', 'react-*', '@react*/*', '@reduxjs/*'],
      message: 'The rules know nothing of React or Redux.',
    }),
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: { browser: true, node: true, es2022: true },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
  ],
};

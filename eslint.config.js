const reactNative = require('@react-native/eslint-config/flat');

/** Imports point one way: entry points, then src/ or server/, then core/. */
const mayNotImport = (files, folders) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${folders.join('|')})/`,
            message: 'Imports point from entry points towards core/.',
          },
        ],
      },
    ],
  },
});

const unshipped = ['dev', 'test', 'bench'];

module.exports = [
  {ignores: ['dist', 'build', 'android', 'ios', 'test-results', 'coverage']},
  ...reactNative,
  {
    rules: {
      'no-void': ['error', {allowAsStatement: true}],
      'no-bitwise': 'off',
    },
  },
  mayNotImport(['core/**'], ['src', 'server', 'web', ...unshipped]),
  mayNotImport(['src/**', 'index.js'], ['server', 'web', ...unshipped]),
  mayNotImport(['server/**'], ['src', 'web', ...unshipped]),
  mayNotImport(['web/**'], ['server', ...unshipped]),
  {
    files: ['src/**', 'core/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['URL', 'TextDecoder', 'crypto'].map(name => ({
          name,
          message: 'React Native lacks this, or only imitates it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/VirtualList.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {forbid: [{element: 'FlashList', message: 'use VirtualList.'}]},
      ],
    },
  },
  {
    files: ['src/tasks/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/^(setTimeout|setInterval|setImmediate|requestAnimationFrame|fetch)$/]',
          message: 'JS timers stop in a pocket. Use the native tick.',
        },
      ],
    },
  },
];

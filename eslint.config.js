const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each row may import only from itself and the rows below it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/actions'],
  ['src/library'],
  ['src/audio', 'src/midi', 'src/sync', 'src/storage', 'src/formats', 'src/settings', 'src/theme'],
  ['src/project'],
  ['src/devices'],
  ['src/music'],
];

const zones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const TESTS = ['**/*.test.*', 'e2e/**', 'testing/**'];

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', 'public/', 'ios/', 'android/', '.expo/', '**/generated/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...zones,
            {
              target: 'src/components/controls',
              from: ['src/actions', 'src/library', 'src/audio', 'src/project'],
              message: 'Controls know no store.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/**', 'src/hooks/**', ...TESTS],
    rules: {
      'no-restricted-imports': ['error', { name: 'react', message: 'Only components and hooks import React.' }],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // fast-check is meant to be used through its default export.
  { files: TESTS, rules: { 'import/no-named-as-default-member': 'off' } },
]);

const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
];

const FIREBASE = ['firebase/*'];
const OUTSIDE_APP = ['**/dev/**', '**/functions/src/**'];
const DEVICE = ['**/device/**', ...NATIVE_LIBRARIES];
const SCREENS = ['**/screens/**'];
const USER_INTERFACE = [
  ...SCREENS,
  '**/components/**',
  '**/hooks/**',
  '**/navigation/**',
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'prefer-const': 'error',
  },
  overrides: [
    // Imports point one way: screens → components, hooks → session, store, sync → api → domain.
    restrictImports(['index.js', 'functions/**'], ['**/dev/**']),
    restrictImports(['src/**'], [...OUTSIDE_APP, ...DEVICE, ...FIREBASE]),
    restrictImports(
      ['src/components/**', 'src/hooks/**'],
      [...OUTSIDE_APP, ...DEVICE, ...FIREBASE, ...SCREENS],
    ),
    restrictImports(
      ['src/{notifications,session,store,sync,utils}/**'],
      [...OUTSIDE_APP, ...DEVICE, ...FIREBASE, ...USER_INTERFACE],
    ),
    restrictImports(
      ['src/api/**'],
      [
        ...OUTSIDE_APP,
        ...DEVICE,
        ...USER_INTERFACE,
        '**/session/**',
        '**/store/**',
        '**/sync/**',
      ],
    ),
    restrictImports(
      ['src/device/**'],
      [...OUTSIDE_APP, ...FIREBASE, ...SCREENS],
    ),
    restrictImports(
      ['functions/domain/**'],
      ['../*', 'node:*', 'firebase*', 'react*'],
    ),
    {
      files: ['functions/domain/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take `now` as a parameter.',
          },
        ],
      },
    },
    {
      files: [
        '__tests__/**',
        'benchmarks/**',
        'dev/**',
        'functions/**',
        'scripts/**',
      ],
      env: { node: true },
    },
    {
      files: ['dev/preview/**', 'dev/browser/**', 'dev/screenshots/**'],
      env: { browser: true },
    },
  ],
};

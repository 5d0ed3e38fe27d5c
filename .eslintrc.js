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

// Node and Chromium have these, so no test would notice that React Native 0.86 and its Hermes do not.
const MISSING_GLOBALS = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: 'abort|any|timeout',
  Array: 'fromAsync',
  Intl: 'DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf',
  Map: 'groupBy',
  Object: 'groupBy',
};
const MISSING_MEMBER_SELECTORS = [
  ...Object.entries(MISSING_STATIC_MEMBERS).map(
    ([objectName, propertyNames]) =>
      `[object.name=${objectName}][property.name=/^(${propertyNames})$/]`,
  ),
  '[property.name=/^(randomUUID|throwIfAborted|toSorted)$/]',
  ':matches([object.name=signal], [object.property.name=signal])[property.name=reason]',
  // Iterator helpers, such as map.values().filter().
  '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!=next]',
];
const MISSING_API_MESSAGE = 'This API does not exist on Hermes.';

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
    restrictImports(['index.js', 'functions/**', 'scripts/**'], ['**/dev/**']),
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
      files: ['index.js', 'src/**', 'functions/domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({
            name,
            message: MISSING_API_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          ...MISSING_MEMBER_SELECTORS.map(selector => ({
            selector: `MemberExpression${selector}`,
            message: MISSING_API_MESSAGE,
          })),
        ],
      },
    },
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

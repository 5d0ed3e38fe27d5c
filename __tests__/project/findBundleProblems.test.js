import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { findBundleProblems } from '../../scripts/findBundleProblems';

const APP_SOURCE_PATHS = [
  'index.js',
  'src/App.js',
  'functions/domain/src/dates.js',
  'node_modules/@firebase/app/dist/esm/index.esm.js',
  'node_modules/moment/moment.js',
  'node_modules/moment/locale/de.js',
];

test('a bundle of app code and packages has no problem', () => {
  expect(
    findBundleProblems({ code: '', sourcePaths: APP_SOURCE_PATHS }),
  ).toEqual([]);
});

test.each([
  [
    'dev/fakes/createFakeLinks.js',
    'dev/fakes/createFakeLinks.js is not app code',
  ],
  [
    'functions/src/auth/accounts.js',
    'functions/src/auth/accounts.js is not app code',
  ],
  [
    'node_modules/@firebase/app/dist/index.cjs.js',
    'it contains 2 copies of @firebase/app',
  ],
  ['node_modules/moment/dist/moment.js', 'it contains 2 copies of moment'],
])('a bundle with %s is refused', (sourcePath, expectedProblem) => {
  const sourcePaths = [...APP_SOURCE_PATHS, sourcePath];

  expect(findBundleProblems({ code: '', sourcePaths })).toEqual([
    expectedProblem,
  ]);
});

test.each(Object.values(TEST_LOGINS))(
  'a bundle that names %s is refused',
  email => {
    const code = `var email = '${email}';`;

    expect(findBundleProblems({ code, sourcePaths: APP_SOURCE_PATHS })).toEqual(
      ['it contains a test login'],
    );
  },
);

// The variables that react-native-dotenv inlines into src/config/firebaseConfig.js.
const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');
const { pick, pickBy } = require('lodash');

const REQUIRED_VARIABLES = ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY'];
const EMULATOR_VARIABLES = [
  'EMULATOR_HOST',
  'EMULATOR_AUTH_PORT',
  'EMULATOR_FIRESTORE_PORT',
  'EMULATOR_FUNCTIONS_PORT',
];

/** Returns the non-empty variables for a Babel `mode`, with react-native-dotenv's precedence. */
function readAppEnvironment(mode) {
  const fileVariables = [
    '.env',
    `.env.${mode}`,
    '.env.local',
    `.env.${mode}.local`,
  ]
    .filter(path => existsSync(path))
    .map(path => pickBy(parseEnv(readFileSync(path, 'utf8'))));
  return pick(Object.assign({}, ...fileVariables, pickBy(process.env)), [
    ...REQUIRED_VARIABLES,
    ...EMULATOR_VARIABLES,
  ]);
}

/** Throws unless `environment` names a real Firebase project and no emulator. */
function requireReleaseEnvironment(environment) {
  const problems = [
    ...REQUIRED_VARIABLES.filter(name => !environment[name]).map(
      name => `${name} is not set`,
    ),
    ...EMULATOR_VARIABLES.filter(name => environment[name]).map(
      name => `${name} must not be set`,
    ),
  ];
  if (environment.FIREBASE_PROJECT_ID?.startsWith('demo-')) {
    problems.push(
      `FIREBASE_PROJECT_ID "${environment.FIREBASE_PROJECT_ID}" is an emulator project`,
    );
  }
  if (problems.length > 0) {
    throw new Error(
      `Invalid release configuration: ${problems.join('; ')}. See .env.example.`,
    );
  }
}

module.exports = { readAppEnvironment, requireReleaseEnvironment };

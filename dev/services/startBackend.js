import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { requireCommand, requireFreePorts } from './prerequisites.js';
import {
  FUNCTION_SECRETS,
  HOST,
  PORT_OFFSET,
  PORTS,
  PROJECT_ID,
  SERVER_ENVIRONMENT,
} from './settings.js';
import { startMailServer } from './startMailServer.js';
import { startProcess } from './startProcess.js';

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

// The Firebase CLI reads ports only from a configuration file in the project root.
const CONFIG_PATH = `firebase.emulators-${PORT_OFFSET}.json`;

function writeEmulatorConfig() {
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map(name => [name, { host: HOST, port: PORTS[name] }]),
  );
  emulators.firestore.websocketPort = PORTS.firestoreWebsocket;
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  config.emulators = {
    ...emulators,
    ui: { enabled: false },
    singleProjectMode: false,
  };
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
}

function writeFunctionSecrets() {
  const lines = Object.entries(FUNCTION_SECRETS).map(
    ([name, value]) => `${name}=${value}\n`,
  );
  writeFileSync('functions/.secret.local', lines.join(''));
}

/** Starts the SMTP server and the Firebase emulators. Returns the result of startProcess. */
export async function startBackend(onStop, { onMessage } = {}) {
  requireCommand('java', 'Install Java 17 or later.');
  requireCommand(
    'firebase',
    'Install the Firebase CLI: npm install --global firebase-tools@14',
  );
  await requireFreePorts([
    ...EMULATOR_NAMES,
    'firestoreWebsocket',
    'smtp',
    'inbox',
  ]);

  Object.assign(process.env, SERVER_ENVIRONMENT);
  writeFunctionSecrets();
  writeEmulatorConfig();
  onStop(() => rmSync(CONFIG_PATH));

  console.log('Starting the Firebase emulators...');
  await startMailServer(onMessage);
  return startProcess(
    {
      name: 'emulators',
      command: 'firebase',
      args: [
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${PROJECT_ID}`,
        `--config=${CONFIG_PATH}`,
      ],
      // The default of 10 seconds is too short on a busy machine.
      environment: { FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      readyPattern: /All emulators ready/,
    },
    onStop,
  );
}

import { FIREBASE_CONFIG, HOST, PORTS } from './settings.js';
import { startProcess } from './startProcess.js';

const { options, emulator } = FIREBASE_CONFIG;

// Points debug builds at the emulators, also when a .env file names a real project.
const APP_ENVIRONMENT = {
  FIREBASE_PROJECT_ID: options.projectId,
  FIREBASE_API_KEY: options.apiKey,
  EMULATOR_HOST: emulator.host,
  EMULATOR_AUTH_PORT: emulator.authPort,
  EMULATOR_FIRESTORE_PORT: emulator.firestorePort,
  EMULATOR_FUNCTIONS_PORT: emulator.functionsPort,
};

export function startMetro(onStop) {
  return startProcess(
    {
      name: 'metro',
      command: 'node_modules/.bin/react-native',
      args: ['start', `--host=${HOST}`, `--port=${PORTS.metro}`],
      environment: APP_ENVIRONMENT,
      // Metro does not print this line with --no-interactive.
      readyPattern: /Dev server ready/,
    },
    onStop,
  );
}

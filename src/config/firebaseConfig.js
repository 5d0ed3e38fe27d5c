// Babel inlines these from .env and from the bundler's environment, which takes precedence.
import {
  EMULATOR_AUTH_PORT,
  EMULATOR_FIRESTORE_PORT,
  EMULATOR_FUNCTIONS_PORT,
  EMULATOR_HOST,
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
} from '@env';

export const firebaseConfig = {
  options: { projectId: FIREBASE_PROJECT_ID, apiKey: FIREBASE_API_KEY },
  emulator: EMULATOR_HOST
    ? {
        host: EMULATOR_HOST,
        authPort: Number(EMULATOR_AUTH_PORT),
        firestorePort: Number(EMULATOR_FIRESTORE_PORT),
        functionsPort: Number(EMULATOR_FUNCTIONS_PORT),
      }
    : null,
};

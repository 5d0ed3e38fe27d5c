import { FUNCTIONS_REGION } from '@nextword/domain/constants';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { createAuthApi } from './createAuthApi';
import { createListenerApi } from './createListenerApi';
import { createReadApi } from './createReadApi';
import { createWriteApi } from './createWriteApi';
import { sendRequest } from './errors';

// Long enough for the cold start of a Cloud Function.
const CALL_TIMEOUT_MS = 45000;

/**
 * Creates the app's only interface to Firebase. Documents are plain objects with an `id` and with
 * timestamps in milliseconds, and every failure is an AppError.
 */
export function createApi({ options, emulator, authPersistence, appName }) {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const liteFirestore = liteSdk.getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  if (emulator) {
    connectAuthEmulator(auth, `http://${emulator.host}:${emulator.authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulator.host, emulator.firestorePort);
    liteSdk.connectFirestoreEmulator(
      liteFirestore,
      emulator.host,
      emulator.firestorePort,
    );
    connectFunctionsEmulator(functions, emulator.host, emulator.functionsPort);
  }

  return {
    ...createAuthApi(auth),
    ...createReadApi(liteFirestore, auth),
    ...createListenerApi(firestore),
    ...createWriteApi(firestore),

    async callFunction(
      functionName,
      input = {},
      { timeoutMs = CALL_TIMEOUT_MS } = {},
    ) {
      const callable = httpsCallable(functions, functionName, {
        timeout: timeoutMs,
      });
      const response = await sendRequest(async () => {
        // The SDK ignores a failed token refresh and would call as a signed-out client.
        await auth.currentUser?.getIdToken();
        return callable(input);
      }, timeoutMs);
      return response.data;
    },

    /** Ends Firestore's own reconnection backoff, which can last a minute. */
    resetNetwork: () =>
      sendRequest(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),

    dispose: () => deleteApp(app),
  };
}

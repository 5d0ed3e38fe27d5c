// Every write is a transaction: setDoc and updateDoc stay pending offline and commit later.
import {
  deserializeSnapshot,
  serializeFields,
} from '@nextword/domain/timestampFields';
import {
  collection,
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';
import random from 'lodash/random';
import { sendRequest } from './errors';

const MAX_ATTEMPTS = 5;
const BASE_RETRY_DELAY_MS = 100;

/**
 * Retries a transaction that lost to a concurrent write. The SDK's own retries are disabled: if the
 * token refresh fails, they throw an internal assertion and the transaction never settles.
 */
async function sendTransaction(firestore, callback, attempt = 1) {
  try {
    return await sendRequest(() =>
      runTransaction(firestore, callback, { maxAttempts: 1 }),
    );
  } catch (error) {
    if (error.code !== 'server_busy' || attempt === MAX_ATTEMPTS) {
      throw error;
    }
    const delayMs = random(BASE_RETRY_DELAY_MS * 2 ** attempt);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return sendTransaction(firestore, callback, attempt + 1);
  }
}

function serializeSyncedFields(fields) {
  return {
    ...serializeFields(fields, Timestamp),
    updatedAt: serverTimestamp(),
  };
}

export function createWriteApi(firestore) {
  function wrapTransaction(transaction) {
    return {
      get: async (collectionName, id) =>
        deserializeSnapshot(
          await transaction.get(doc(firestore, collectionName, id)),
        ),
      create: (collectionName, id, fields) =>
        transaction.set(
          doc(firestore, collectionName, id),
          serializeSyncedFields(fields),
        ),
      update: (collectionName, id, fields) =>
        transaction.update(
          doc(firestore, collectionName, id),
          serializeSyncedFields(fields),
        ),
    };
  }

  return {
    generateId: () => doc(collection(firestore, 'ids')).id,

    /** Runs `callback({ get, create, update })`. Its writes set `updatedAt` to the server's time. */
    runTransaction: callback =>
      sendTransaction(firestore, transaction =>
        callback(wrapTransaction(transaction)),
      ),

    /** Updates the practice or the member's own document. These writes are not queued. */
    updateDocument: (collectionName, id, fields) =>
      sendTransaction(firestore, async transaction => {
        transaction.update(doc(firestore, collectionName, id), fields);
      }),
  };
}

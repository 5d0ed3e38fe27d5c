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
import { sendRequest } from './errors';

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
      sendRequest(() =>
        runTransaction(firestore, transaction =>
          callback(wrapTransaction(transaction)),
        ),
      ),

    /** Updates the practice or the member's own document. These writes are not queued. */
    updateDocument: (collectionName, id, fields) =>
      sendRequest(() =>
        runTransaction(firestore, async transaction => {
          transaction.update(doc(firestore, collectionName, id), fields);
        }),
      ),
  };
}

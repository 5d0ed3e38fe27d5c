import { randomUUID } from 'node:crypto';
import {
  deserializeSnapshot,
  serializeFields,
} from '@nextword/domain/timestampFields';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

/** Returns the document as a plain object, or null. `transaction` is optional. */
export async function readDocument(reference, transaction) {
  return deserializeSnapshot(
    await (transaction ? transaction.get(reference) : reference.get()),
  );
}

/** Returns the query's documents as plain objects. `transaction` is optional. */
export async function readDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(deserializeSnapshot);
}

export function queryPractice(db, collectionName, practiceId) {
  return db.collection(collectionName).where('practiceId', '==', practiceId);
}

/** Converts a plain object to Firestore data. The id is part of the path and is not stored. */
export function serializeDocument({ id, ...fields }) {
  return serializeFields(fields, Timestamp);
}

/** Returns the fields that every server write to a synced document must set. */
export function buildSyncFields(memberId, mutationId = randomUUID()) {
  return {
    updatedAt: FieldValue.serverTimestamp(),
    updatedBy: memberId,
    lastMutationId: mutationId,
  };
}

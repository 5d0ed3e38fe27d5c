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

/** Returns the references of the documents that match any of `queries`. */
export async function readReferences(queries, transaction) {
  const snapshots = await Promise.all(
    queries.map(query => transaction.get(query.select())),
  );
  return snapshots.flatMap(({ docs }) => docs.map(document => document.ref));
}

/** Returns the practice, or null. `transaction` is optional. */
export function readPractice(db, practiceId, transaction) {
  return readDocument(db.doc(`practices/${practiceId}`), transaction);
}

export function queryPractice(db, collectionName, practiceId) {
  return db.collection(collectionName).where('practiceId', '==', practiceId);
}

export function queryPatientRecords(db, collectionName, patient) {
  return queryPractice(db, collectionName, patient.practiceId).where(
    'patientId',
    '==',
    patient.id,
  );
}

export function queryMemberRecords(db, collectionName, member) {
  return queryPractice(db, collectionName, member.practiceId).where(
    'memberId',
    '==',
    member.id,
  );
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

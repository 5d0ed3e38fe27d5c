import { GrpcStatus } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { serializeDocument } from '../../functions/src/common/documents.js';
import { db } from '../services/adminSdk.js';

const BATCH_SIZE = 500;
const MAX_ATTEMPTS = 3;

// The emulator fails a commit with these when another client's listen stream ends at that moment.
const RETRYABLE_STATUSES = [GrpcStatus.CANCELLED, GrpcStatus.UNKNOWN];

async function commitWrites(writes, attempt = 1) {
  const batch = db.batch();
  writes.forEach(({ path, document }) =>
    batch.set(db.doc(path), serializeDocument(document)),
  );
  try {
    await batch.commit();
  } catch (error) {
    if (attempt === MAX_ATTEMPTS || !RETRYABLE_STATUSES.includes(error.code)) {
      throw error;
    }
    await commitWrites(writes, attempt + 1);
  }
}

/** Writes `{ collectionName: [document, ...] }` to the emulator, bypassing the rules. */
export async function writeDocuments(documentsByCollection) {
  const writes = Object.entries(documentsByCollection).flatMap(
    ([collectionName, documents]) =>
      documents.map(document => ({
        path: `${collectionName}/${document.id}`,
        document,
      })),
  );
  for (const batchWrites of chunk(writes, BATCH_SIZE)) {
    await commitWrites(batchWrites);
  }
}

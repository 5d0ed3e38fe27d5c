import chunk from 'lodash/chunk.js';
import { serializeDocument } from '../../functions/src/common/documents.js';
import { db } from '../services/adminSdk.js';

const BATCH_SIZE = 500;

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
    const batch = db.batch();
    batchWrites.forEach(({ path, document }) =>
      batch.set(db.doc(path), serializeDocument(document)),
    );
    await batch.commit();
  }
}

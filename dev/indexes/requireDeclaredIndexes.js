import { readFileSync } from 'node:fs';
import { SetupError } from '../services/prerequisites.js';
import { PROJECT_ID } from '../services/settings.js';
import { fetchUsedIndexes } from './fetchUsedIndexes.js';
import { findMissingIndexes } from './findMissingIndexes.js';

// The test helper runNotificationJob adds a practiceId filter to each query of the job.
const TEST_ONLY_INDEXES = [
  ['contacts', 'practiceId', 'updatedAt'],
  ['patients', 'practiceId', 'priority', 'importId', 'updatedAt'],
  ['prescriptions', 'practiceId', 'updatedAt'],
  ['pushEvents', 'practiceId', 'checkAt'],
].map(([collectionGroup, ...fieldPaths]) => ({
  collectionGroup,
  queryScope: 'COLLECTION',
  fields: fieldPaths.map(fieldPath => ({ fieldPath, order: 'ASCENDING' })),
}));

/** Throws if the emulator has run a query that production would reject for a missing index. */
export async function requireDeclaredIndexes() {
  const { indexes } = JSON.parse(
    readFileSync('firestore.indexes.json', 'utf8'),
  );
  const missingIndexes = findMissingIndexes(
    await fetchUsedIndexes(PROJECT_ID),
    [...indexes, ...TEST_ONLY_INDEXES],
  );
  if (missingIndexes.length > 0) {
    throw new SetupError(
      [
        'Queries used indexes that firestore.indexes.json does not declare:',
        ...missingIndexes.map(index => JSON.stringify(index)),
        'If a query has only == and in filters, add its fields to EQUALITY_FIELDS in dev/indexes/findMissingIndexes.js instead.',
      ].join('\n'),
    );
  }
}

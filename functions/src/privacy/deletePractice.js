import { MINUTE_MS } from '@nextword/domain/dates';
import { createPracticeDeletionSchema } from '@nextword/domain/deletion';
import { Timestamp } from 'firebase-admin/firestore';
import { requireAdmin } from '../common/access.js';
import {
  queryPractice,
  readPractice,
  readReferences,
  serializeDocument,
} from '../common/documents.js';
import { logError, parseInput } from '../common/errors.js';
import { writeAccountDeletion } from './accountDeletion.js';
import { deleteQueryResults } from './documentDeletion.js';

// Longer than any function's timeout, so the final pass also finds what a running import wrote.
const FINAL_PASS_DELAY_MS = 15 * MINUTE_MS;

/** Deletes every member, which ends all access, and records the deletion. Returns the practiceId. */
function beginPracticeDeletion(context, input) {
  const { db, now } = context;
  return db.runTransaction(async transaction => {
    const { practiceId } = await requireAdmin(context, transaction);
    const practice = await readPractice(db, practiceId, transaction);
    parseInput(createPracticeDeletionSchema(practice.name), input);
    const memberReferences = await readReferences(
      [queryPractice(db, 'members', practiceId)],
      transaction,
    );
    // The account of a former member who joined another practice has another memberId, and stays.
    const accountReferences = await readReferences(
      memberReferences.map(({ id }) =>
        db.collection('accounts').where('memberId', '==', id),
      ),
      transaction,
    );

    memberReferences.forEach(reference => transaction.delete(reference));
    accountReferences.forEach(({ id }) =>
      writeAccountDeletion(context, transaction, id),
    );
    transaction.set(
      db.doc(`practiceDeletions/${practiceId}`),
      serializeDocument({ dueAt: now + FINAL_PASS_DELAY_MS }),
    );
    return practiceId;
  });
}

/** It lists the collections, so that one added later is not missed. */
async function deletePracticeDocuments(db, practiceId) {
  for (const collection of await db.listCollections()) {
    await deleteQueryResults(queryPractice(db, collection.id, practiceId));
  }
  await db.doc(`practices/${practiceId}`).delete();
}

export async function handleDeletePractice(context, input) {
  const practiceId = await beginPracticeDeletion(context, input);
  try {
    await deletePracticeDocuments(context.db, practiceId);
  } catch (error) {
    // The caller has no access left with which to retry. finishPracticeDeletions resumes.
    logError(`Deletion of practiceId ${practiceId} was interrupted`, error);
  }
}

/** Runs the final pass of each practice deletion, which also resumes an interrupted one. */
export async function finishPracticeDeletions({ db, now }) {
  const { docs: deletions } = await db
    .collection('practiceDeletions')
    .where('dueAt', '<=', Timestamp.fromMillis(now))
    .get();
  for (const deletion of deletions) {
    await deletePracticeDocuments(db, deletion.id);
    await deletion.ref.delete();
  }
}

import { Timestamp } from 'firebase-admin/firestore';
import { logError } from '../common/errors.js';
import { deleteDueAuthUsers } from './accountDeletion.js';
import { finishPracticeDeletions } from './deletePractice.js';
import { deleteQueryResults } from './documentDeletion.js';

const EXPIRING_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'importLocks',
  'pushMessages',
];

async function deleteExpiredDocuments({ db, now }) {
  for (const collectionName of EXPIRING_COLLECTIONS) {
    await deleteQueryResults(
      db
        .collection(collectionName)
        .where('expiresAt', '<=', Timestamp.fromMillis(now)),
    );
  }
}

const CLEANUP_STEPS = [
  finishPracticeDeletions,
  deleteExpiredDocuments,
  deleteDueAuthUsers,
];

/** The hourly job. A failed step does not block the others, and the next run repeats it. */
export async function runDataCleanup(context) {
  const failedStepNames = [];
  for (const runStep of CLEANUP_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      logError(`Cleanup step ${runStep.name} failed`, error);
      failedStepNames.push(runStep.name);
    }
  }
  if (failedStepNames.length > 0) {
    throw new Error(`Cleanup steps failed: ${failedStepNames.join(', ')}`);
  }
}

import { Timestamp } from 'firebase-admin/firestore';
import { deleteDueAuthUsers } from './accountDeletion.js';
import { finishPracticeDeletions } from './deletePractice.js';
import { deleteQueryResults, PUSH_COLLECTIONS } from './documentDeletion.js';

const EXPIRING_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'importLocks',
  ...PUSH_COLLECTIONS,
];

export async function deleteExpiredDocuments({ db, now }) {
  for (const collectionName of EXPIRING_COLLECTIONS) {
    await deleteQueryResults(
      db
        .collection(collectionName)
        .where('expiresAt', '<=', Timestamp.fromMillis(now)),
    );
  }
}

/** The hourly job. Every step can be repeated, so the next run completes a failed one. */
export async function runDataCleanup(context) {
  await finishPracticeDeletions(context);
  await deleteExpiredDocuments(context);
  await deleteDueAuthUsers(context);
}

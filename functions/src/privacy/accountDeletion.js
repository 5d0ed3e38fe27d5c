import { DAY_MS } from '@nextword/domain/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { serializeDocument } from '../common/documents.js';

// A phone that was offline needs a valid token to read that its member document is gone. Without
// one, it assumes an expired session and keeps its unsent edits.
const AUTH_USER_RETENTION_MS = 30 * DAY_MS;

/** Deletes the account, and schedules the deletion of its Firebase Authentication user. */
export function writeAccountDeletion({ db, now }, transaction, uid) {
  transaction.delete(db.doc(`accounts/${uid}`));
  transaction.set(
    db.doc(`authUserDeletions/${uid}`),
    serializeDocument({ dueAt: now + AUTH_USER_RETENTION_MS }),
  );
}

export async function deleteDueAuthUsers({ db, auth, now }) {
  const { docs: deletions } = await db
    .collection('authUserDeletions')
    .where('dueAt', '<=', Timestamp.fromMillis(now))
    .get();
  for (const deletion of deletions) {
    // Unlike deleteUser, deleteUsers accepts a uid that an interrupted run already deleted.
    const { errors } = await auth.deleteUsers([deletion.id]);
    if (errors.length > 0) {
      throw errors[0].error;
    }
    await deletion.ref.delete();
  }
}

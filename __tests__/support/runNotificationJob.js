import { db } from '../../dev/services/adminSdk';
import { queryPractice } from '../../functions/src/common/documents';
import { createPushGateway } from '../../functions/src/notifications/createPushGateway';
import { CURSOR_PATH } from '../../functions/src/notifications/enqueueChanges';
import { sendDueNotifications } from '../../functions/src/notifications/sendDueNotifications';

/** Returns a view of the shared emulator that holds one practice and has its own job cursor. */
function createScopedDatabase(practiceId) {
  return {
    collection: collectionName => queryPractice(db, collectionName, practiceId),
    doc: path => db.doc(path === CURSOR_PATH ? `${path}_${practiceId}` : path),
    runTransaction: callback => db.runTransaction(callback),
  };
}

/** Runs the scheduled job for `practice` alone, by default with the production gateway. */
export function runNotificationJob(
  practice,
  { now = Date.now(), pushGateway = createPushGateway({ db, now }) } = {},
) {
  return sendDueNotifications({
    db: createScopedDatabase(practice.id),
    pushGateway,
    now,
  });
}

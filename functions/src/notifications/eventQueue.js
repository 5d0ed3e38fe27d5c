// A `pushEvents` entry says when to check a contact, prescription or patient for an event.
import { Timestamp } from 'firebase-admin/firestore';
import {
  readDocument,
  readDocuments,
  serializeDocument,
} from '../common/documents.js';

const PAGE_SIZE = 25;

/** Queues a check of each of `sources` for the next run, replacing a later one. */
export function enqueueSources({ db, now }, kind, sources) {
  return Promise.all(
    sources.map(source =>
      db.doc(`pushEvents/${kind}_${source.id}`).set(
        serializeDocument({
          kind,
          entityId: source.id,
          practiceId: source.practiceId,
          patientId: source.patientId ?? source.id,
          checkAt: now,
        }),
      ),
    ),
  );
}

export function readDueEntries({ db, now }) {
  return readDocuments(
    db
      .collection('pushEvents')
      .where('checkAt', '<=', Timestamp.fromMillis(now))
      .limit(PAGE_SIZE),
  );
}

/** Moves `entry` to `checkAt`, or removes it for null, unless it was queued again meanwhile. */
export function rescheduleEntry(db, entry, checkAt) {
  const reference = db.doc(`pushEvents/${entry.id}`);
  return db.runTransaction(async transaction => {
    const liveEntry = await readDocument(reference, transaction);
    if (liveEntry?.checkAt !== entry.checkAt) {
      return;
    }
    if (checkAt === null) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, serializeDocument({ checkAt }));
    }
  });
}

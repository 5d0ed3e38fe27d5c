import { getCalendarDate, MINUTE_MS } from '@nextword/domain/dates';
import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import { Timestamp } from 'firebase-admin/firestore';
import { queryPractice, readDocuments } from '../common/documents.js';
import { enqueueSources } from './eventQueue.js';

export const CURSOR_PATH = 'jobCursors/notifications';

// A commit can become visible after one with a later `updatedAt`.
const CURSOR_OVERLAP_MS = MINUTE_MS;

function queryChanges(db, collectionName, since) {
  return db
    .collection(collectionName)
    .where('updatedAt', '>', Timestamp.fromMillis(since));
}

async function readChangedReminders(db, since) {
  const contacts = await readDocuments(queryChanges(db, 'contacts', since));
  return contacts.filter(contact => contact.reminderAt !== null);
}

async function readNewUrgentPatients(db, since) {
  const { docs } = await queryChanges(db, 'patients', since)
    .where('priority', '==', 'urgent')
    .where('importId', '==', null)
    .get();
  // `addedAt` can be backdated, so only `createTime` tells a new patient from an edited one.
  return docs
    .filter(snapshot => snapshot.createTime.toMillis() > since)
    .map(deserializeSnapshot);
}

/** Queues the documents that were written since the last run. */
export async function enqueueChanges(context) {
  const { db } = context;
  const cursor = await db.doc(CURSOR_PATH).get();
  const since = cursor.exists
    ? cursor.get('readAt').toMillis() - CURSOR_OVERLAP_MS
    : 0;

  const [contacts, prescriptions, patients] = await Promise.all([
    readChangedReminders(db, since),
    readDocuments(queryChanges(db, 'prescriptions', since)),
    readNewUrgentPatients(db, since),
  ]);
  await Promise.all([
    enqueueSources(context, 'reminderDue', contacts),
    enqueueSources(context, 'prescriptionExpiring', prescriptions),
    enqueueSources(context, 'urgentPatientAdded', patients),
  ]);
  await cursor.ref.set({ readAt: cursor.readTime });
}

/** A new warning window or time zone moves the due time of every open prescription. */
export async function handlePracticeUpdate(context, { before, after }) {
  if (
    before.expiryWarnDays === after.expiryWarnDays &&
    before.timeZone === after.timeZone
  ) {
    return;
  }
  const today = getCalendarDate(context.now, after.timeZone);
  const prescriptions = await readDocuments(
    queryPractice(context.db, 'prescriptions', after.id)
      .where('closedReason', '==', null)
      .where('validUntil', '>=', today),
  );
  await enqueueSources(context, 'prescriptionExpiring', prescriptions);
}

import { addDays, getCalendarDate, MINUTE_MS } from '@nextword/domain/dates';
import {
  buildEvent,
  getExpiryNotificationAt,
  isRecipient,
  SOURCE_COLLECTIONS,
} from '@nextword/domain/notificationEvents';
import { isArchived } from '@nextword/domain/patientStates';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import {
  queryPractice,
  readDocument,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import { logError } from '../common/errors.js';
import { deliverEvent } from './deliverEvent.js';
import { enqueueChanges } from './enqueueChanges.js';
import { readDueEntries, rescheduleEntry } from './eventQueue.js';

/** Returns readers that fetch each practice's data at most once. */
function createPracticeReaders({ db, now }) {
  return {
    readCalendar: memoize(async practiceId => {
      const { timeZone, expiryWarnDays } = await readPractice(db, practiceId);
      return {
        today: getCalendarDate(now, timeZone),
        timeZone,
        expiryWarnDays,
      };
    }),
    readMembers: memoize(practiceId =>
      readDocuments(queryPractice(db, 'members', practiceId)),
    ),
  };
}

/** Returns the time of the earliest retry, or null. */
async function deliverToRecipients(context, event, patient) {
  const members = await context.readMembers(patient.practiceId);
  const retryTimes = await Promise.all(
    members
      .filter(member => member.pushToken && isRecipient(member, event, patient))
      .map(member => deliverEvent(context, event, member)),
  );
  return min(retryTimes) ?? null;
}

/** Sends the entry's event if it is due. Returns when to check the entry again, or null. */
async function checkEntry(context, { kind, entityId, patientId, practiceId }) {
  const { db, now } = context;
  const [source, patient] = await Promise.all([
    readDocument(db.doc(`${SOURCE_COLLECTIONS[kind]}/${entityId}`)),
    readDocument(db.doc(`patients/${patientId}`)),
  ]);
  if (!patient) {
    return null;
  }
  const calendar = await context.readCalendar(practiceId);
  const event = buildEvent(kind, source, calendar);
  if (!event) {
    return null;
  }
  if (event.dueAt > now) {
    return event.dueAt;
  }
  if (kind === 'prescriptionExpiring' && isArchived(patient)) {
    // Restoring a patient does not write the prescription, so it is checked daily until it expires.
    return getExpiryNotificationAt(
      addDays(calendar.today, 1),
      calendar.timeZone,
    );
  }
  return deliverToRecipients(context, event, patient);
}

async function processEntry(context, entry) {
  const checkAt = await checkEntry(context, entry).catch(error => {
    logError(`Checking pushEvents/${entry.id} failed`, error);
    return context.now + MINUTE_MS;
  });
  await rescheduleEntry(context.db, entry, checkAt);
}

/** The scheduled job. `context` has `db`, `pushGateway` and `now`. */
export async function sendDueNotifications(context) {
  await enqueueChanges(context);

  const runContext = { ...context, ...createPracticeReaders(context) };
  let entries = await readDueEntries(context);
  while (entries.length > 0) {
    await Promise.all(entries.map(entry => processEntry(runContext, entry)));
    entries = await readDueEntries(context);
  }
}

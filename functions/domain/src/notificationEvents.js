// The server and the phone derive events with the same rules, so both arrive at the same ids.
import memoize from 'lodash/memoize.js';
import { hasLocationAccess, isAdmin } from './access.js';
import { addDays, DAY_MS } from './dates.js';
import { buildNotificationText } from './notificationTexts.js';
import { isArchived } from './patientStates.js';
import { isPrescriptionUsable } from './prescriptions.js';
import { buildReminderAt, hasOpenReminder } from './reminders.js';

const EXPIRY_NOTIFICATION_TIME = '08:00';

/** How long a sent message waits for the recipient's app to run. */
export const MESSAGE_LIFETIME_MS = 7 * DAY_MS;

/** The collection whose documents raise each kind of event. A kind is also a member's setting. */
export const SOURCE_COLLECTIONS = {
  reminderDue: 'contacts',
  prescriptionExpiring: 'prescriptions',
  urgentPatientAdded: 'patients',
};

export const EVENT_KINDS = Object.keys(SOURCE_COLLECTIONS);

// Parsing in a time zone is slow, and many prescriptions share a date.
export const getExpiryNotificationAt = memoize(
  (date, timeZone) =>
    buildReminderAt({ date, time: EXPIRY_NOTIFICATION_TIME }, timeZone),
  (date, timeZone) => `${date} ${timeZone}`,
);

function buildReminderEvent(contact) {
  if (!hasOpenReminder(contact)) {
    return null;
  }
  return {
    // A snoozed reminder is a new event.
    key: `${contact.id}_${contact.reminderAt}`,
    patientId: contact.patientId,
    dueAt: contact.reminderAt,
    authorId: contact.memberId,
  };
}

function buildPrescriptionEvent(prescription, calendar) {
  if (!isPrescriptionUsable(prescription, calendar.today)) {
    return null;
  }
  const { id, patientId, validUntil } = prescription;
  const firstExpiringDate = addDays(validUntil, -calendar.expiryWarnDays);
  return {
    key: id,
    patientId,
    dueAt: getExpiryNotificationAt(firstExpiringDate, calendar.timeZone),
    validUntil,
  };
}

function buildUrgentPatientEvent(patient) {
  if (patient.priority !== 'urgent') {
    return null;
  }
  return { key: patient.id, patientId: patient.id, dueAt: 0 };
}

const EVENT_BUILDERS = {
  reminderDue: buildReminderEvent,
  prescriptionExpiring: buildPrescriptionEvent,
  urgentPatientAdded: buildUrgentPatientEvent,
};

/** Returns the past or future event that `source` raises, or null. `source` can be missing. */
export function buildEvent(kind, source, calendar) {
  const fields = source && EVENT_BUILDERS[kind](source, calendar);
  return fields ? { kind, entityId: source.id, ...fields } : null;
}

const AUDIENCE_CHECKS = {
  reminderDue: (member, event) => member.id === event.authorId,
  prescriptionExpiring: () => true,
  urgentPatientAdded: isAdmin,
};

/** `patient` is the event's patient, and can be missing. */
export function isRecipient(member, event, patient) {
  return (
    Boolean(patient) &&
    !isArchived(patient) &&
    member.status === 'active' &&
    member.notificationSettings[event.kind] &&
    hasLocationAccess(member, patient.locationId) &&
    AUDIENCE_CHECKS[event.kind](member, event)
  );
}

export function getNotificationId(event, member) {
  return `${event.kind}_${event.key}_${member.id}`;
}

export function buildNotification(event, member) {
  const { kind, entityId, patientId, dueAt } = event;
  return {
    id: getNotificationId(event, member),
    kind,
    entityId,
    patientId,
    dueAt,
    ...buildNotificationText(event, member.language),
  };
}

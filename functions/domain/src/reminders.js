import minBy from 'lodash/minBy.js';
import { getEpochDay, parseEpochDay } from './dates.js';
import { isArchived } from './patientStates.js';

export function hasOpenReminder(contact) {
  return contact.reminderAt !== null && !contact.reminderDone;
}

/** Returns 'overdue', 'today' or 'upcoming', by calendar date in `timeZone`. */
export function getReminderGroup(reminderAt, { today, timeZone }) {
  const dayOffset = getEpochDay(reminderAt, timeZone) - parseEpochDay(today);
  if (dayOffset < 0) {
    return 'overdue';
  }
  return dayOffset === 0 ? 'today' : 'upcoming';
}

/** Returns the time of the patient's earliest open reminder, or null. */
export function getNextReminderAt(patient, contacts) {
  if (isArchived(patient)) {
    return null;
  }
  return (
    minBy(contacts.filter(hasOpenReminder), 'reminderAt')?.reminderAt ?? null
  );
}

import minBy from 'lodash/minBy.js';
import moment from 'moment-timezone';
import {
  addDays,
  getCalendarDate,
  getEpochDay,
  parseEpochDay,
} from './dates.js';
import { isArchived } from './patientStates.js';

export const REMINDER_GROUPS = ['overdue', 'today', 'upcoming'];
export const DEFAULT_REMINDER_TIME = '09:00';

const PRESET_DURATIONS = {
  tomorrow: { days: 1 },
  week: { weeks: 1 },
  month: { months: 1 },
};
export const REMINDER_PRESETS = Object.keys(PRESET_DURATIONS);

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

/** A reminder is due for the whole of its calendar date, and afterwards. */
export function isReminderDue(reminderAt, calendar) {
  return getReminderGroup(reminderAt, calendar) !== 'upcoming';
}

function hasLaterContact(contact, contacts) {
  return contacts.some(({ at }) => at > contact.at);
}

/**
 * Returns the patient's `contacts` whose reminder `memberId` sees. Only its author can complete a
 * reminder, and they may have left, so a colleague's due reminder ends with a later contact.
 */
export function filterVisibleReminders(
  patient,
  contacts,
  { memberId, calendar },
) {
  if (isArchived(patient)) {
    return [];
  }
  return contacts
    .filter(hasOpenReminder)
    .filter(
      contact =>
        contact.memberId === memberId ||
        !isReminderDue(contact.reminderAt, calendar) ||
        !hasLaterContact(contact, contacts),
    );
}

/** Returns the time of the earliest result of filterVisibleReminders, or null. */
export function getNextReminderAt(patient, contacts, options) {
  return (
    minBy(filterVisibleReminders(patient, contacts, options), 'reminderAt')
      ?.reminderAt ?? null
  );
}

function compareReminders({ contact: left }, { contact: right }) {
  return left.reminderAt - right.reminderAt || (left.id < right.id ? -1 : 1);
}

/** Returns `{ contact, patient }` for each open reminder of a patient who is not archived, earliest first. */
export function listOpenReminders(contacts, patientsById) {
  const reminders = contacts
    .filter(hasOpenReminder)
    .map(contact => ({ contact, patient: patientsById.get(contact.patientId) }))
    .filter(({ patient }) => patient && !isArchived(patient));
  return reminders.sort(compareReminders);
}

/** Returns the due reminders of members other than `memberId` that no later contact follows. */
export function filterTeamReminders(
  reminders,
  { memberId, contactsByPatientId, calendar },
) {
  return reminders.filter(
    ({ contact }) =>
      contact.memberId !== memberId &&
      isReminderDue(contact.reminderAt, calendar) &&
      !hasLaterContact(contact, contactsByPatientId.get(contact.patientId)),
  );
}

/** Returns the calendar `date` and the HH:mm `time` of `reminderAt` in `timeZone`. */
export function splitReminderAt(reminderAt, timeZone) {
  return {
    date: getCalendarDate(reminderAt, timeZone),
    time: moment.tz(reminderAt, timeZone).format(moment.HTML5_FMT.TIME),
  };
}

/** The inverse of splitReminderAt. */
export function buildReminderAt({ date, time }, timeZone) {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

/** @param {string} preset One of REMINDER_PRESETS. */
export function getPresetDate(preset, today) {
  return moment
    .utc(today)
    .add(PRESET_DURATIONS[preset])
    .format(moment.HTML5_FMT.DATE);
}

/** Adds one day, counted from `today` for an overdue reminder, and keeps the time of day. */
export function getSnoozedReminderAt(reminderAt, { today, timeZone }) {
  const { date, time } = splitReminderAt(reminderAt, timeZone);
  const startDate = date < today ? today : date;
  return buildReminderAt({ date: addDays(startDate, 1), time }, timeZone);
}

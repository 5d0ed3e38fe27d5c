import { PRIORITIES } from './constants.js';
import { getEpochDay, parseEpochDay } from './dates.js';
import { isArchived } from './patientStates.js';
import { compareStrings, foldText } from './text.js';

export const LIST_TABS = ['all', 'waiting', 'place_found', 'in_treatment'];
export const SORT_ORDERS = ['priority', 'longest_wait', 'newest', 'name'];

/** Counts calendar days in `timeZone` from addedAt to placedAt, archivedAt or `today`. */
export function calculateWaitingDays(patient, { today, timeZone }) {
  const stoppedAt = patient.placedAt ?? patient.archivedAt;
  const endDay = stoppedAt
    ? getEpochDay(stoppedAt, timeZone)
    : parseEpochDay(today);
  return Math.max(0, endDay - getEpochDay(patient.addedAt, timeZone));
}

/** @param {string} tab One of LIST_TABS, or 'archived'. */
export function filterPatientsByTab(patients, tab) {
  return patients.filter(patient =>
    tab === 'all' ? !isArchived(patient) : patient.state === tab,
  );
}

function compareByAddedAt(left, right) {
  return (
    left.patient.addedAt - right.patient.addedAt ||
    compareStrings(left.patient.id, right.patient.id)
  );
}

function compareByLongestWait(left, right) {
  return right.waitingDays - left.waitingDays || compareByAddedAt(left, right);
}

const COMPARATORS = {
  priority: (left, right) =>
    left.priorityRank - right.priorityRank || compareByLongestWait(left, right),
  longest_wait: compareByLongestWait,
  newest: (left, right) => compareByAddedAt(right, left),
  name: (left, right) =>
    compareStrings(left.nameKey, right.nameKey) ||
    compareByAddedAt(left, right),
};

/**
 * @param {string} sortOrder One of SORT_ORDERS.
 * @param {object} calendar `today` and `timeZone`.
 */
export function sortPatients(patients, sortOrder, calendar) {
  return patients
    .map(patient => ({
      patient,
      priorityRank: PRIORITIES.indexOf(patient.priority),
      waitingDays: calculateWaitingDays(patient, calendar),
      nameKey: foldText(`${patient.lastName}\t${patient.firstName}`),
    }))
    .sort(COMPARATORS[sortOrder])
    .map(sortEntry => sortEntry.patient);
}

import mapValues from 'lodash/mapValues.js';
import { PRIORITIES } from './constants.js';
import { getEpochDay, parseEpochDay } from './dates.js';
import { createIncrementalSort } from './incrementalSort.js';
import { memoizeByObject } from './memoize.js';
import { isArchived } from './patientStates.js';
import { foldText } from './text.js';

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

/** Returns a cached `getWaitingDays(patient)`, for work on every patient. */
export const getWaitingDaysGetter = memoizeByObject(calendar =>
  memoizeByObject(patient => calculateWaitingDays(patient, calendar)),
);

/** @param {string} tab One of LIST_TABS, or 'archived'. */
export function filterPatientsByTab(patients, tab) {
  return tab === 'all'
    ? patients.filter(patient => !isArchived(patient))
    : patients.filter(patient => patient.state === tab);
}

// Added to a positive or negative number, these give a fixed digit count, so that it sorts as text.
const DAY_COUNT_OFFSET = 5e6;
const TIMESTAMP_OFFSET = 5e14;

// Patients with equal values follow in the order of addedAt, then of id.
const SORT_VALUE_GETTERS = {
  priority: (patient, calendar) => [
    PRIORITIES.indexOf(patient.priority),
    DAY_COUNT_OFFSET - getWaitingDaysGetter(calendar)(patient),
  ],
  longest_wait: (patient, calendar) => [
    DAY_COUNT_OFFSET - getWaitingDaysGetter(calendar)(patient),
  ],
  newest: () => [],
  name: patient => [foldText(patient.lastName), foldText(patient.firstName)],
};

/** Returns a cached `getSortKey(patient)` for each of SORT_ORDERS. */
export const getSortKeyGetters = memoizeByObject(calendar =>
  mapValues(SORT_VALUE_GETTERS, getValues =>
    memoizeByObject(patient =>
      [
        ...getValues(patient, calendar),
        TIMESTAMP_OFFSET + patient.addedAt,
        patient.id,
      ].join('\t'),
    ),
  ),
);

/**
 * Returns a function that sorts patients, and is fast when few have changed since its last call.
 *
 * @param {string} sortOrder One of SORT_ORDERS.
 * @param {object} calendar `today` and `timeZone`.
 */
export function createPatientSort(sortOrder, calendar) {
  const sortAscending = createIncrementalSort(
    getSortKeyGetters(calendar)[sortOrder],
  );
  return sortOrder === 'newest'
    ? patients => [...sortAscending(patients)].reverse()
    : sortAscending;
}

export function sortPatients(patients, sortOrder, calendar) {
  return createPatientSort(sortOrder, calendar)(patients);
}

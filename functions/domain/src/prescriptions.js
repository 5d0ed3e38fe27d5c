import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import { countDaysBetween } from './dates.js';
import { createIncrementalCountBy } from './incrementalCountBy.js';
import { memoizeByObject } from './memoize.js';
import { isArchived } from './patientStates.js';
import { foldText } from './text.js';

const MAX_SUGGESTIONS = 8;

export function isPrescriptionOpen(prescription) {
  return prescription.closedReason === null;
}

/** Returns 'valid', 'expiring' or 'expired', or the closedReason of a closed prescription. */
export function getPrescriptionStatus(prescription, { today, expiryWarnDays }) {
  if (!isPrescriptionOpen(prescription)) {
    return prescription.closedReason;
  }
  const remainingDays = countDaysBetween(today, prescription.validUntil);
  if (remainingDays < 0) {
    return 'expired';
  }
  return remainingDays <= expiryWarnDays ? 'expiring' : 'valid';
}

function chooseWorsePrescription(worst, prescription) {
  const isWorse =
    isPrescriptionOpen(prescription) &&
    (!worst || prescription.validUntil < worst.validUntil);
  return isWorse ? prescription : worst;
}

/** Returns the open prescription that expires first, or null. An archived patient has none. */
function findWorstPrescription(patient, prescriptions) {
  return isArchived(patient)
    ? null
    : prescriptions.reduce(chooseWorsePrescription, null);
}

// This cache outlasts an edit of a prescription, which replaces only its patient's list.
const getWorstStatusGetter = memoizeByObject(calendar =>
  memoizeByObject(prescriptions => {
    const worst = prescriptions.reduce(chooseWorsePrescription, null);
    return worst && getPrescriptionStatus(worst, calendar);
  }),
);

/** Returns `getStatus(patient)`: the status of their worst open prescription, or null. */
export function createStatusGetter(prescriptionsByPatientId, calendar) {
  const getWorstStatus = getWorstStatusGetter(calendar);
  return patient => {
    const prescriptions =
      !isArchived(patient) && prescriptionsByPatientId.get(patient.id);
    return prescriptions ? getWorstStatus(prescriptions) : null;
  };
}

/** Returns `{ status, remainingDays }` of the patient's worst open prescription, or null. */
export function summarizePrescriptions(patient, prescriptions, calendar) {
  const worst = findWorstPrescription(patient, prescriptions);
  return (
    worst && {
      status: getPrescriptionStatus(worst, calendar),
      remainingDays: countDaysBetween(calendar.today, worst.validUntil),
    }
  );
}

export function isPrescriptionUsable(prescription, today) {
  return isPrescriptionOpen(prescription) && prescription.validUntil >= today;
}

function hasUsablePrescription(prescriptions, today) {
  return prescriptions.some(prescription =>
    isPrescriptionUsable(prescription, today),
  );
}

export function isPrescriptionNeeded(patient, prescriptions, today) {
  return (
    patient.state === 'place_found' &&
    !hasUsablePrescription(prescriptions, today)
  );
}

/**
 * Returns a function that counts patients by their worst status, as the waiting list's filter
 * selects them. It is fast when few have changed since its last call.
 */
export function createStatusCounter(getStatus) {
  const countByStatus = createIncrementalCountBy(getStatus);
  return patients => ({
    valid: 0,
    expiring: 0,
    expired: 0,
    ...Object.fromEntries(countByStatus(patients)),
  });
}

/** Returns the open prescriptions, earliest validUntil first, then the closed ones, newest first. */
export function sortPrescriptions(prescriptions) {
  const [open, closed] = partition(prescriptions, isPrescriptionOpen);
  return [
    ...orderBy(open, ['validUntil', 'id']),
    ...orderBy(closed, ['issueDate', 'id'], 'desc'),
  ];
}

/** Returns the distinct values of the text field `fieldName`, the most frequent first. */
export function listUsedValues(prescriptions, fieldName) {
  const values = prescriptions
    .map(prescription => prescription[fieldName])
    .filter(Boolean);
  const groups = Object.values(groupBy(values, value => value.toLowerCase()));
  return orderBy(groups, ['length', 0], ['desc', 'asc']).map(
    ([firstValue]) => firstValue,
  );
}

/** Returns the `usedValues` that complete `text`, ignoring case and accents. */
export function filterSuggestions(usedValues, text) {
  const query = foldText(text.trim());
  return usedValues
    .filter(value => value !== text && foldText(value).includes(query))
    .slice(0, MAX_SUGGESTIONS);
}

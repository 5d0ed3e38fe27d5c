import minBy from 'lodash/minBy.js';
import { countDaysBetween } from './dates.js';
import { isArchived } from './patientStates.js';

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

/**
 * Returns `{ status, remainingDays }` of the patient's worst open prescription, or null when there
 * is none or the patient is archived.
 */
export function summarizePrescriptions(patient, prescriptions, calendar) {
  const earliest = minBy(
    prescriptions.filter(isPrescriptionOpen),
    'validUntil',
  );
  if (!earliest || isArchived(patient)) {
    return null;
  }
  return {
    status: getPrescriptionStatus(earliest, calendar),
    remainingDays: countDaysBetween(calendar.today, earliest.validUntil),
  };
}

export function hasUsablePrescription(prescriptions, today) {
  return prescriptions.some(
    prescription =>
      isPrescriptionOpen(prescription) && prescription.validUntil >= today,
  );
}

export function isPrescriptionNeeded(patient, prescriptions, today) {
  return (
    patient.state === 'place_found' &&
    !hasUsablePrescription(prescriptions, today)
  );
}

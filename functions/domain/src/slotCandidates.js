import { buildSlot, WEEKDAYS } from './slots.js';

/** Returns the afternoon of `today`, or Monday's on a Sunday. */
export function getDefaultSlot(today) {
  const weekday = WEEKDAYS[new Date(today).getUTCDay() - 1] ?? 'mon';
  return buildSlot(weekday, 'afternoon');
}

/** A patient with no preferred slots can come at any time. */
export function canAttendSlot({ preferredSlots }, slot) {
  return preferredSlots.length === 0 || preferredSlots.includes(slot);
}

export function matchesSpecialty(patient, therapist) {
  return therapist.specialties.includes(patient.diagnosisGroup);
}

/** A therapist with no specialties takes everyone, and a patient with no group fits anyone. */
function filterBySpecialties(patients, { specialties }) {
  if (specialties.length === 0) {
    return patients;
  }
  const diagnosisGroups = new Set([null, ...specialties]);
  return patients.filter(patient =>
    diagnosisGroups.has(patient.diagnosisGroup),
  );
}

/**
 * Returns the patients who can take `slot` with `therapist`, in the order of `queue`.
 *
 * @param {object[]} queue The waiting patients of the therapist's location, in priority order.
 */
export function findSlotCandidates(
  queue,
  { therapist, slot, specialtiesOnly },
) {
  const patients = specialtiesOnly
    ? filterBySpecialties(queue, therapist)
    : queue;
  return patients.filter(patient => canAttendSlot(patient, slot));
}

import { memoizeByObject } from './memoize.js';
import { transliterateText } from './text.js';

function normalizeName(name) {
  return transliterateText(name).replace(/\s+/g, '');
}

/** Returns a key that is equal for the same name and birth date, ignoring case and spacing. */
export function getDuplicateKey({ lastName, firstName, birthDate }) {
  return [
    normalizeName(lastName),
    normalizeName(firstName),
    birthDate ?? '',
  ].join('|');
}

// In a list with no birth dates, each keystroke in the form compares every patient's key.
const getCachedDuplicateKey = memoizeByObject(getDuplicateKey);

/** Returns another patient with the name and birth date of `candidate`, or undefined. */
export function findDuplicatePatient(patients, candidate) {
  const candidateKey = getDuplicateKey(candidate);
  return patients.find(
    patient =>
      patient.id !== candidate.id &&
      patient.birthDate === candidate.birthDate &&
      getCachedDuplicateKey(patient) === candidateKey,
  );
}

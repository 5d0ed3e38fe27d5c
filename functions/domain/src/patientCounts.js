import mapValues from 'lodash/mapValues.js';
import { createIncrementalCountBy } from './incrementalCountBy.js';

function createFieldGetter(state, fieldName) {
  return patient => (patient.state === state ? patient[fieldName] : null);
}

const KEY_GETTERS = {
  byState: patient => patient.state,
  waitingByPriority: createFieldGetter('waiting', 'priority'),
  placeFoundByTherapistId: createFieldGetter('place_found', 'therapistId'),
  inTreatmentByTherapistId: createFieldGetter('in_treatment', 'therapistId'),
};

/**
 * Returns a function that counts patients, and is fast when few have changed since its last call.
 * Its result has one Map of counts for each of KEY_GETTERS. No Map holds a count of 0.
 */
export function createPatientCounter() {
  const counters = mapValues(KEY_GETTERS, createIncrementalCountBy);
  return patients => mapValues(counters, countItems => countItems(patients));
}

export function countPatients(patients) {
  return createPatientCounter()(patients);
}

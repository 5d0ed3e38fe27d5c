import { createPatientCounter } from '@nextword/domain/patientCounts';
import {
  isPrescriptionNeeded,
  summarizePrescriptions,
} from '@nextword/domain/prescriptions';
import { getNextReminderAt } from '@nextword/domain/reminders';
import {
  createPatientSort,
  filterPatientsByTab,
} from '@nextword/domain/waitingList';
import { createSelector } from 'reselect';
import {
  NO_DOCUMENTS,
  selectPatientContacts,
  selectPatientPrescriptions,
  selectPatientsById,
  selectPatientsByLocationId,
} from './documentSelectors';
import { ALL_LOCATIONS } from './locationSelectors';
import { selectCalendar } from './practiceSelectors';

const selectAllPatients = createSelector([selectPatientsById], patientsById => [
  ...patientsById.values(),
]);

/** Returns the location's patients in every state. */
export function selectLocationPatients(state, locationId) {
  return locationId === ALL_LOCATIONS
    ? selectAllPatients(state)
    : (selectPatientsByLocationId(state).get(locationId) ?? NO_DOCUMENTS);
}

/** (state, locationId): each location has its own counter, which keeps its last patients. */
const selectPatientCounter = createSelector(
  // Without the calendar, the cache would keep the patients of a removed location permanently.
  [state => selectCalendar(state), (state, locationId) => locationId],
  createPatientCounter,
);

/** (state, locationId) */
export const selectPatientCounts = createSelector(
  [selectLocationPatients, selectPatientCounter],
  (patients, countPatients) => countPatients(patients),
);

/** (state, locationId, sortOrder): each location has its own sort, which keeps its last result. */
const selectPatientSort = createSelector(
  [
    state => selectCalendar(state),
    (state, locationId) => locationId,
    (state, locationId, sortOrder) => sortOrder,
  ],
  (calendar, locationId, sortOrder) => createPatientSort(sortOrder, calendar),
);

/** (state, locationId, sortOrder) */
export const selectSortedLocationPatients = createSelector(
  [selectLocationPatients, selectPatientSort],
  (patients, sortPatients) => sortPatients(patients),
);

/** (state, locationId, tab, sortOrder = 'priority') */
export const selectSortedPatients = createSelector(
  [
    (state, locationId, tab, sortOrder = 'priority') =>
      selectSortedLocationPatients(state, locationId, sortOrder),
    (state, locationId, tab) => tab,
  ],
  filterPatientsByTab,
);

/** Returns a waiting patient's position at their location, starting at 1. */
export function selectQueuePosition(state, patient) {
  return (
    selectSortedPatients(state, patient.locationId, 'waiting').findIndex(
      ({ id }) => id === patient.id,
    ) + 1
  );
}

/** Returns what a patient's badges show. Read it with useShallowSelector. */
export function selectPatientWarnings(state, patient) {
  const calendar = selectCalendar(state);
  const prescriptions = selectPatientPrescriptions(state, patient.id);
  const summary = summarizePrescriptions(patient, prescriptions, calendar);
  return {
    prescriptionStatus: summary?.status,
    remainingDays: summary?.remainingDays,
    needsPrescription: isPrescriptionNeeded(
      patient,
      prescriptions,
      calendar.today,
    ),
    nextReminderAt: getNextReminderAt(
      patient,
      selectPatientContacts(state, patient.id),
      { memberId: state.memberId, calendar },
    ),
  };
}

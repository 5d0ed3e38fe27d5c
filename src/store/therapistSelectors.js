import { calculateTherapistCapacities } from '@nextword/domain/capacity';
import { isAssigned } from '@nextword/domain/patientStates';
import { sortByName } from '@nextword/domain/text';
import { sortPatients } from '@nextword/domain/waitingList';
import { createSelector } from 'reselect';
import { selectTherapistsById } from './documentSelectors';
import { ALL_LOCATIONS } from './locationSelectors';
import {
  selectLocationPatients,
  selectPatientCounts,
} from './patientSelectors';
import { selectCalendar } from './practiceSelectors';

/** (state, locationId): the location's therapists by name, inactive ones included. */
export const selectLocationTherapists = createSelector(
  [selectTherapistsById, (state, locationId) => locationId],
  (therapistsById, locationId) =>
    sortByName(
      [...therapistsById.values()].filter(therapist =>
        [ALL_LOCATIONS, therapist.locationId].includes(locationId),
      ),
    ),
);

/** (state, locationId) */
export const selectTherapistCapacities = createSelector(
  [selectLocationTherapists, selectPatientCounts],
  calculateTherapistCapacities,
);

/** (state, locationId) */
export const selectActiveCapacities = createSelector(
  [selectTherapistCapacities],
  capacities => capacities.filter(({ therapist }) => therapist.active),
);

export function selectTherapistCapacity(state, therapistId) {
  return selectTherapistCapacities(state, ALL_LOCATIONS).find(
    ({ therapist }) => therapist.id === therapistId,
  );
}

/** (state, therapistId): the patients who occupy the therapist's slots, by name. */
export const selectAssignedPatients = createSelector(
  [
    state => selectLocationPatients(state, ALL_LOCATIONS),
    (state, therapistId) => therapistId,
    selectCalendar,
  ],
  (patients, therapistId, calendar) =>
    sortPatients(
      patients.filter(
        patient => patient.therapistId === therapistId && isAssigned(patient),
      ),
      'name',
      calendar,
    ),
);

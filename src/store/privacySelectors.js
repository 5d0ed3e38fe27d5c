import {
  getRetentionCutoff,
  isDueForDeletion,
} from '@nextword/domain/retention';
import { getFullName } from '@nextword/domain/text';
import { sortPatients } from '@nextword/domain/waitingList';
import sortBy from 'lodash/sortBy';
import { createSelector } from 'reselect';
import {
  selectPatientsById,
  selectPrescriptionsByPatientId,
} from './documentSelectors';
import {
  selectCalendar,
  selectPractice,
  selectPreference,
} from './practiceSelectors';

export const APP_LOCK_PREFERENCE = 'appLock';

export const selectIsAppLockEnabled = state =>
  selectPreference(state, APP_LOCK_PREFERENCE) === true;

export const selectRetentionMonths = state =>
  selectPractice(state).retentionMonths;

/** Returns the patients of every location and state, by last name. */
export const selectAllPatientsByName = createSelector(
  [selectPatientsById, selectCalendar],
  (patientsById, calendar) =>
    sortPatients([...patientsById.values()], 'name', calendar),
);

/** Returns the patients for the retention review, longest archived first. */
export const selectPatientsDueForDeletion = createSelector(
  [
    selectPatientsById,
    selectPrescriptionsByPatientId,
    selectRetentionMonths,
    selectCalendar,
  ],
  (patientsById, prescriptionsByPatientId, retentionMonths, calendar) => {
    const cutoffAt = getRetentionCutoff(retentionMonths, calendar);
    const patients = [...patientsById.values()].filter(patient =>
      isDueForDeletion(
        patient,
        prescriptionsByPatientId.get(patient.id) ?? [],
        cutoffAt,
      ),
    );
    return sortBy(patients, ['archivedAt', 'id']);
  },
);

/** Returns the current name of what an audit entry concerns, or undefined. */
export function selectAuditTargetName(
  state,
  { patientId, entityId, memberId },
) {
  if (patientId) {
    const patient = selectPatientsById(state).get(patientId);
    return patient && getFullName(patient);
  }
  if (entityId === memberId) {
    return undefined;
  }
  const { members, locations, therapists } = state.tables;
  return (
    members.get(entityId) ??
    locations.get(entityId) ??
    therapists.get(entityId)
  )?.name;
}

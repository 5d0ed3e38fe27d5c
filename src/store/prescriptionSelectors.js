import {
  createStatusCounter,
  createStatusGetter,
  isPrescriptionOpen,
  listUsedValues,
  sortPrescriptions,
} from '@nextword/domain/prescriptions';
import { createSelector } from 'reselect';
import {
  selectPatientPrescriptions,
  selectPrescriptionsById,
  selectPrescriptionsByPatientId,
} from './documentSelectors';
import { selectLocationPatients } from './patientSelectors';
import { selectCalendar } from './practiceSelectors';

/** (state, patientId) */
export const selectSortedPrescriptions = createSelector(
  [selectPatientPrescriptions],
  sortPrescriptions,
);

/** (state, patientId): earliest validUntil first. */
export const selectOpenPrescriptions = createSelector(
  [selectSortedPrescriptions],
  prescriptions => prescriptions.filter(isPrescriptionOpen),
);

export const selectPrescriptionStatusGetter = createSelector(
  [selectPrescriptionsByPatientId, selectCalendar],
  createStatusGetter,
);

/** (state, locationId): each location has its own counter, which keeps its last result. */
const selectStatusCounter = createSelector(
  [
    state => selectPrescriptionStatusGetter(state),
    (state, locationId) => locationId,
  ],
  createStatusCounter,
);

/** (state, locationId): the number of patients per worst status. */
export const selectPrescriptionStatusCounts = createSelector(
  [selectLocationPatients, selectStatusCounter],
  (patients, countByStatus) => countByStatus(patients),
);

/** (state, fieldName) */
export const selectUsedPrescriptionValues = createSelector(
  [selectPrescriptionsById, (state, fieldName) => fieldName],
  (prescriptionsById, fieldName) =>
    listUsedValues([...prescriptionsById.values()], fieldName),
);

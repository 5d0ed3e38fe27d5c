// Each selector takes (state, locationId, sortOrder, filter).
import { searchPatients } from '@nextword/domain/search';
import { createSelector } from 'reselect';
import { selectSortedPatients } from './patientSelectors';
import { selectPrescriptionStatusGetter } from './prescriptionSelectors';

/** An empty list in a filter matches everyone. */
export const DEFAULT_FILTER = {
  tab: 'waiting',
  query: '',
  priorities: [],
  prescriptionStatuses: [],
};

const selectFilteredPatients = createSelector(
  [
    (state, locationId, sortOrder, filter) =>
      selectSortedPatients(state, locationId, filter.tab, sortOrder),
    (state, locationId, sortOrder, filter) => filter.priorities,
    (state, locationId, sortOrder, filter) => filter.prescriptionStatuses,
    state => selectPrescriptionStatusGetter(state),
  ],
  (sortedPatients, priorities, prescriptionStatuses, getStatus) => {
    let patients = sortedPatients;
    if (priorities.length > 0) {
      patients = patients.filter(patient =>
        priorities.includes(patient.priority),
      );
    }
    if (prescriptionStatuses.length > 0) {
      patients = patients.filter(patient =>
        prescriptionStatuses.includes(getStatus(patient)),
      );
    }
    return patients;
  },
);

/** Returns the patients that the waiting list shows. */
export const selectListedPatients = createSelector(
  // The cache holds `filter` weakly. With `query` as its key, it would keep each keystroke's result.
  [selectFilteredPatients, (state, locationId, sortOrder, filter) => filter],
  (patients, filter) => searchPatients(patients, filter.query),
);

import { getFullName } from '@nextword/domain/text';
import { createSelector } from 'reselect';
import { findDependentEdits } from '../sync/mutations';
import { predictRejection } from '../sync/predictRejection';
import {
  selectContactsById,
  selectPatientsById,
  selectPrescriptionsById,
  selectTherapistsById,
} from './documentSelectors';
import { selectLocationsById } from './locationSelectors';
import { selectMember } from './practiceSelectors';

/** Returns the review items, oldest first, without those that depend on a rejected create. */
export const selectReviewItems = createSelector(
  [state => state.tables.reviewItems, state => state.tables.mutations],
  (reviewItems, mutations) => {
    const items = [...reviewItems.values()];
    const dependentEdits = items.flatMap(item =>
      findDependentEdits({ reviewItems, mutations }, item),
    );
    return items.filter(item => !dependentEdits.includes(item));
  },
);

export const selectNotices = createSelector(
  [state => state.tables.notices],
  notices => [...notices.values()],
);

export function selectDependentEditCount(state, reviewItem) {
  return findDependentEdits(state.tables, reviewItem).length;
}

/** Returns the error code with which the server would reject the item if reapplied now, or null. */
export function selectReapplyErrorCode(state, reviewItem) {
  const tables = {
    locations: selectLocationsById(state),
    patients: selectPatientsById(state),
    prescriptions: selectPrescriptionsById(state),
    contacts: selectContactsById(state),
    therapists: selectTherapistsById(state),
  };
  return predictRejection(reviewItem, tables, selectMember(state));
}

/** Returns the name of the item's patient or therapist, or undefined if that is not on the phone. */
export function selectReviewItemName(
  state,
  { type, collectionName, documentId, patientId, fields },
) {
  if (collectionName === 'therapists') {
    return (selectTherapistsById(state).get(documentId) ?? fields).name;
  }
  const isNewPatient = type === 'create' && collectionName === 'patients';
  const patient = isNewPatient
    ? fields
    : selectPatientsById(state).get(patientId);
  return patient && getFullName(patient);
}

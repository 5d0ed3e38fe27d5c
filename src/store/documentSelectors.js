// Screens see cached documents with the queued mutations applied on top.
import { createIncrementalGroupBy } from '@nextword/domain/incrementalGroupBy';
import { createSelector } from 'reselect';
import { applyMutations } from '../sync/mutations';
import { KEEP_EQUAL_LIST } from './keepEqualList';

function createDocumentMapSelector(collectionName) {
  // The result keeps its identity when only another collection's mutations change.
  const selectMutations = createSelector(
    [state => state.tables.mutations],
    mutations =>
      [...mutations.values()].filter(
        mutation => mutation.collectionName === collectionName,
      ),
    KEEP_EQUAL_LIST,
  );
  return createSelector(
    [state => state.tables[collectionName], selectMutations],
    applyMutations,
  );
}

export const selectPatientsById = createDocumentMapSelector('patients');
export const selectPrescriptionsById =
  createDocumentMapSelector('prescriptions');
export const selectContactsById = createDocumentMapSelector('contacts');
export const selectTherapistsById = createDocumentMapSelector('therapists');

const DOCUMENT_MAP_SELECTORS = {
  patients: selectPatientsById,
  prescriptions: selectPrescriptionsById,
  contacts: selectContactsById,
  therapists: selectTherapistsById,
};

export function selectDocument(state, collectionName, id) {
  return DOCUMENT_MAP_SELECTORS[collectionName](state).get(id);
}

export const NO_DOCUMENTS = [];

function createGroupSelector(selectDocumentsById, fieldName) {
  const groupDocuments = createIncrementalGroupBy(fieldName);
  return createSelector([selectDocumentsById], documentsById =>
    groupDocuments([...documentsById.values()]),
  );
}

export const selectPatientsByLocationId = createGroupSelector(
  selectPatientsById,
  'locationId',
);
export const selectPrescriptionsByPatientId = createGroupSelector(
  selectPrescriptionsById,
  'patientId',
);
export const selectContactsByPatientId = createGroupSelector(
  selectContactsById,
  'patientId',
);

export function selectPatientPrescriptions(state, patientId) {
  return selectPrescriptionsByPatientId(state).get(patientId) ?? NO_DOCUMENTS;
}

export function selectPatientContacts(state, patientId) {
  return selectContactsByPatientId(state).get(patientId) ?? NO_DOCUMENTS;
}

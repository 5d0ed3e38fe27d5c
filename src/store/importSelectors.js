import { createSelector } from 'reselect';
import { selectPatientsById } from './documentSelectors';

/** (state, importId): how many patients of an import have reached the phone. */
export const selectImportedCount = createSelector(
  [selectPatientsById, (state, importId) => importId],
  (patients, importId) =>
    [...patients.values()].filter(patient => patient.importId === importId)
      .length,
);

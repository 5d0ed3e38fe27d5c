import { calculateKeyFigures } from '@nextword/domain/keyFigures';
import { createSelector } from 'reselect';
import { selectPatientCounts } from './patientSelectors';
import { selectLocationTherapists } from './therapistSelectors';

/** (state, locationId) */
export const selectKeyFigures = createSelector(
  [selectPatientCounts, selectLocationTherapists],
  calculateKeyFigures,
);

import { calculateKeyFigures } from '@nextword/domain/keyFigures';
import { createSelector } from 'reselect';
import { selectLocationPatients } from './patientSelectors';
import { selectLocationTherapists } from './therapistSelectors';

/** (state, locationId) */
export const selectKeyFigures = createSelector(
  [selectLocationPatients, selectLocationTherapists],
  calculateKeyFigures,
);

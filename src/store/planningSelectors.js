import { calculateCapacityPlan } from '@nextword/domain/capacity';
import { findSlotCandidates } from '@nextword/domain/slotCandidates';
import { estimateWait, measureQueueFlow } from '@nextword/domain/waitEstimate';
import { createSelector } from 'reselect';
import {
  selectLocationPatients,
  selectQueuePosition,
  selectSortedPatients,
} from './patientSelectors';
import { selectLocationTherapists } from './therapistSelectors';

/** (state, locationId) */
export const selectCapacityPlan = createSelector(
  [selectLocationTherapists, selectLocationPatients],
  calculateCapacityPlan,
);

/** (state, therapist, slot, specialtiesOnly) */
export const selectSlotCandidates = createSelector(
  [
    (state, therapist) =>
      selectSortedPatients(state, therapist.locationId, 'waiting'),
    (state, therapist) => therapist,
    (state, therapist, slot) => slot,
    (state, therapist, slot, specialtiesOnly) => specialtiesOnly,
  ],
  (queue, therapist, slot, specialtiesOnly) =>
    findSlotCandidates(queue, { therapist, slot, specialtiesOnly }),
);

/** (state, patient): the estimate with its `position` and `queueFlow`, or null unless waiting. */
export const selectWaitEstimate = createSelector(
  [
    (state, patient) => patient,
    (state, patient) => selectLocationPatients(state, patient.locationId),
    selectQueuePosition,
    state => state.now,
  ],
  (patient, locationPatients, position, now) => {
    if (patient.state !== 'waiting') {
      return null;
    }
    const queueFlow = measureQueueFlow(locationPatients, patient.priority, now);
    return {
      ...estimateWait(patient, position, queueFlow),
      position,
      queueFlow,
    };
  },
);

import sumBy from 'lodash/sumBy.js';
import { PRIORITIES } from './constants.js';
import { calculateDistribution } from './distribution.js';
import { countPatients } from './patientCounts.js';
import { filterPatientsByTab } from './waitingList.js';

/**
 * Returns `{ therapist, placeFoundCount, inTreatmentCount, assignedCount, freeSlots }` for each
 * therapist, in the given order. `freeSlots` is negative for an overbooked therapist.
 *
 * @param {object} patientCounts A result of createPatientCounter.
 */
export function calculateTherapistCapacities(therapists, patientCounts) {
  const { placeFoundByTherapistId, inTreatmentByTherapistId } = patientCounts;
  return therapists.map(therapist => {
    const placeFoundCount = placeFoundByTherapistId.get(therapist.id) ?? 0;
    const inTreatmentCount = inTreatmentByTherapistId.get(therapist.id) ?? 0;
    const assignedCount = placeFoundCount + inTreatmentCount;
    return {
      therapist,
      placeFoundCount,
      inTreatmentCount,
      assignedCount,
      freeSlots: therapist.weeklySlots - assignedCount,
    };
  });
}

/** Sums the free slots of active therapists. An overbooked therapist counts as 0. */
export function sumFreeSlots(capacities) {
  return sumBy(capacities, ({ therapist, freeSlots }) =>
    therapist.active ? Math.max(0, freeSlots) : 0,
  );
}

export function sumWeeklySlots(therapists) {
  return sumBy(therapists, therapist =>
    therapist.active ? therapist.weeklySlots : 0,
  );
}

/** Returns a whole percentage, or null when there are no weekly slots. */
export function calculateUtilisation(inTreatmentCount, weeklySlots) {
  return weeklySlots === 0
    ? null
    : Math.round((inTreatmentCount * 100) / weeklySlots);
}

/**
 * Compares one location's free slots with its waiting patients, who need one slot each. An inactive
 * therapist stays in `capacities` for as long as patients are assigned.
 */
export function calculateCapacityPlan(therapists, patients) {
  const capacities = calculateTherapistCapacities(
    therapists,
    countPatients(patients),
  ).filter(
    ({ therapist, assignedCount }) => therapist.active || assignedCount > 0,
  );
  const waitingPatients = filterPatientsByTab(patients, 'waiting');
  const freeSlots = sumFreeSlots(capacities);
  return {
    capacities,
    neededSlots: waitingPatients.length,
    neededByPriority: calculateDistribution(
      waitingPatients,
      'priority',
      PRIORITIES,
    ),
    freeSlots,
    shortfall: Math.max(0, waitingPatients.length - freeSlots),
  };
}

import sum from 'lodash/sum.js';
import { calculateUtilisation, sumWeeklySlots } from './capacity.js';

/**
 * Returns the dashboard's figures for one or all locations.
 *
 * @param {object} patientCounts A result of createPatientCounter.
 */
export function calculateKeyFigures(patientCounts, therapists) {
  const { byState, waitingByPriority, inTreatmentByTherapistId } =
    patientCounts;
  const inTreatmentCount = byState.get('in_treatment') ?? 0;
  const weeklySlots = sumWeeklySlots(therapists);
  return {
    patientCount: sum([...byState.values()]),
    waitingCount: byState.get('waiting') ?? 0,
    urgentCount: waitingByPriority.get('urgent') ?? 0,
    placeFoundCount: byState.get('place_found') ?? 0,
    inTreatmentCount,
    treatingTherapistCount: inTreatmentByTherapistId.size,
    weeklySlots,
    utilisation: calculateUtilisation(inTreatmentCount, weeklySlots),
  };
}

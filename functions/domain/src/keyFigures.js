import { calculateUtilisation, sumWeeklySlots } from './capacity.js';

function countPatients(patients) {
  const stateCounts = {
    waiting: 0,
    place_found: 0,
    in_treatment: 0,
    archived: 0,
  };
  const treatingTherapistIds = new Set();
  let urgentCount = 0;
  for (const { state, priority, therapistId } of patients) {
    stateCounts[state] += 1;
    if (state === 'waiting' && priority === 'urgent') {
      urgentCount += 1;
    } else if (state === 'in_treatment') {
      treatingTherapistIds.add(therapistId);
    }
  }
  return {
    patientCount: patients.length,
    waitingCount: stateCounts.waiting,
    urgentCount,
    placeFoundCount: stateCounts.place_found,
    inTreatmentCount: stateCounts.in_treatment,
    treatingTherapistCount: treatingTherapistIds.size,
  };
}

/** Returns the dashboard's figures for the patients and therapists of one or all locations. */
export function calculateKeyFigures(patients, therapists) {
  const counts = countPatients(patients);
  const weeklySlots = sumWeeklySlots(therapists);
  return {
    ...counts,
    weeklySlots,
    utilisation: calculateUtilisation(counts.inTreatmentCount, weeklySlots),
  };
}

import { calculateUtilisation, sumWeeklySlots } from './capacity.js';
import { filterPatientsByTab } from './waitingList.js';

/** Returns the dashboard's figures for the patients and therapists of one or all locations. */
export function calculateKeyFigures(patients, therapists) {
  const waitingPatients = filterPatientsByTab(patients, 'waiting');
  const patientsInTreatment = filterPatientsByTab(patients, 'in_treatment');
  const weeklySlots = sumWeeklySlots(therapists);
  return {
    patientCount: patients.length,
    waitingCount: waitingPatients.length,
    urgentCount: waitingPatients.filter(
      patient => patient.priority === 'urgent',
    ).length,
    placeFoundCount: filterPatientsByTab(patients, 'place_found').length,
    inTreatmentCount: patientsInTreatment.length,
    treatingTherapistCount: new Set(
      patientsInTreatment.map(patient => patient.therapistId),
    ).size,
    weeklySlots,
    utilisation: calculateUtilisation(patientsInTreatment.length, weeklySlots),
  };
}

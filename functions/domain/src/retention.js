import moment from 'moment-timezone';
import { z } from 'zod';
import { MAX_RETENTION_MONTHS } from './constants.js';
import { getStartOfDay } from './dates.js';
import { createIntegerSchema } from './fieldSchemas.js';
import { isArchived } from './patientStates.js';

export const retentionSettingSchema = z.object({
  retentionMonths: createIntegerSchema({
    min: 1,
    max: MAX_RETENTION_MONTHS,
    message: 'validation.retentionMonthsInvalid',
  }),
});

/** Restoring an archived patient clears treatmentStartAt, so a started prescription counts too. */
export function wasTreated(patient, prescriptions) {
  return (
    patient.treatmentStartAt !== null ||
    patient.archiveReason === 'treatment_completed' ||
    prescriptions.some(({ closedReason }) => closedReason === 'started')
  );
}

/** Returns the timestamp at which the day `retentionMonths` before `today` begins. */
export function getRetentionCutoff(retentionMonths, { today, timeZone }) {
  const cutoffDate = moment
    .utc(today)
    .subtract(retentionMonths, 'months')
    .format('YYYY-MM-DD');
  return getStartOfDay(cutoffDate, timeZone);
}

/** @param {number} cutoffAt The result of getRetentionCutoff. */
export function isDueForDeletion(patient, prescriptions, cutoffAt) {
  return (
    isArchived(patient) &&
    patient.archivedAt < cutoffAt &&
    !wasTreated(patient, prescriptions)
  );
}

import { z } from 'zod';
import {
  DIAGNOSIS_GROUPS,
  MAX_DIAGNOSIS_LENGTH,
  PRIORITIES,
} from './constants.js';
import { getCalendarDate, getNoonTimestamp } from './dates.js';
import {
  createOptionalSchema,
  createPastDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  locationIdSchema,
  notesSchema,
  phoneSchema,
} from './fieldSchemas.js';
import { WAITING_STATE_FIELDS } from './patientStates.js';
import { SLOTS } from './slots.js';

/** Returns the schema of the patient form. Only an imported patient can lack a diagnosis. */
export function createPatientSchema(
  today,
  { isDiagnosisOptional = false } = {},
) {
  return z.object({
    firstName: createRequiredTextSchema('validation.firstNameRequired'),
    lastName: createRequiredTextSchema('validation.lastNameRequired'),
    birthDate: createOptionalSchema(createPastDateSchema(today)),
    diagnosis: isDiagnosisOptional
      ? createTextSchema(MAX_DIAGNOSIS_LENGTH)
      : createRequiredTextSchema(
          'validation.diagnosisRequired',
          MAX_DIAGNOSIS_LENGTH,
        ),
    diagnosisGroup: z.enum(DIAGNOSIS_GROUPS).nullable(),
    priority: z.enum(PRIORITIES),
    preferredSlots: z.array(z.enum(SLOTS)),
    phone: createOptionalSchema(phoneSchema),
    email: createOptionalSchema(emailSchema),
    guardianName: createOptionalSchema(createTextSchema()),
    locationId: locationIdSchema,
    addedDate: createPastDateSchema(today),
    notes: notesSchema,
    consent: z.literal(true, 'validation.consentRequired'),
  });
}

export function getAddedAt(addedDate, { now, timeZone }) {
  return addedDate === getCalendarDate(now, timeZone)
    ? now
    : getNoonTimestamp(addedDate, timeZone);
}

/** Converts parsed form values to the fields of a new patient document. */
export function buildNewPatientFields(
  { addedDate, ...values },
  { now, timeZone, memberId },
) {
  return {
    addedAt: getAddedAt(addedDate, { now, timeZone }),
    consentAt: now,
    consentRecordedBy: memberId,
    importId: null,
    ...values,
    ...WAITING_STATE_FIELDS,
  };
}

/** Converts parsed form values to an update. `addedAt` keeps its time unless the date changed. */
export function buildPatientUpdateFields(
  patient,
  { addedDate, ...values },
  { now, timeZone },
) {
  if (addedDate === getCalendarDate(patient.addedAt, timeZone)) {
    return values;
  }
  return { ...values, addedAt: getAddedAt(addedDate, { now, timeZone }) };
}

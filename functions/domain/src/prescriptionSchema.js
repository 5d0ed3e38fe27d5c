import { z } from 'zod';
import { MAX_SESSIONS } from './constants.js';
import { countDaysBetween, isCalendarDate } from './dates.js';
import {
  calendarDateSchema,
  createIntegerSchema,
  createPastDateSchema,
  createTextSchema,
  documentIdSchema,
} from './fieldSchemas.js';

/** Days from issueDate to validUntil under German statutory insurance. */
export const VALIDITY_PRESET_DAYS = { standard: 28, urgent: 14 };

/** Returns the key of VALIDITY_PRESET_DAYS that matches the dates, or null. */
export function findValidityPreset({ issueDate, validUntil }) {
  const dayCount = countDaysBetween(issueDate, validUntil);
  return (
    Object.keys(VALIDITY_PRESET_DAYS).find(
      preset => VALIDITY_PRESET_DAYS[preset] === dayCount,
    ) ?? null
  );
}

/** `replacedIds` lists the older prescriptions that the user marks as replaced. */
export function createPrescriptionSchema(today) {
  return z
    .object({
      issueDate: createPastDateSchema(today),
      validUntil: calendarDateSchema,
      doctor: createTextSchema(),
      therapyType: createTextSchema(),
      sessions: createIntegerSchema({
        min: 1,
        max: MAX_SESSIONS,
        message: 'validation.sessionsInvalid',
      }),
      replacedIds: z.array(documentIdSchema),
    })
    .refine(({ issueDate, validUntil }) => validUntil >= issueDate, {
      path: ['validUntil'],
      error: 'validation.validUntilTooEarly',
      when: ({ value }) =>
        isCalendarDate(value.issueDate) && isCalendarDate(value.validUntil),
    });
}

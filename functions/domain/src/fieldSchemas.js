// Each error message is a key of the app's locale files, optionally followed by `:<limit>`.
import { z } from 'zod';
import {
  LANGUAGES,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHONE_LENGTH,
} from './constants.js';
import { isCalendarDate, isTimeZone } from './dates.js';
import { collapseWhitespace, normalizePhone } from './text.js';

const EARLIEST_DATE = '1900-01-01';

// Allows internationalised domains such as logopädie-park.de. Excludes the characters that
// separate addresses in a mail header.
const EMAIL_PATTERN =
  /^[^\s@,;:<>()[\]"\\]+@([^\s@,;:<>()[\]"\\/.]+\.)+[^\s@,;:<>()[\]"\\/.]{2,}$/;

function createLengthCheck(maxLength) {
  return z.maxLength(maxLength, {
    error: `validation.tooLong:${maxLength}`,
    abort: true,
  });
}

export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const locationIdSchema = z
  .string('validation.locationRequired')
  .min(1, 'validation.locationRequired');
export const languageSchema = z.enum(LANGUAGES);
export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'validation.timeZoneInvalid');
export const notesSchema = z
  .string()
  .trim()
  .check(createLengthCheck(MAX_NOTES_LENGTH));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .check(createLengthCheck(MAX_EMAIL_LENGTH))
  .regex(EMAIL_PATTERN, 'validation.emailInvalid');

export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .check(createLengthCheck(MAX_PHONE_LENGTH))
  .regex(/^\+? ?\d[\d ]*$/, 'validation.phoneInvalid');

export const calendarDateSchema = z
  .string('validation.dateInvalid')
  .refine(value => isCalendarDate(value) && value >= EARLIEST_DATE, {
    error: 'validation.dateInvalid',
    abort: true,
  });

export function createPastDateSchema(today) {
  return calendarDateSchema.refine(
    date => date <= today,
    'validation.dateInFuture',
  );
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .check(createLengthCheck(maxLength));
}

export function createRequiredTextSchema(requiredMessage, maxLength) {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** Accepts an integer from `min` to `max`, as a number or as the digits that a text field holds. */
export function createIntegerSchema({ min, max, message }) {
  return z.preprocess(
    value => (/^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int(message).min(min, message).max(max, message),
  );
}

/** Parses blank text and a missing value as null, and everything else with `schema`. */
export function createOptionalSchema(schema) {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() === '' ? null : (value ?? null),
    schema.nullable(),
  );
}

import { z } from 'zod';
import { collapseWhitespace, foldText } from './text.js';

export const MAX_PATIENTS_PER_DELETION = 50;
export const PRACTICE_DELETION_TIMEOUT_SECONDS = 540;

// A phone keyboard changes capitals, quotation marks and dashes while the user types.
function normalizeName(name) {
  return foldText(collapseWhitespace(name))
    .replace(/[“”„«»]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-');
}

/** Accepts `{ confirmation }` if it repeats `practiceName`. */
export function createPracticeDeletionSchema(practiceName) {
  return z.object({
    confirmation: z
      .string()
      .refine(
        text => normalizeName(text) === normalizeName(practiceName),
        'validation.practiceNameMismatch',
      ),
  });
}

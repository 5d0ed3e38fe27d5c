// A reader converts a filled cell to `{ value, warning, result, keepsText }`. `warning` is an issue
// code, `result` is the value as the warning shows it, and `keepsText` copies the cell to the notes.
import {
  MAX_DIAGNOSIS_LENGTH,
  MAX_NAME_LENGTH,
  PRIORITIES,
} from '@nextword/domain/constants';
import { collapseWhitespace, transliterateText } from '@nextword/domain/text';
import { readEmail, readPhone } from './contactValues.js';
import { readDate } from './dateValues.js';

const EMPTY_MARKER = /^([-–—/]+|n\/a|k\. ?a\.?|keine?|none)$/i;

const PRIORITY_PATTERNS = {
  urgent:
    /^((very |sehr )?(urgent|dringend|dringl(ich)?|eilig)|very high|sehr hoch|akut|acute|sofort|asap|eilt|notfall)$/,
  high: /^(high|hoch|hohe|erhoeht|wichtig|important|bevorzugt)$/,
  normal:
    /^(normale?|standard|regular|regulaer|routine|medium|mittel|low|niedrig|gering|not urgent|nicht dringend|no|nein|false)$/,
};
const CHECK_MARK = /^(x|ja|j|yes|y|true|✓|✔)$/i;
const URGENT_HEADER = /^(urgent|dringend|dringlich|eilig)\b/i;

export function truncateText(text, maxLength) {
  // The cut must not leave half of a surrogate pair.
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

function createTextReader(maxLength) {
  return function readText(cell) {
    const text = collapseWhitespace(cell.text);
    return text.length > maxLength
      ? {
          value: truncateText(text, maxLength),
          warning: 'shortened',
          keepsText: true,
        }
      : { value: text };
  };
}

function readPriority({ text }, { header }) {
  if (CHECK_MARK.test(text) && URGENT_HEADER.test(header)) {
    return { value: 'urgent' };
  }
  const words = collapseWhitespace(
    transliterateText(text).replace(/prio\w*|[^a-z]/g, ' '),
  );
  const value = PRIORITIES.find(priority =>
    PRIORITY_PATTERNS[priority].test(words),
  );
  return value
    ? { value }
    : { value: null, warning: 'priority_unknown', keepsText: true };
}

function allowEmptyMarker(readValue) {
  return (cell, ...args) =>
    EMPTY_MARKER.test(cell.text) ? { value: null } : readValue(cell, ...args);
}

const readName = createTextReader(MAX_NAME_LENGTH);

const READERS = {
  lastName: readName,
  firstName: readName,
  locationName: readName,
  diagnosis: createTextReader(MAX_DIAGNOSIS_LENGTH),
  guardianName: allowEmptyMarker(readName),
  birthDate: allowEmptyMarker(readDate),
  addedDate: allowEmptyMarker(readDate),
  phone: allowEmptyMarker(readPhone),
  email: allowEmptyMarker(readEmail),
  priority: allowEmptyMarker(readPriority),
};

/** Reads `cell` as a value of `column.field`. `options` has `today` and `isDate1904`. */
export function readFieldValue(cell, column, options) {
  return cell.type === 'error'
    ? { value: null, warning: 'formula_error' }
    : READERS[column.field](cell, column, options);
}

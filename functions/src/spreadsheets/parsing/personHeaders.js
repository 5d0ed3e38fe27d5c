// Finds where a header row names a further person. A header is `{ columnNumber, text, key, followsGap }`.
import { NAME_FIELDS } from '@nextword/domain/importMapping';
import intersectionBy from 'lodash/intersectionBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import { hasPatientWord } from './headerNames.js';
import { getHeaderKey } from './headerRows.js';

// A relative has a name, a birth date and a phone number too, but none of these.
const PATIENT_ONLY_KEYS = [
  'diagnosis',
  'priority',
  'addedDate',
  'locationName',
];

export const isName = header => NAME_FIELDS.includes(header.key);
export const isLastName = header => header.key === 'lastName';
export const isDiagnosis = header => header.key === 'diagnosis';
export const isPatientOnly = header => PATIENT_ONLY_KEYS.includes(header.key);
export const isPatientDetail = header =>
  isPatientOnly(header) || header.key === 'birthDate';

// A date, priority or location often ends the row, so it does not show which name is the patient's.
export const isBirthDateOrDiagnosis = header =>
  header.key === 'birthDate' || isDiagnosis(header);

// "Vorname" directly after the first "Nachname" continues the same name.
function startsName(headers, index) {
  const header = headers[index];
  const previousHeaders = headers.slice(0, index);
  return (
    isName(header) &&
    previousHeaders.some(isName) &&
    (header.followsGap ||
      !isName(previousHeaders.at(-1)) ||
      previousHeaders.some(({ key }) => key === header.key))
  );
}

/** Returns the index at which the list of `headers[nameIndex]` would begin. */
function findStartIndex(headers, nameIndex) {
  const leadingHeaders = takeRightWhile(
    headers.slice(0, nameIndex),
    header => !isName(header),
  );
  const gapIndex = headers.findLastIndex(
    (header, index) => index <= nameIndex && header.followsGap,
  );
  const isGapBetweenLists =
    gapIndex >= nameIndex - leadingHeaders.length &&
    intersectionBy(
      headers.slice(gapIndex, nameIndex),
      headers.slice(nameIndex),
      'key',
    ).length === 0;
  if (isGapBetweenLists) {
    return gapIndex;
  }
  // Columns such as "Nr." come before the name in both lists.
  const firstHeaders = takeWhile(headers, header => !isName(header));
  const repeatedHeaders = takeRightWhile(leadingHeaders, ({ key }) =>
    firstHeaders.some(header => header.key === key),
  );
  return nameIndex - repeatedHeaders.length;
}

export function describeHeaders(headerCells) {
  return headerCells.map((cell, index) => ({
    columnNumber: cell.columnNumber,
    text: cell.text.toLowerCase(),
    key: getHeaderKey(cell),
    followsGap: cell.columnNumber > headerCells[index - 1]?.columnNumber + 1,
  }));
}

/** Returns the index in `headers` at which the columns of each further person begin. */
export function findPersonStartIndexes(headers) {
  return headers.flatMap((header, index) =>
    startsName(headers, index) ? [findStartIndex(headers, index)] : [],
  );
}

/** True if `headers` include one such as "Name des Kindes". */
export function hasPatientNameHeader(headers) {
  return headers.some(header => isName(header) && hasPatientWord(header.text));
}

// A header row that names a person twice holds either two lists or a patient and a relative.
import { NAME_FIELDS } from '@nextword/domain/importMapping';
import intersectionBy from 'lodash/intersectionBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import xorBy from 'lodash/xorBy.js';
import { hasPatientWord, hasStaffWord, matchHeader } from './headerNames.js';
import { getHeaderKey } from './headerRows.js';

// A relative has a name, a birth date and a phone number too, but none of these.
const PATIENT_ONLY_KEYS = [
  'diagnosis',
  'priority',
  'addedDate',
  'locationName',
];
const CONTACT_TITLE = /[ck]onta[ck]t/i;

const isName = header => NAME_FIELDS.includes(header.key);
const findLastName = headers => headers.find(({ key }) => key === 'lastName');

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

function hasOtherPersonTitle(titleCells, startColumnNumber) {
  return titleCells.some(
    ({ text, columnNumber }) =>
      matchHeader(text)?.field === 'guardianName' ||
      (columnNumber >= startColumnNumber &&
        (hasStaffWord(text) || CONTACT_TITLE.test(text))),
  );
}

function areSeparateLists(left, right, titleCells) {
  const repeatedHeaders = intersectionBy(left, right, 'text');
  if (repeatedHeaders.some(({ key }) => PATIENT_ONLY_KEYS.includes(key))) {
    return true;
  }
  const [leftName, rightName] = [left, right].map(findLastName);
  if (!leftName || !rightName) {
    return false;
  }
  const hasEqualHeaders = xorBy(left, right, 'text').length === 0;
  const isSetApart =
    right[0].followsGap &&
    !right.every(isName) &&
    hasPatientWord(leftName.text) === hasPatientWord(rightName.text);
  return (
    (hasEqualHeaders || isSetApart) &&
    !hasOtherPersonTitle(titleCells, right[0].columnNumber)
  );
}

/**
 * Returns the number of the column at which a second list begins in `headerCells`, or undefined.
 * `titleCells` are the cells of the row above.
 */
export function findSecondListColumn(headerCells, titleCells) {
  const headers = headerCells.map((cell, index) => ({
    columnNumber: cell.columnNumber,
    text: cell.text.toLowerCase(),
    key: getHeaderKey(cell),
    followsGap: cell.columnNumber > headerCells[index - 1]?.columnNumber + 1,
  }));
  const startIndex = headers
    .flatMap((header, index) =>
      startsName(headers, index) ? [findStartIndex(headers, index)] : [],
    )
    .find(index =>
      areSeparateLists(
        headers.slice(0, index),
        headers.slice(index),
        titleCells,
      ),
    );
  return headers[startIndex]?.columnNumber;
}

// A header row that names a person twice holds either two lists or a patient and a relative.
import { NAME_FIELDS } from '@nextword/domain/importMapping';
import intersectionBy from 'lodash/intersectionBy.js';
import partition from 'lodash/partition.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import xorBy from 'lodash/xorBy.js';
import { hasPatientWord } from './headerNames.js';
import { getHeaderKey } from './headerRows.js';
import {
  getListTitle,
  isNonPatientTitle,
  isPatientTitle,
  isRelativeTitle,
  isStaffTitle,
} from './listTitles.js';

// A relative has a name, a birth date and a phone number too, but none of these.
const PATIENT_ONLY_KEYS = [
  'diagnosis',
  'priority',
  'addedDate',
  'locationName',
];

const isName = header => NAME_FIELDS.includes(header.key);
const isLastName = header => header.key === 'lastName';
const isDiagnosis = header => header.key === 'diagnosis';
const isPatientOnly = header => PATIENT_ONLY_KEYS.includes(header.key);
const isPatientDetail = header =>
  isPatientOnly(header) || header.key === 'birthDate';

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

function getTitles(left, right, titleCells) {
  const [leftCells, rightCells] = partition(
    titleCells,
    cell => cell.columnNumber < right[0].columnNumber,
  );
  const nextGapHeader = right.slice(1).find(header => header.followsGap);
  return {
    leftTitle: getListTitle({ titleCells: leftCells, headerCells: left }),
    rightTitle: getListTitle({ titleCells: rightCells, headerCells: right }),
    // A title can also be centred above the columns.
    hasNonPatientTitle: rightCells
      .filter(
        cell => cell.columnNumber < (nextGapHeader?.columnNumber ?? Infinity),
      )
      .slice(0, 1)
      .some(cell => isNonPatientTitle(cell.text)),
  };
}

// "Kinder" beside "Erwachsene" are two lists, whereas "Kind" begins the columns of one patient.
function areListTitles(leftTitle, rightTitle) {
  const isRightDated = /[\d:]/.test(rightTitle);
  return (
    isPatientTitle(rightTitle) ||
    Boolean(
      leftTitle && rightTitle && !isRightDated && !hasPatientWord(leftTitle),
    )
  );
}

/** True if `right` has headers that the columns of a relative would not have. */
function hasPatientHeaders(left, right, leftTitle) {
  const repeatedHeaders = intersectionBy(left, right, 'key');
  const extendsLeftHeaders =
    repeatedHeaders.length === left.length &&
    left.some(header => !isName(header) && header.key !== 'birthDate');
  const followsStaff =
    isStaffTitle(leftTitle) &&
    !left.some(isPatientDetail) &&
    right.some(isPatientDetail);
  return (
    right.some(isDiagnosis) ||
    repeatedHeaders.some(isPatientOnly) ||
    extendsLeftHeaders ||
    followsStaff
  );
}

function areSeparateLists(left, right, titleCells) {
  const repeatedHeaders = intersectionBy(left, right, 'text');
  if (repeatedHeaders.some(isDiagnosis)) {
    return true;
  }
  const { leftTitle, rightTitle, hasNonPatientTitle } = getTitles(
    left,
    right,
    titleCells,
  );
  const hasGap = right[0].followsGap;
  if (hasNonPatientTitle || isRelativeTitle(leftTitle)) {
    // A relative belongs to the patient of the row. findNonPatientTables handles a list of staff.
    return hasGap && isStaffTitle(rightTitle);
  }
  if (repeatedHeaders.some(isPatientOnly)) {
    return true;
  }
  if (!left.some(isLastName) || !right.some(isLastName)) {
    return false;
  }
  const hasEqualHeaders = xorBy(left, right, 'text').length === 0;
  const isSetApart =
    hasGap &&
    !right.every(isName) &&
    (hasPatientHeaders(left, right, leftTitle) ||
      areListTitles(leftTitle, rightTitle));
  return hasEqualHeaders || isSetApart;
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
  const startIndexes = headers.flatMap((header, index) =>
    startsName(headers, index) ? [findStartIndex(headers, index)] : [],
  );
  const startIndex = startIndexes.find(index => {
    // The headers of a third list say nothing about the second.
    const endIndex = startIndexes.find(
      laterIndex => laterIndex > index && headers[laterIndex].followsGap,
    );
    return areSeparateLists(
      headers.slice(0, index),
      headers.slice(index, endIndex),
      titleCells,
    );
  });
  return headers[startIndex]?.columnNumber;
}

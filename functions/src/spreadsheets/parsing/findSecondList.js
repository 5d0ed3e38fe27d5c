// A header row that names a person twice holds either two lists or a patient and a relative.
import intersectionBy from 'lodash/intersectionBy.js';
import partition from 'lodash/partition.js';
import xorBy from 'lodash/xorBy.js';
import { hasPatientWord } from './headerNames.js';
import {
  getListTitle,
  isNonPatientTitle,
  isPatientTitle,
  isRelativeTitle,
  isStaffTitle,
} from './listTitles.js';
import {
  describeHeaders,
  findPersonStartIndexes,
  hasPatientNameHeader,
  isBirthDateOrDiagnosis,
  isDiagnosis,
  isLastName,
  isName,
  isPatientDetail,
  isPatientOnly,
} from './personHeaders.js';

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
function hasPatientHeaders(left, right) {
  const repeatedHeaders = intersectionBy(left, right, 'key');
  const extendsLeftHeaders =
    repeatedHeaders.length === left.length &&
    left.some(header => !isName(header) && header.key !== 'birthDate');
  return (
    right.some(isDiagnosis) ||
    repeatedHeaders.some(isPatientOnly) ||
    extendsLeftHeaders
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
  const isLeftRelative = isRelativeTitle(leftTitle) && !left.some(isDiagnosis);
  if (hasNonPatientTitle || isLeftRelative) {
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
  const isSetApart = hasGap && !right.every(isName);
  if (areListTitles(leftTitle, rightTitle)) {
    return hasEqualHeaders || isSetApart;
  }
  // If only the right side describes a patient, the left side can hold staff or parents.
  if (!left.some(isPatientDetail) && right.some(isPatientDetail)) {
    if (isStaffTitle(leftTitle)) {
      return hasGap || !left.every(isName);
    }
    if (right.some(isBirthDateOrDiagnosis)) {
      return false;
    }
  }
  // Beside "Name des Kindes", "Name" can be a parent's.
  if (!hasPatientNameHeader(left) && hasPatientNameHeader(right)) {
    return false;
  }
  return hasEqualHeaders || (isSetApart && hasPatientHeaders(left, right));
}

/**
 * Returns the number of the column at which a second list begins in `headerCells`, or undefined.
 * `titleCells` are the cells of the row above.
 */
export function findSecondListColumn(headerCells, titleCells) {
  const headers = describeHeaders(headerCells);
  const startIndexes = findPersonStartIndexes(headers);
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

// After an empty column, a further person can be a parent or the patient of another list. Unless a
// title says which, that person's columns are "detached": they are imported only if the user maps them.
import sortBy from 'lodash/sortBy.js';
import { isPlausibleText } from './detectColumnFields.js';
import { isRelativeTitle } from './listTitles.js';
import {
  describeHeaders,
  findPersonStartIndexes,
  hasPatientNameHeader,
  isBirthDateOrDiagnosis,
  isLastName,
} from './personHeaders.js';

/** Returns the `headers` and the `title` of each person that an empty column sets apart. */
function splitIntoGroups({ titleCells, headerCells }) {
  const headers = describeHeaders(headerCells);
  const gapIndexes = findPersonStartIndexes(headers).filter(
    index => headers[index].followsGap,
  );
  return [0, ...gapIndexes].map((startIndex, groupIndex) => {
    const endIndex = gapIndexes[groupIndex];
    const titleCell = titleCells.find(
      ({ columnNumber }) =>
        (groupIndex === 0 ||
          columnNumber >= headers[startIndex].columnNumber) &&
        columnNumber < (headers[endIndex]?.columnNumber ?? Infinity),
    );
    return {
      headers: headers.slice(startIndex, endIndex),
      title: titleCell?.text ?? '',
    };
  });
}

function hasNames({ headers }, rows) {
  const columnNumbers = headers
    .filter(isLastName)
    .map(header => header.columnNumber);
  return rows.some(({ cells }) =>
    cells.some(
      cell =>
        columnNumbers.includes(cell.columnNumber) && isPlausibleText(cell),
    ),
  );
}

/** Returns `table` with `isDetached` on each of its `headerCells`. */
export function markDetachedColumns(table) {
  const groups = splitIntoGroups(table);
  // A title above only the first group, such as "Kontaktdaten", can be the title of the sheet.
  const hasGroupTitles = groups.slice(1).some(group => group.title !== '');
  const isTitledRelative = group =>
    hasGroupTitles && isRelativeTitle(group.title);
  const [, ...otherGroups] = sortBy(
    groups.filter(group => hasNames(group, table.rows)),
    // The patient's group sorts first.
    [
      isTitledRelative,
      group => !hasPatientNameHeader(group.headers),
      group => !group.headers.some(isBirthDateOrDiagnosis),
      group => isRelativeTitle(group.title),
    ],
  );
  const detachedColumnNumbers = otherGroups
    .filter(group => !isTitledRelative(group))
    .flatMap(group => group.headers.map(header => header.columnNumber));
  return {
    ...table,
    headerCells: table.headerCells.map(cell => ({
      ...cell,
      isDetached: detachedColumnNumbers.includes(cell.columnNumber),
    })),
  };
}

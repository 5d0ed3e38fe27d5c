import {
  COMBINED_NAME_FIELDS,
  DATE_FIELDS,
  hasNameFields,
  REPEATABLE_FIELDS,
} from '@nextword/domain/importMapping';
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { hasPatientWord, isNameHeaderField } from './headerNames.js';
import {
  isNonPatientTitle,
  isRelativeTitle,
  isStaffTitle,
} from './listTitles.js';
import { hasMostlyCommas, isHeadingText } from './sectionHeadings.js';

const YES_OR_NO = /^(x|ja|nein|yes|no)$/i;

/** Returns an example if most names lack a comma, because "Müller Mia" looks like "Mia Müller". */
export function findAmbiguousName(cells) {
  return hasMostlyCommas(cells)
    ? undefined
    : cells.find(
        ({ text }) =>
          /\s/.test(text) && !text.includes(',') && !isHeadingText(text),
      )?.text;
}

// "Name" is the last name beside "Vorname", the first name beside "Surname", and otherwise both.
function resolveNameField(column, headerFields) {
  const hasLastName = headerFields.includes('lastName');
  const hasFirstName = headerFields.includes('firstName');
  if (hasNameFields(headerFields)) {
    return null;
  }
  if (hasLastName || hasFirstName) {
    return hasFirstName ? 'lastName' : 'firstName';
  }
  return hasMostlyCommas(column.cells) ? 'lastFirstName' : 'firstLastName';
}

export function isPlausibleText(cell) {
  return cell.type !== 'number' && !YES_OR_NO.test(cell.text);
}

// "Patient" can hold numbers, "Kind" check marks, and "aufgenommen von" initials.
function hasPlausibleValues({ headerMatch, cells }) {
  return DATE_FIELDS.includes(headerMatch.field)
    ? cells.some(cell => /\d/.test(cell.text))
    : cells.some(isPlausibleText);
}

function getGroupHeader({ columnNumber }, groupCells) {
  return (
    groupCells.findLast(cell => cell.columnNumber <= columnNumber)?.text ?? ''
  );
}

/** Returns the columns with a known header, the best candidate for each field first. */
function rankColumns(columns, groupCells) {
  return sortBy(
    columns.filter(column => column.headerMatch),
    [
      column => !hasPlausibleValues(column),
      column => !column.headerMatch.isExact,
      column => Boolean(column.headerMatch.isGeneric),
      // Beside "Name des Kindes", "Name" is a parent's.
      column => !hasPatientWord(column.header),
      column => !hasPatientWord(getGroupHeader(column, groupCells)),
      column => isNonPatientTitle(getGroupHeader(column, groupCells)),
    ],
  );
}

// Beside "Name", a column "Kind" that has mostly single words holds the first names.
function getHeaderField(column, columns) {
  const { headerMatch, header, cells } = column;
  const hasFirstNames =
    /^(kind|child)$/i.test(header) &&
    columns.some(
      other => other !== column && isNameHeaderField(other.headerMatch.field),
    ) &&
    columns.every(other => other.headerMatch.field !== 'firstName') &&
    hasPlausibleValues(column) &&
    cells.filter(cell => /[\s,]/.test(cell.text)).length * 2 < cells.length;
  return hasFirstNames ? 'firstName' : headerMatch.field;
}

/** Leaves out the columns under a title such as "Team", if the headers name a second person. */
function omitStaffColumns(columns, groupCells) {
  const nameColumns = columns.filter(
    ({ headerMatch }) =>
      isNameHeaderField(headerMatch?.field) &&
      headerMatch.field !== 'firstName',
  );
  if (nameColumns.length < 2) {
    return columns;
  }
  const firstTitle = getGroupHeader(nameColumns[0], groupCells);
  return columns.filter(column => {
    const title = getGroupHeader(column, groupCells);
    return title === firstTitle || !isStaffTitle(title);
  });
}

/**
 * Leaves out the columns from a repeated name header on, if they repeat a detail too. splitTables
 * found no second list of patients there. If the title of the first columns is a relative's, it
 * leaves out those instead.
 */
function getPatientColumns(columns, groupCells) {
  const headers = columns.map(column => column.header.toLowerCase());
  const repeatedColumns = columns.filter(
    (column, index) =>
      column.headerMatch && headers.indexOf(headers[index]) < index,
  );
  const [[nameColumn], detailColumns] = partition(repeatedColumns, column =>
    isNameHeaderField(column.headerMatch.field),
  );
  if (!nameColumn) {
    return columns;
  }
  const title = getGroupHeader(nameColumn, groupCells);
  const firstTitle = getGroupHeader(columns[0], groupCells);
  // A parent's columns beside the child's repeat at most the name and the birth date.
  const repeatsDetail = detailColumns.some(
    column => column.headerMatch.field !== 'birthDate',
  );
  if (!repeatsDetail) {
    return columns;
  }
  const nameIndex = columns.indexOf(nameColumn);
  return isRelativeTitle(firstTitle) && !isNonPatientTitle(title)
    ? columns.slice(nameIndex)
    : difference(columns.slice(0, nameIndex), repeatedColumns);
}

/** Returns the field of each column that has a known header, by its letter. */
export function detectColumnFields(columns, groupCells) {
  const attachedColumns = columns.filter(column => !column.isDetached);
  const matchedColumns = rankColumns(
    getPatientColumns(
      omitStaffColumns(attachedColumns, groupCells),
      groupCells,
    ),
    groupCells,
  );
  const headerFields = matchedColumns.map(column =>
    getHeaderField(column, matchedColumns),
  );
  const isSplitName =
    headerFields.includes('lastName') && headerFields.includes('firstName');
  const columnFields = {};
  matchedColumns.forEach((column, index) => {
    const field = headerFields[index];
    const isRedundant =
      (headerFields.indexOf(field) < index &&
        !REPEATABLE_FIELDS.includes(field)) ||
      (isSplitName && COMBINED_NAME_FIELDS.includes(field));
    if (!isRedundant) {
      columnFields[column.letter] =
        field === 'name' ? resolveNameField(column, headerFields) : field;
    }
  });
  return columnFields;
}

import {
  COMBINED_NAME_FIELDS,
  hasNameFields,
  REPEATABLE_FIELDS,
} from '@nextword/domain/importMapping';
import { collapseWhitespace } from '@nextword/domain/text';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import { getColumnLetter } from './columnLetters.js';
import { detectDateOrder } from './dateValues.js';
import { matchHeader } from './headerNames.js';
import { enforceLimit } from './limits.js';

const DATE_FIELDS = ['birthDate', 'addedDate'];
const SAMPLE_COUNT = 3;
const MAX_DISPLAY_LENGTH = 60;

export function shortenText(text) {
  return truncate(collapseWhitespace(text), {
    length: MAX_DISPLAY_LENGTH,
    omission: '…',
  });
}

/** Returns the first distinct values of `cells`. */
export function getSamples(cells) {
  const samples = new Set();
  for (const { text } of cells) {
    if (samples.add(text).size === SAMPLE_COUNT) {
      break;
    }
  }
  return [...samples].map(shortenText);
}

function collectColumns(headerCells, rows) {
  const columns = new Map();
  function getColumn({ columnNumber }) {
    if (!columns.has(columnNumber)) {
      columns.set(columnNumber, {
        columnNumber,
        letter: getColumnLetter(columnNumber),
        header: '',
        cells: [],
      });
    }
    return columns.get(columnNumber);
  }
  for (const cell of headerCells) {
    getColumn(cell).header = shortenText(cell.text);
    getColumn(cell).headerMatch = matchHeader(cell.text);
  }
  for (const row of rows) {
    row.cells.forEach(cell => getColumn(cell).cells.push(cell));
  }
  enforceLimit('too_many_columns', columns.size);
  return sortBy([...columns.values()], 'columnNumber');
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
  const commaCount = column.cells.filter(cell =>
    cell.text.includes(','),
  ).length;
  return commaCount * 2 >= column.cells.length
    ? 'lastFirstName'
    : 'firstLastName';
}

function detectColumnFields(columns) {
  const matchedColumns = sortBy(
    columns.filter(column => column.headerMatch),
    [
      column => !column.headerMatch.isExact,
      // Of "Patient" with numbers and "Name" with text, the second has the names.
      column => column.cells.every(cell => cell.type === 'number'),
    ],
  );
  const headerFields = matchedColumns.map(column => column.headerMatch.field);
  const isSplitName =
    headerFields.includes('lastName') && headerFields.includes('firstName');
  const columnFields = {};
  matchedColumns.forEach((column, index) => {
    const { field } = column.headerMatch;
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

/**
 * Returns `{ columnNumber, letter, header, samples, field }` for each filled column. A date column
 * also has `dateOrder`, and `ambiguousDate` if its values do not settle that order.
 */
export function describeColumns(
  headerCells,
  rows,
  { columnFields, dateOrders = {} },
) {
  const columns = collectColumns(headerCells, rows);
  const fields = columnFields ?? detectColumnFields(columns);
  return columns.map(({ cells, headerMatch, ...column }) => {
    const field = fields[column.letter] ?? null;
    return {
      ...column,
      field,
      hasNotesHeader: headerMatch?.field === 'notes',
      samples: getSamples(cells),
      ...(DATE_FIELDS.includes(field) &&
        detectDateOrder(cells, dateOrders[column.letter])),
    };
  });
}

import {
  COMBINED_NAME_FIELDS,
  DATE_FIELDS,
} from '@nextword/domain/importMapping';
import { collapseWhitespace } from '@nextword/domain/text';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import { getColumnLetter } from './columnLetters.js';
import { detectDateOrder } from './dateValues.js';
import { detectColumnFields, findAmbiguousName } from './detectColumnFields.js';
import { isNameHeaderField, matchHeader } from './headerNames.js';
import { enforceLimit } from './limits.js';

const SAMPLE_COUNT = 3;
const MAX_DISPLAY_LENGTH = 60;
const STATUS_HEADER = /^(status|erledigt|done)\b/i;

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
    getColumn(cell).isDetached = cell.isDetached;
  }
  for (const row of rows) {
    row.cells.forEach(cell => getColumn(cell).cells.push(cell));
  }
  enforceLimit('too_many_columns', columns.size);
  return sortBy([...columns.values()], 'columnNumber');
}

/**
 * Returns `{ columnNumber, letter, header, samples, field }` for each filled column. A date column
 * also has `dateOrder`, and `ambiguousDate` if its values do not settle that order. A column with
 * both names has `ambiguousName` likewise. `groupCells` are the cells of the row above the headers.
 */
export function describeColumns(
  { groupCells, headerCells, rows },
  { columnFields, dateOrders = {} },
) {
  const columns = collectColumns(headerCells, rows);
  const fields = columnFields ?? detectColumnFields(columns, groupCells);
  return columns.map(({ cells, headerMatch, ...column }) => {
    const field = fields[column.letter] ?? null;
    return {
      ...column,
      field,
      hasNotesHeader: headerMatch?.field === 'notes',
      hasNameHeader: isNameHeaderField(headerMatch?.field),
      hasStatusHeader: STATUS_HEADER.test(column.header),
      samples: getSamples(cells),
      ...(COMBINED_NAME_FIELDS.includes(field) && {
        ambiguousName: shortenText(findAmbiguousName(cells) ?? '') || null,
      }),
      ...(DATE_FIELDS.includes(field) &&
        detectDateOrder(cells, dateOrders[column.letter])),
    };
  });
}

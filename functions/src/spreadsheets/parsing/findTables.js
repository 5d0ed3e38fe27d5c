import intersectionBy from 'lodash/intersectionBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import { isNameHeaderField, matchHeader } from './headerNames.js';
import { getHeaderTexts, isHeaderRow } from './headerRows.js';
import { HEADER_SEARCH_ROW_COUNT } from './limits.js';
import { readRows } from './readRows.js';

const WAITING_LIST_NAME = /wart|wait/i;
const ARCHIVE_NAME = /archiv|erledigt|\b(alt|old|done)\b/i;
const MIN_HEADER_FIELD_COUNT = 2;

// A patient's values can resemble headers too: "Stimmstörung", "dringend", "Mutter anrufen".
function countHeaderFields(row) {
  const fields = row.cells
    .map(cell => matchHeader(cell.text)?.field)
    .filter(Boolean);
  return fields.some(isNameHeaderField) ? new Set(fields).size : 0;
}

// For unknown headers: the first row that is about as wide as the table, unless it has data values.
function guessHeaderRow(topRows) {
  const maxCellCount = Math.max(...topRows.map(row => row.cells.length));
  const firstRow = topRows.find(row => row.cells.length > maxCellCount / 2);
  const hasData = firstRow.cells.some(cell => /\d\d|@/.test(cell.text));
  return hasData ? null : firstRow;
}

// A table with fewer known headers can begin higher. The row directly above the name headers is
// their group header instead.
function findHigherTable(topRows, { rowNumber, cells }) {
  const headerTexts = getHeaderTexts(cells);
  const nameCells = cells.filter(cell =>
    isNameHeaderField(matchHeader(cell.text)?.field),
  );
  return topRows.find(
    row =>
      row.rowNumber < rowNumber &&
      isHeaderRow(row.cells, headerTexts) &&
      (row.rowNumber < rowNumber - 1 ||
        intersectionBy(row.cells, nameCells, 'columnNumber').length === 0),
  );
}

function detectHeaderRow(sheet) {
  const bestRow = maxBy(sheet.topRows, countHeaderFields);
  const fieldCount = countHeaderFields(bestRow);
  const headerRow =
    fieldCount >= MIN_HEADER_FIELD_COUNT
      ? (findHigherTable(sheet.topRows, bestRow) ?? bestRow)
      : guessHeaderRow(sheet.topRows);
  return { ...sheet, fieldCount, headerRowNumber: headerRow?.rowNumber ?? 0 };
}

/** Returns the filled sheets, each with `topRows` and a `headerRowNumber` that is 0 for none. */
export function findTables(sheets) {
  return sheets
    .map(sheet => ({
      ...sheet,
      topRows: readRows(sheet, HEADER_SEARCH_ROW_COUNT),
    }))
    .filter(sheet => sheet.topRows.length > 0)
    .map(detectHeaderRow);
}

/** Returns the entry of `tables` that is most likely the waiting list. */
export function chooseTable(tables) {
  return sortBy(tables, [
    table => table.fieldCount < MIN_HEADER_FIELD_COUNT,
    table => table.isHidden,
    table => ARCHIVE_NAME.test(table.name),
    table => !WAITING_LIST_NAME.test(table.name),
    table => -table.fieldCount,
  ])[0];
}

import { NAME_FIELDS } from '@nextword/domain/importMapping';
import max from 'lodash/max.js';
import { matchHeader } from './headerNames.js';
import { enforceLimit } from './limits.js';

// The patient "Kind, Mia, dringend" has two cells of three that match a header.
const MIN_HEADER_CELL_RATIO = 0.7;

/** Returns the field of a known header, and otherwise the cell's text. */
function getHeaderKey({ text }) {
  const match = matchHeader(text);
  if (!match) {
    return text.toLowerCase();
  }
  return match.field === 'name' ? 'lastName' : match.field;
}

function isHeaderRow({ cells }, headerTexts) {
  const isRepeated = cell => headerTexts.has(cell.text.toLowerCase());
  if (cells.length < 2 || !cells.some(isRepeated)) {
    return false;
  }
  const headerCells = cells.filter(
    cell => isRepeated(cell) || matchHeader(cell.text)?.isExact,
  );
  const nameCount = headerCells.filter(cell =>
    NAME_FIELDS.includes(getHeaderKey(cell)),
  ).length;
  return (
    nameCount > 1 ||
    (nameCount === 1 &&
      headerCells.length >= cells.length * MIN_HEADER_CELL_RATIO)
  );
}

function moveCells(row, columnNumbers) {
  const cells = row.cells.map(cell => ({
    ...cell,
    columnNumber: columnNumbers.get(cell.columnNumber) ?? cell.columnNumber,
  }));
  return { ...row, cells };
}

/**
 * A sheet can have further tables below the first, each with its own column order. Returns `rows`
 * without their header rows, and with each cell in the first table's column of the same header.
 * `headerCells` gains a column for each header that the first table lacks.
 */
export function alignTables(firstHeaderCells, sheetRows) {
  const headerTexts = new Set(
    firstHeaderCells.map(cell => cell.text.toLowerCase()),
  );
  const headerCells = firstHeaderCells.map(cell => ({
    ...cell,
    key: getHeaderKey(cell),
  }));
  let lastColumnNumber = max(
    [firstHeaderCells, ...sheetRows.map(row => row.cells)].map(
      cells => cells.at(-1)?.columnNumber,
    ),
  );

  function mapColumnNumbers(cells) {
    const unusedCells = new Set(headerCells);
    return new Map(
      cells.map(cell => {
        const key = getHeaderKey(cell);
        const candidates = [...unusedCells].filter(
          header => header.key === key,
        );
        let target =
          candidates.find(({ text }) => text === cell.text) ?? candidates[0];
        if (!target) {
          lastColumnNumber += 1;
          target = { ...cell, key, columnNumber: lastColumnNumber };
          headerCells.push(target);
          enforceLimit('too_many_columns', headerCells.length);
        }
        unusedCells.delete(target);
        return [cell.columnNumber, target.columnNumber];
      }),
    );
  }

  const rows = [];
  let columnNumbers = null;
  for (const row of sheetRows) {
    if (isHeaderRow(row, headerTexts)) {
      columnNumbers = mapColumnNumbers(row.cells);
    } else {
      rows.push(columnNumbers ? moveCells(row, columnNumbers) : row);
    }
  }
  return { headerCells, rows };
}

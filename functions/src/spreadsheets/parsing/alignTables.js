import max from 'lodash/max.js';
import { getHeaderKey } from './headerRows.js';
import { joinNameColumns } from './joinNameColumns.js';
import { enforceLimit } from './limits.js';

function moveCells(row, columnNumbers, tableIndex) {
  const moveCell = cell => ({
    ...cell,
    tableIndex,
    columnNumber: columnNumbers.get(cell.columnNumber) ?? cell.columnNumber,
  });
  return {
    ...row,
    cells: row.cells.map(moveCell),
    comments: row.comments.map(moveCell),
  };
}

function getLastColumnNumber(tables) {
  return max(
    tables
      .flatMap(({ headerCells, rows }) => [
        headerCells,
        ...rows.map(row => row.cells),
      ])
      .map(cells => max(cells.map(cell => cell.columnNumber))),
  );
}

/**
 * Returns the `rows` of all `tables`, with each cell in the first table's column of the same header.
 * `headerCells` gains a column for each header that the first table lacks. The cells of the further
 * tables gain a `tableIndex`.
 */
export function alignTables(tables) {
  if (tables.length === 1) {
    return tables[0];
  }
  const [firstTable, ...otherTables] = joinNameColumns(tables);
  const headerCells = firstTable.headerCells.map(cell => ({
    ...cell,
    key: getHeaderKey(cell),
  }));
  let lastColumnNumber = getLastColumnNumber(tables);

  function mapColumnNumbers(cells) {
    const unusedCells = new Set(headerCells);
    return new Map(
      cells.map(cell => {
        const key = getHeaderKey(cell);
        const candidates = [...unusedCells].filter(
          header => header.key === key && header.isDetached === cell.isDetached,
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

  const otherRows = otherTables.flatMap((table, index) => {
    const columnNumbers = mapColumnNumbers(table.headerCells);
    return table.rows.map(row => moveCells(row, columnNumbers, index + 1));
  });
  return { headerCells, rows: [...firstTable.rows, ...otherRows] };
}

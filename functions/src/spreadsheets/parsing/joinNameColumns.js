import { getHeaderKey } from './headerRows.js';

function findHeader({ headerCells }, key) {
  return headerCells.find(
    cell => !cell.isDetached && getHeaderKey(cell) === key,
  );
}

function hasSplitNames(table) {
  return findHeader(table, 'lastName') && findHeader(table, 'firstName');
}

function hasCombinedNames(table) {
  return findHeader(table, 'lastName') && !findHeader(table, 'firstName');
}

function joinNames(table, headerText) {
  const nameColumnNumbers = ['lastName', 'firstName'].map(
    key => findHeader(table, key).columnNumber,
  );
  function joinCells(cells) {
    const nameCells = nameColumnNumbers.map(columnNumber =>
      cells.find(cell => cell.columnNumber === columnNumber),
    );
    const otherCells = cells.filter(cell => !nameCells.includes(cell));
    const nameCell = nameCells[0] ?? nameCells[1];
    if (!nameCell) {
      return cells;
    }
    const joinedCell = {
      ...nameCell,
      columnNumber: nameColumnNumbers[0],
      text: nameCells.map(cell => cell?.text).join(', '),
      isInherited: nameCells.every(cell => cell?.isInherited),
    };
    return [joinedCell, ...otherCells];
  }
  return {
    headerCells: joinCells(table.headerCells).map(cell =>
      cell.columnNumber === nameColumnNumbers[0]
        ? { ...cell, text: headerText }
        : cell,
    ),
    rows: table.rows.map(row => ({ ...row, cells: joinCells(row.cells) })),
  };
}

/** If one of `tables` has both names in one column, gives the others such a column too. */
export function joinNameColumns(tables) {
  const combinedTable = tables.find(hasCombinedNames);
  if (!combinedTable) {
    return tables;
  }
  // A joined header "Nachname, Vorname" would impose its order on the names without a comma.
  const { text } = findHeader(combinedTable, 'lastName');
  return tables.map(table =>
    hasSplitNames(table) ? joinNames(table, text) : table,
  );
}

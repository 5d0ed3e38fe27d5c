// A table is `{ titleCells, headerCells, rows }`, where `titleCells` are the row above the headers.
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import xorBy from 'lodash/xorBy.js';
import { markDetachedColumns } from './detachedColumns.js';
import { findSecondListColumn } from './findSecondList.js';
import { matchHeader } from './headerNames.js';
import {
  areMostlyHeaders,
  getHeaderTexts,
  hasRepeatedHeader,
  isHeaderCell,
  isHeaderRow,
  isNameHeader,
} from './headerRows.js';
import { enforceLimit } from './limits.js';
import { findNonPatientTables } from './nonPatientTables.js';
import { hasValues } from './readRows.js';

function getKnownHeaders({ headerCells }) {
  return headerCells.filter(cell => matchHeader(cell.text)?.isExact);
}

/** A section is a table that holds two lists if it has a `splitColumnNumber`. */
function createSection({ titleCells, headerCells }) {
  return {
    titleCells,
    headerCells,
    rows: [],
    knownHeaders: getKnownHeaders({ headerCells }),
    splitColumnNumber: findSecondListColumn(headerCells, titleCells),
  };
}

/** Returns the `splitColumnNumber` if `cells` hold the headers of a list beside the section's own. */
function findLowerListColumn({ knownHeaders }, cells, headerTexts) {
  const isHeader = cell => isHeaderCell(cell, headerTexts);
  const isLeft = cell => cell.columnNumber < knownHeaders[0]?.columnNumber;
  const isRight = cell => cell.columnNumber > knownHeaders.at(-1)?.columnNumber;
  const ownCells = cells.filter(cell => !isLeft(cell) && !isRight(cell));
  const isWiderTable =
    areMostlyHeaders(ownCells, headerTexts) ||
    (hasRepeatedHeader(ownCells, headerTexts) &&
      areMostlyHeaders(cells, headerTexts));
  if (isWiderTable) {
    return undefined;
  }
  if (isHeaderRow(cells.filter(isRight), headerTexts)) {
    return cells.filter(isRight).find(isHeader).columnNumber;
  }
  return isHeaderRow(cells.filter(isLeft), headerTexts)
    ? cells.filter(isLeft).findLast(isHeader).columnNumber + 1
    : undefined;
}

// The headers of only one of two lists do not end the other.
function startsSection({ splitColumnNumber }, cells, headerTexts) {
  return (
    isHeaderRow(cells, headerTexts) &&
    (!splitColumnNumber ||
      partition(cells, cell => cell.columnNumber < splitColumnNumber).every(
        listCells => areMostlyHeaders(listCells, headerTexts),
      ))
  );
}

// Titles have empty cells between them, unlike the values of a patient.
function areTitles(cells) {
  return cells.every(
    (cell, index) =>
      cell.type === 'text' &&
      cell.columnNumber !== cells[index - 1]?.columnNumber + 1,
  );
}

/** Returns the titles of the `headerCells` that follow `section`. */
function findTitleCells(section, headerCells) {
  // The title of a list that begins lower can stand in the title or header row of its neighbour.
  const topRows = section.headerCells.some(isNameHeader)
    ? []
    : [section.titleCells, section.headerCells];
  const previousCells =
    section.rows.at(-1)?.cells ?? topRows.findLast(cells => cells.length > 0);
  if (previousCells && areTitles(previousCells)) {
    return previousCells;
  }
  const isContinuation =
    xorBy(section.headerCells, headerCells, 'text').length === 0;
  return isContinuation ? section.titleCells : [];
}

/** Sets `isAboveHeaders` on the last row of `section` if it directly precedes `headerRow`. */
function markRowAboveHeaders({ rows }, headerRow) {
  if (rows.at(-1)?.rowNumber === headerRow.rowNumber - 1) {
    rows[rows.length - 1] = { ...rows.at(-1), isAboveHeaders: true };
  }
}

function splitIntoSections(table, headerTexts) {
  const sections = [createSection(table)];
  for (const row of table.rows) {
    const { cells } = row;
    const section = sections.at(-1);
    const hasHeader = hasRepeatedHeader(cells, headerTexts);
    if (hasHeader) {
      section.splitColumnNumber ??= findLowerListColumn(
        section,
        cells,
        headerTexts,
      );
    }
    if (hasHeader && startsSection(section, cells, headerTexts)) {
      const titleCells = findTitleCells(section, cells);
      markRowAboveHeaders(section, row);
      sections.push(createSection({ titleCells, headerCells: cells }));
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}

function selectColumns({ titleCells, headerCells, rows }, isSelected) {
  return {
    titleCells: titleCells.filter(isSelected),
    headerCells: headerCells.filter(isSelected),
    rows: rows
      .map(row => ({
        ...row,
        cells: row.cells.filter(isSelected),
        comments: row.comments.filter(isSelected),
      }))
      .filter(row => hasValues(row.cells)),
  };
}

function splitIntoLists(section, headerTexts) {
  const { splitColumnNumber } = section;
  if (!splitColumnNumber) {
    return [section];
  }
  const lists = [
    selectColumns(section, cell => cell.columnNumber < splitColumnNumber),
    selectColumns(section, cell => cell.columnNumber >= splitColumnNumber),
  ];
  // A list that begins lower has no headers yet, and must not become the sheet's first table.
  return sortBy(lists, list => getKnownHeaders(list).length === 0)
    .flatMap(list => splitIntoSections(list, headerTexts))
    .flatMap(listSection => splitIntoLists(listSection, headerTexts));
}

/**
 * A sheet can have further tables below and beside `firstTable`, whose rows include theirs. Returns
 * the `tables` of patients, from top to bottom and from left to right, the `nonPatientTables`, and
 * `hasAdjacentLists` if lists stand side by side and none is left out.
 */
export function splitTables(firstTable) {
  const columnNumbers = new Set();
  for (const { cells } of [
    { cells: firstTable.headerCells },
    ...firstTable.rows,
  ]) {
    cells.forEach(cell => columnNumbers.add(cell.columnNumber));
  }
  enforceLimit('too_many_columns', columnNumbers.size);

  const headerTexts = getHeaderTexts(firstTable.headerCells);
  const sections = splitIntoSections(firstTable, headerTexts);
  const tables = sections
    .flatMap(section => splitIntoLists(section, headerTexts))
    .filter((table, index) => index === 0 || table.rows.length > 0);
  const nonPatientTables = findNonPatientTables(tables);
  return {
    tables: difference(tables, nonPatientTables).map(markDetachedColumns),
    nonPatientTables,
    hasAdjacentLists:
      nonPatientTables.length === 0 &&
      sections.some(section => section.splitColumnNumber),
  };
}

import { createRejection } from '../common/errors.js';
import { alignTables } from './parsing/alignTables.js';
import { collectPatients } from './parsing/collectPatients.js';
import { describeColumns, getSamples } from './parsing/describeColumns.js';
import { chooseTable, findTables } from './parsing/findTables.js';
import { enforceLimit } from './parsing/limits.js';
import { loadSheets } from './parsing/loadSheets.js';
import { buildNonPatientReports } from './parsing/nonPatientTables.js';
import { readRows } from './parsing/readRows.js';
import { splitTables } from './parsing/splitTables.js';

function requireTable(tables, sheetName) {
  const table = sheetName
    ? tables.find(({ name }) => name === sheetName)
    : chooseTable(tables);
  if (!table) {
    throw createRejection(
      'invalid-argument',
      'file_empty',
      'buffer has no filled sheet that matches sheetName',
    );
  }
  return table;
}

/**
 * Reads the patients of one sheet of an .xlsx file. The result has what collectPatients returns, and
 * describes the sheet and its columns for the preview.
 *
 * @param {Buffer} buffer
 * @param {object} options Only `today` is required. The layout options override what is detected.
 * @param {Set<string>} options.storedKeys The duplicate keys of the practice's patients.
 * @param {Set<string>} options.locationKeys The keys of the practice's location names.
 * @param {string} options.sheetName
 * @param {number} options.headerRowNumber 0 for a sheet with no header row.
 * @param {object} options.columnFields The field of each column, by its letter.
 * @param {object} options.dateOrders The order of each ambiguous date column, by its letter.
 */
export async function parseWorkbook(
  buffer,
  { today, storedKeys = new Set(), locationKeys = new Set(), ...layout },
) {
  const tables = findTables(await loadSheets(buffer));
  const table = requireTable(tables, layout.sheetName);
  const headerRowNumber = layout.headerRowNumber ?? table.headerRowNumber;

  const filledRows = readRows(table);
  const headerRow = filledRows.find(row => row.rowNumber === headerRowNumber);
  const groupRow = filledRows.find(
    row => row.rowNumber === headerRowNumber - 1,
  );
  const groupCells = groupRow?.cells ?? [];
  const {
    tables: sheetTables,
    nonPatientTables,
    hasAdjacentLists,
  } = splitTables({
    titleCells: groupCells,
    headerCells: headerRow?.cells ?? [],
    rows: filledRows.filter(row => row.rowNumber > headerRowNumber),
  });
  const { headerCells, rows } = alignTables(sheetTables);
  const nonPatientReports = nonPatientTables.flatMap(buildNonPatientReports);
  const rowCount = rows.length + nonPatientReports.length;
  enforceLimit('too_many_rows', table.isTruncated ? Infinity : rowCount);

  const columns = describeColumns({ groupCells, headerCells, rows }, layout);
  const { patients, skippedRows, warnings } = collectPatients(rows, columns, {
    today,
    storedKeys,
    locationKeys,
    isDate1904: table.isDate1904,
  });
  return {
    sheetNames: tables.map(({ name }) => name),
    sheetName: table.name,
    topRows: table.topRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      samples: getSamples(cells),
    })),
    headerRowNumber,
    rowCount,
    hasAdjacentLists,
    columns,
    patients,
    skippedRows: [...skippedRows, ...nonPatientReports],
    warnings,
  };
}

import { shortenText } from './describeColumns.js';
import { getHeaderKey, isNameHeader } from './headerRows.js';
import { getListTitle, isNonPatientTitle } from './listTitles.js';

function hasDiagnosisHeader({ headerCells }) {
  return headerCells.some(cell => getHeaderKey(cell) === 'diagnosis');
}

/**
 * Returns those of `tables` that list staff or relatives. A title such as "Therapeutin Vogt" names
 * the owner of a patient list instead if the table repeats the first table's diagnosis column, or
 * if every table has such a title.
 */
export function findNonPatientTables(tables) {
  const nameTables = tables.filter(table =>
    table.headerCells.some(isNameHeader),
  );
  const nonPatientTables = nameTables.filter(
    table =>
      isNonPatientTitle(getListTitle(table)) &&
      ![table, nameTables[0]].every(hasDiagnosisHeader),
  );
  return nonPatientTables.length < nameTables.length ? nonPatientTables : [];
}

/** Returns an entry of `skippedRows` for each row of `table`. */
export function buildNonPatientReports(table) {
  const title = shortenText(getListTitle(table));
  const nameColumnNumbers = table.headerCells
    .filter(isNameHeader)
    .map(cell => cell.columnNumber);
  return table.rows.map(({ rowNumber, cells }) => ({
    kind: 'error',
    rowNumber,
    name: shortenText(
      cells
        .filter(cell => nameColumnNumbers.includes(cell.columnNumber))
        .map(cell => cell.text)
        .join(' '),
    ),
    issues: [{ code: 'non_patient_list', text: title }],
  }));
}

import { getDuplicateKey } from '@nextword/domain/duplicates';
import { hasNameFields, NAME_FIELDS } from '@nextword/domain/importMapping';
import { shortenText } from './describeColumns.js';
import { readPatient } from './readPatient.js';
import { classifyBareRows } from './sectionHeadings.js';

const TOTAL_LABEL = /^(summe|gesamt|insgesamt|anzahl|total):?$/i;

/** Drops repeated headers and unused numbered rows, and joins the rows that a merged name spans. */
function getPatientRows(rows, columnsByNumber) {
  const getColumn = cell => columnsByNumber.get(cell.columnNumber);
  const patientRows = [];
  for (const row of rows) {
    const ownCells = row.cells.filter(cell => !cell.isInherited);
    const nameCells = row.cells.filter(cell =>
      NAME_FIELDS.includes(getColumn(cell).field),
    );
    const hasFullName = hasNameFields(
      nameCells.map(cell => getColumn(cell).field),
    );
    const isRepeatedHeader =
      hasFullName &&
      nameCells.every(
        cell => shortenText(cell.text) === getColumn(cell).header,
      );
    const isUnused = ownCells.every(
      cell => cell.type !== 'text' && getColumn(cell).field === null,
    );

    if (
      hasFullName &&
      patientRows.length > 0 &&
      nameCells.every(cell => cell.isInherited)
    ) {
      patientRows.at(-1).cells.push(...ownCells);
      patientRows.at(-1).comments.push(...row.comments);
    } else if (!isRepeatedHeader && !isUnused) {
      patientRows.push({
        ...row,
        cells: [...row.cells],
        comments: [...row.comments],
      });
    }
  }
  return patientRows;
}

function findNameError({ lastName, firstName, birthDate }) {
  const hasLetters = /[\p{L}\d]/u.test([lastName, firstName].join(''));
  if (!hasLetters || (TOTAL_LABEL.test(lastName) && !birthDate)) {
    return { code: 'name_missing' };
  }
  if (!lastName) {
    return { code: 'last_name_missing' };
  }
  return firstName ? null : { code: 'first_name_missing' };
}

function findDuplicate(key, storedKeys, rowNumbersByKey) {
  if (storedKeys.has(key)) {
    return { code: 'already_stored' };
  }
  return rowNumbersByKey.has(key)
    ? { code: 'repeated_row', result: rowNumbersByKey.get(key) }
    : null;
}

function buildRowReport(kind, { rowNumber }, { firstName, lastName }, issues) {
  return {
    kind,
    rowNumber,
    name: [firstName, lastName].filter(Boolean).join(' '),
    issues,
  };
}

function buildHeadingReport({ rowNumber, cells }) {
  const texts = cells
    .filter(cell => cell.type === 'text' && !cell.isInherited)
    .map(cell => cell.text);
  return {
    kind: 'error',
    rowNumber,
    name: shortenText(texts.join(' ')),
    issues: [{ code: 'section_heading' }],
  };
}

/**
 * Returns the `patients` to add, the `skippedRows` and the `warnings` about added rows. The last two
 * hold `{ kind, rowNumber, name, issues }`, where `kind` is 'error', 'duplicate' or 'warning'.
 */
export function collectPatients(
  rows,
  columns,
  { today, isDate1904, storedKeys, locationKeys },
) {
  const columnsByNumber = new Map(
    columns.map(column => [column.columnNumber, column]),
  );
  const hasAddedDateColumn = columns.some(({ field }) => field === 'addedDate');
  const rowNumbersByKey = new Map();
  const result = { patients: [], skippedRows: [], warnings: [] };
  const patientRows = getPatientRows(rows, columnsByNumber);
  const bareRowKinds = classifyBareRows(
    patientRows,
    columnsByNumber,
    locationKeys,
  );

  for (const row of patientRows) {
    if (bareRowKinds.get(row) === 'heading') {
      result.skippedRows.push(buildHeadingReport(row));
      continue;
    }
    const { patient, warnings } = readPatient(row, columnsByNumber, {
      today,
      isDate1904,
      hasAddedDateColumn,
    });
    const nameError = findNameError(patient);
    if (nameError) {
      result.skippedRows.push(
        buildRowReport('error', row, patient, [nameError]),
      );
      continue;
    }
    const key = getDuplicateKey(patient);
    const duplicate = findDuplicate(key, storedKeys, rowNumbersByKey);
    if (duplicate) {
      result.skippedRows.push(
        buildRowReport('duplicate', row, patient, [duplicate]),
      );
      continue;
    }
    rowNumbersByKey.set(key, row.rowNumber);
    result.patients.push(patient);
    if (bareRowKinds.get(row) === 'uncertain') {
      warnings.unshift({ code: 'name_only' });
    }
    if (warnings.length > 0) {
      result.warnings.push(buildRowReport('warning', row, patient, warnings));
    }
  }
  return result;
}

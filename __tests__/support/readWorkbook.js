import ExcelJS from 'exceljs';

export function loadWorkbook(base64) {
  return new ExcelJS.Workbook().xlsx.load(Buffer.from(base64, 'base64'));
}

function readRows(worksheet) {
  return worksheet
    .getRows(1, worksheet.rowCount)
    .map(row =>
      worksheet.columns.map(column => row.getCell(column.number).value),
    );
}

/**
 * Resolves with `{ [sheetName]: rows }`, header row included. An empty cell is null, and a date
 * cell is a Date whose UTC fields are what Excel shows.
 */
export async function readWorkbook(base64) {
  const { worksheets } = await loadWorkbook(base64);
  return Object.fromEntries(
    worksheets.map(worksheet => [worksheet.name, readRows(worksheet)]),
  );
}

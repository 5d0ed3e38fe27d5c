import ExcelJS from 'exceljs';

/** Resolves with the .xlsx file of `{ sheetName: rows }`. `editWorkbook` can format it first. */
export function buildWorkbook(rowsBySheetName, editWorkbook) {
  const workbook = new ExcelJS.Workbook();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  editWorkbook?.(workbook);
  return workbook.xlsx.writeBuffer();
}

/** Returns a header row and `rowCount` distinct patients. */
export function buildPatientRows(rowCount) {
  return [
    [
      'Last name',
      'First name',
      'Birth date',
      'Phone',
      'E-mail',
      'Diagnosis',
      'Priority',
      'Location',
      'Added',
    ],
    ...Array.from({ length: rowCount }, (unused, index) => [
      `Müller ${index + 1}`,
      'Mia',
      new Date(Date.UTC(2010, 0, 1 + (index % 3000))),
      `0171 ${3920000 + index}`,
      `mia${index + 1}@example.org`,
      'Articulation',
      'Normal',
      null,
      new Date(Date.UTC(2024, 0, 1 + (index % 365))),
    ]),
  ];
}

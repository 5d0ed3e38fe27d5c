import { PassThrough } from 'node:stream';
import { buffer as readStream } from 'node:stream/consumers';
import { getWallClockDate } from '@nextword/domain/spreadsheets';

const DATE_FORMATS = { en: 'dd/mm/yyyy', de: 'dd.mm.yyyy' };
const TEXT_FORMAT = '@';

const HEADER_HEIGHT = 22;
const HEADER_STYLE = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF005F73' } },
  alignment: { vertical: 'middle' },
};

function getColumnStyle(type = 'text', language) {
  const numberFormats = {
    text: TEXT_FORMAT,
    date: DATE_FORMATS[language],
    dateTime: `${DATE_FORMATS[language]} hh:mm`,
  };
  return {
    numFmt: numberFormats[type],
    alignment: { vertical: 'top', wrapText: type === 'text' },
  };
}

// exceljs writes a Date's UTC fields, and writes every string as text, even one that starts with =.
function convertValue(value, type, timeZone) {
  if (value === null || value === undefined || value === '') {
    return undefined;
  }
  switch (type) {
    case 'date':
      return new Date(value);
    case 'dateTime':
      return getWallClockDate(value, timeZone);
    case 'number':
      return value;
    default:
      // In a cell, _x0041_ is the escape sequence for A.
      return String(value).replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_');
  }
}

function addSheet(workbook, { name, columns, rows }, { language, timeZone }) {
  const worksheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
  worksheet.columns = columns.map(({ header, width, type }) => ({
    header,
    width,
    style: getColumnStyle(type, language),
  }));
  worksheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: rows.length + 1, column: columns.length },
  };

  const headerRow = worksheet.getRow(1);
  headerRow.height = HEADER_HEIGHT;
  headerRow.eachCell(cell => {
    cell.style = HEADER_STYLE;
  });

  for (const values of rows) {
    const row = worksheet.addRow(
      columns.map(({ type }, index) =>
        convertValue(values[index], type, timeZone),
      ),
    );
    // exceljs serialises each style object once, so the cells of a column share theirs.
    row.eachCell((cell, columnNumber) => {
      cell.style = worksheet.getColumn(columnNumber).style;
    });
    row.commit();
  }
  worksheet.commit();
}

/**
 * Returns an .xlsx file as base64.
 *
 * @param {object[]} sheets Each is `{ name, columns: [{ header, width, type }], rows }`. A row is an
 *   array of values, with null for an empty cell. `type` is 'text' (the default), 'number', 'date'
 *   (a calendar date) or 'dateTime' (a timestamp, written as the time in `timeZone`).
 */
export async function writeWorkbook(sheets, { language, timeZone }) {
  // Imported on demand, so that functions without a workbook start quickly.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  // The streaming writer releases each committed row, and compresses with native zlib.
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    creator: 'Nextword',
    lastModifiedBy: 'Nextword',
    useSharedStrings: true,
    useStyles: true,
  });
  for (const sheet of sheets) {
    addSheet(workbook, sheet, { language, timeZone });
  }
  const [buffer] = await Promise.all([readStream(stream), workbook.commit()]);
  return buffer.toString('base64');
}

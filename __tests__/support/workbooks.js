import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../dev/seed/buildWorkbook';
import { parseWorkbook } from '../../functions/src/spreadsheets/parseWorkbook';

export const TODAY = '2027-01-08';
export const FIXTURE_DIRECTORY = '__tests__/fixtures/workbooks';

export function readFixture(fileName) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`);
}

/** Returns plain.xlsx with the XML of its worksheet replaced by `editXml(xml)`. */
export function editPlainFixture(editXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(readFixture('plain.xlsx'));
  parts[path] = strToU8(editXml(strFromU8(parts[path])));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

export function parseFile(buffer, options) {
  return parseWorkbook(buffer, { today: TODAY, ...options });
}

/** Parses a sheet that holds `rows`. `editWorksheet` can format it first. */
export async function parseRows(rows, { editWorksheet, ...options } = {}) {
  const buffer = await buildWorkbook({ List: rows }, workbook =>
    editWorksheet?.(workbook.worksheets[0]),
  );
  return parseFile(buffer, options);
}

/** Parses one otherwise complete patient for each of `values`, which go in column D. */
export function parseColumn(header, values, options) {
  return parseRows(
    [
      ['Last name', 'First name', 'Diagnosis', header],
      ...values.map((value, index) => [
        `Müller ${index}`,
        'Mia',
        'Lisp',
        value,
      ]),
    ],
    options,
  );
}

export function getIssueCodes(reports) {
  return reports.flatMap(report => report.issues.map(issue => issue.code));
}

/** Each of `lines` holds the cells of a row, separated by "|". */
export function parseLines(lines, options) {
  return parseRows(
    lines.map(line => line.split('|').map(text => text || null)),
    options,
  );
}

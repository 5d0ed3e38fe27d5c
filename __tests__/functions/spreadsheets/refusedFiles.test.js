import { zipSync } from 'fflate';
import times from 'lodash/times';
import {
  buildPatientRows,
  buildWorkbook,
} from '../../../dev/seed/buildWorkbook';
import { getRejectionCode } from '../../support/createHandlerContext';
import {
  editPlainFixture,
  parseFile,
  parseRows,
  readFixture,
} from '../../support/workbooks';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

function appendToSheetData(content) {
  return editPlainFixture(xml =>
    xml.replace('</sheetData>', `${content}</sheetData>`),
  );
}

test.each([
  [
    'a renamed CSV file',
    'file_not_xlsx',
    () => readFixture('renamed-csv.xlsx'),
  ],
  [
    'an OpenDocument file',
    'file_not_xlsx',
    () => Buffer.from(zipSync({ 'content.xml': new Uint8Array(1) })),
  ],
  ['an .xls file', 'file_is_xls', () => COMPOUND_FILE_HEADER],
  [
    'a password-protected file',
    'file_encrypted',
    () =>
      Buffer.concat([
        COMPOUND_FILE_HEADER,
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
  ],
  [
    'an incomplete download',
    'file_damaged',
    () => readFixture('plain.xlsx').subarray(0, 1500),
  ],
  [
    'an incomplete worksheet',
    'file_damaged',
    () => editPlainFixture(xml => xml.split('<row r="2"')[0]),
  ],
  ['a file of 0 bytes', 'file_empty', () => Buffer.alloc(0)],
  [
    'a workbook with no values',
    'file_empty',
    () => buildWorkbook({ List: [] }),
  ],
  [
    'a file above 10 MB',
    'file_too_large',
    () => Buffer.alloc(10 * 1024 * 1024 + 1),
  ],
  [
    'a file that inflates above 50 MB',
    'inflated_too_large',
    () => appendToSheetData(' '.repeat(50 * 1024 * 1024)),
  ],
  [
    'a file with 20 MB of cell data',
    'cell_data_too_large',
    () =>
      appendToSheetData(
        `<row><c t="str"><v>${'a'.repeat(21000)}</v></c></row>`.repeat(1000),
      ),
  ],
  [
    'a file with too many cells',
    'too_many_cells',
    () =>
      appendToSheetData(
        `<row>${'<c><v>1</v></c>'.repeat(100)}</row>`.repeat(2001),
      ),
  ],
  [
    'a sheet with 201 columns',
    'too_many_columns',
    () => appendToSheetData(`<row>${'<c><v>1</v></c>'.repeat(201)}</row>`),
  ],
  [
    'a sheet with 100,000 rows',
    'too_many_rows',
    () => appendToSheetData('<row><c><v>1</v></c></row>'.repeat(100000)),
  ],
  [
    'a file with 101 sheets',
    'too_many_sheets',
    () =>
      buildWorkbook(
        Object.fromEntries(times(101, index => [`Sheet ${index}`, []])),
      ),
  ],
  [
    'a sheet with 9 million characters',
    'too_much_text',
    () => buildWorkbook({ List: times(300, () => ['a'.repeat(30000)]) }),
  ],
])('%s is refused with %s', async (description, expectedCode, buildFile) => {
  expect(await getRejectionCode(parseFile(await buildFile()))).toBe(
    expectedCode,
  );
});

test('5,001 rows are refused, and the rejection names the limit', async () => {
  await expect(parseRows(buildPatientRows(5001))).rejects.toMatchObject({
    details: { code: 'too_many_rows', values: { limit: 5000 } },
  });
});

test('an oversized archive sheet does not block the import of another sheet', async () => {
  const buffer = await buildWorkbook({
    Archive: buildPatientRows(7000),
    List: buildPatientRows(2),
  });

  const { patients } = await parseFile(buffer);

  expect(patients).toHaveLength(2);
});

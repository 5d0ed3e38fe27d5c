import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import expectedResults from '../../fixtures/workbooks/expected.json';
import {
  editPlainFixture,
  FIXTURE_DIRECTORY,
  getIssueCodes,
  parseFile,
  readFixture,
  TODAY,
} from '../../support/workbooks';

const FILE_NAMES = Object.keys(expectedResults).filter(
  fileName => !expectedResults[fileName].rejected,
);

test.each(FILE_NAMES)('%s gives its expected patients', async fileName => {
  const { patients } = await parseFile(readFixture(fileName));

  expect(patients).toMatchObject(expectedResults[fileName].patients);
});

// A Jest worker cannot change its own time zone.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the samples give the same patients on a server in %s',
  async timeZone => {
    const script = `
    import { readFileSync } from 'node:fs';
    import { parseWorkbook } from './functions/src/spreadsheets/parseWorkbook.js';
    const results = process.argv.slice(1).map(path => parseWorkbook(readFileSync(path), { today: '${TODAY}' }));
    console.log(JSON.stringify(await Promise.all(results)));`;
    const paths = FILE_NAMES.map(
      fileName => `${FIXTURE_DIRECTORY}/${fileName}`,
    );

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--input-type=module', '--eval', script, ...paths],
      {
        env: { ...process.env, TZ: timeZone },
      },
    );

    expect(JSON.parse(stdout).map(result => result.patients)).toMatchObject(
      FILE_NAMES.map(fileName => expectedResults[fileName].patients),
    );
  },
);

test('skipped rows are listed with their Excel row numbers', async () => {
  const { skippedRows } = await parseFile(
    readFixture('practice-list-german.xlsx'),
  );

  expect(skippedRows).toEqual([
    {
      kind: 'error',
      rowNumber: 9,
      name: 'Jonas',
      issues: [{ code: 'last_name_missing' }],
    },
    {
      kind: 'duplicate',
      rowNumber: 10,
      name: 'mia MÜLLER',
      issues: [{ code: 'repeated_row', result: 5 }],
    },
  ]);
});

test.each([
  ['rows and cells without addresses', xml => xml.replace(/ r="\w+"/g, '')],
  ['single-quoted attributes', xml => xml.replaceAll('"', "'")],
  ['indented XML', xml => xml.replaceAll('><', '>\n  <')],
  [
    'a merged range down to the last row',
    xml =>
      xml.replace(
        '</sheetData>',
        '</sheetData><mergeCells><mergeCell ref="G1:XFD1048576"/></mergeCells>',
      ),
  ],
  [
    '50,000 formatted empty rows',
    xml =>
      xml.replace(
        '</sheetData>',
        `${'<row><c s="1"/><c s="1"></c></row>'.repeat(50000)}</sheetData>`,
      ),
  ],
  [
    'an inline string',
    xml =>
      xml.replace(
        /<c r="A2".*?<\/c>/,
        '<c r="A2" t="inlineStr"><is><t>Müller</t></is></c>',
      ),
  ],
])(
  'a worksheet with %s reads like the plain one',
  async (description, editXml) => {
    const { patients } = await parseFile(editPlainFixture(editXml));

    expect(patients).toMatchObject(expectedResults['plain.xlsx'].patients);
  },
);

test('a formula that was never calculated gives a warning', async () => {
  const buffer = editPlainFixture(xml =>
    xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2"><f>Other!A1</f><v/></c>'),
  );

  const { warnings } = await parseFile(buffer);

  expect(getIssueCodes(warnings)).toEqual(['formula_error']);
});

import { getIssueCodes, parseRows } from '../../support/workbooks';

const HEADERS = ['Nr.', 'Name', 'Vorname', 'Diagnose', 'Telefon', 'geb.'];
const MIA_ROW = [1, 'Müller', 'Mia', 'SES', '0711 123456', '15.03.2021'];

test.each([
  ['an empty row', []],
  ['a row of spaces', [null, ' ', '\u00a0']],
  ['a numbered row with no patient', [2]],
  ['a repeated header row', HEADERS],
])('%s is ignored', async (description, row) => {
  const { patients, skippedRows } = await parseRows([HEADERS, row, MIA_ROW]);

  expect(patients).toMatchObject([{ firstName: 'Mia' }]);
  expect(skippedRows).toEqual([]);
});

test.each([
  [[null, 'Summe', 1]],
  [[null, 'Gesamt:', '1 Kind']],
  [[null, '---', '---']],
])('the footer %j is listed as skipped', async row => {
  const { skippedRows } = await parseRows([HEADERS, MIA_ROW, row]);

  expect(skippedRows).toMatchObject([{ kind: 'error', rowNumber: 3 }]);
});

test('a duplicate is found whatever its case and spacing', async () => {
  const { skippedRows } = await parseRows([
    HEADERS,
    [1, 'von Müller', 'Mia', 'SES', null, '15.03.2021'],
    [2, ' VON  MÜLLER', 'mia ', 'SES', null, '2021-03-15'],
  ]);

  expect(skippedRows).toMatchObject([{ kind: 'duplicate', rowNumber: 3 }]);
});

test('the same name with another birth date is no duplicate', async () => {
  const { patients } = await parseRows([
    HEADERS,
    MIA_ROW,
    [2, 'Müller', 'Mia', 'SES', null, '16.03.2021'],
  ]);

  expect(patients).toHaveLength(2);
});

test('siblings share the cells that are merged over their rows', async () => {
  const { patients } = await parseRows(
    [HEADERS, MIA_ROW, [2, null, 'Ben', 'Stottern']],
    {
      editWorksheet(worksheet) {
        worksheet.mergeCells('B2:B3');
        worksheet.mergeCells('E2:E3');
      },
    },
  );

  expect(patients[1]).toMatchObject({
    lastName: 'Müller',
    firstName: 'Ben',
    phone: '0711 123456',
    birthDate: null,
  });
});

test('the rows that a merged name spans are one patient', async () => {
  const { patients, skippedRows } = await parseRows(
    [HEADERS, MIA_ROW, [null, null, null, null, '0171 5550123']],
    {
      editWorksheet(worksheet) {
        worksheet.mergeCells('B2:B3');
        worksheet.mergeCells('C2:C3');
      },
    },
  );

  expect(patients).toMatchObject([
    { phone: '0711 123456', notes: 'Telefon: 0171 5550123' },
  ]);
  expect(skippedRows).toEqual([]);
});

test.each([
  ['row_struck_through', { font: { strike: true } }],
  ['row_hidden', { hidden: true }],
])('a row is imported with the warning %s', async (expectedCode, rowFormat) => {
  const { patients, warnings } = await parseRows([HEADERS, MIA_ROW], {
    editWorksheet: worksheet => Object.assign(worksheet.getRow(2), rowFormat),
  });

  expect(patients).toHaveLength(1);
  expect(getIssueCodes(warnings)).toEqual([expectedCode]);
});

test('a comment on a cell goes into the notes', async () => {
  const { patients } = await parseRows([HEADERS, MIA_ROW], {
    editWorksheet(worksheet) {
      worksheet.getCell('E2').note = "Mutter & Vater, geht's ab 14 Uhr?";
    },
  });

  expect(patients[0].notes).toBe("Mutter & Vater, geht's ab 14 Uhr?");
});

test.each(['"', '-"-', 'dito'])(
  'the ditto mark %s takes the value above it, with a warning',
  async mark => {
    const { patients, warnings } = await parseRows([
      HEADERS,
      MIA_ROW,
      [2, mark, 'Ben', 'Stottern', mark],
    ]);

    expect(patients[1]).toMatchObject({
      lastName: 'Müller',
      phone: '0711 123456',
    });
    expect(getIssueCodes(warnings)).toEqual(['row_has_ditto']);
  },
);

test('a second table below the first is read by its own headers', async () => {
  const { patients } = await parseRows([
    HEADERS,
    MIA_ROW,
    [],
    ['Vorname', 'Nachname', 'Geburtsdatum', 'Diagnose', 'E-Mail'],
    ['Karl', 'Winter', '15.03.1950', 'Aphasie', 'karl@example.org'],
  ]);

  expect(patients).toMatchObject([
    { lastName: 'Müller', phone: '0711 123456', email: null },
    {
      lastName: 'Winter',
      firstName: 'Karl',
      birthDate: '1950-03-15',
      phone: null,
      email: 'karl@example.org',
    },
  ]);
});

test('the first table is read although the second has more known headers', async () => {
  const { patients } = await parseRows([
    ['Name', 'Vorname'],
    ['Winter', 'Karl'],
    HEADERS,
    MIA_ROW,
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Karl' },
    { firstName: 'Mia', diagnosis: 'SES' },
  ]);
});

test('a patient whose values match headers does not start a second table', async () => {
  const { patients } = await parseRows([
    ['Name', 'Vorname', 'Dringend'],
    ['Kind', 'Mia', 'dringend'],
  ]);

  expect(patients).toMatchObject([{ lastName: 'Kind', firstName: 'Mia' }]);
});

test.each([
  [
    ['Datum', 'Anmeldung telefonisch'],
    ['15.12.2026', '15.01.2026'],
  ],
  [
    ['aufgenommen von', 'Datum'],
    ['SB', '15.01.2026'],
  ],
])(
  'of the columns %j, the second is the added date',
  async (headers, values) => {
    const { patients } = await parseRows([
      ['Name', ...headers],
      ['Müller, Mia', ...values],
    ]);

    expect(patients[0].addedDate).toBe('2026-01-15');
  },
);

import { getIssueCodes, parseLines, parseRows } from '../../support/workbooks';

const HEADERS = ['Name', 'Diagnose'];
const MIA_ROW = ['Mia Müller', 'SES'];

test.each([
  'März 2026',
  'Stand: heute',
  'Gesamt: 12 Patienten',
  'Kinder vormittags',
  'Kinder, Montag',
  'KINDER VORMITTAGS',
  'Neue Anmeldungen',
  'Dringende Fälle',
  'Home Visits',
  'Noch nicht erreicht',
  'Rückruf offen',
  'Kinder, vormittags',
  'Hausbesuche (ab Mai)',
  'Montag (vormittags)',
  'März (2026)',
  'Team Nord',
  'Therapeutin Haas',
  '--- Frau Vogt ---',
])('the heading %j is skipped and listed', async text => {
  const { patients, skippedRows } = await parseRows([HEADERS, [text], MIA_ROW]);

  expect(patients).toMatchObject([{ firstName: 'Mia' }]);
  expect(skippedRows).toEqual([
    {
      kind: 'error',
      rowNumber: 2,
      name: text,
      issues: [{ code: 'section_heading' }],
    },
  ]);
});

test.each([
  ['merged across columns', worksheet => worksheet.mergeCells('A2:B2')],
  [
    'bold',
    worksheet => Object.assign(worksheet.getRow(2), { font: { bold: true } }),
  ],
])(
  'a heading that resembles a name is skipped if it is %s',
  async (description, editWorksheet) => {
    const { skippedRows } = await parseRows(
      [HEADERS, ['Bad Cannstatt'], MIA_ROW],
      { editWorksheet },
    );

    expect(getIssueCodes(skippedRows)).toEqual(['section_heading']);
  },
);

test('a heading that resembles a name is skipped among names with commas', async () => {
  const { skippedRows } = await parseRows([
    HEADERS,
    ['Bad Cannstatt'],
    ['Müller, Mia', 'SES'],
  ]);

  expect(getIssueCodes(skippedRows)).toEqual(['section_heading']);
});

test('a heading among names with commas is skipped even if another table has no commas', async () => {
  const { patients } = await parseLines([
    'Name|Diagnose',
    'Bad Cannstatt',
    'Müller, Mia|SES',
    'Name|Diagnose',
    'Karl Brandt|Aphasie',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Mia' }, { firstName: 'Karl' }]);
});

test('a heading that resembles a name is skipped directly above further headers', async () => {
  const { skippedRows } = await parseRows([
    HEADERS,
    MIA_ROW,
    ['Bad Cannstatt'],
    HEADERS,
    ['Karl Brandt', 'Aphasie'],
  ]);

  expect(getIssueCodes(skippedRows)).toEqual(['section_heading']);
});

test('a row with only a name is imported if an empty row separates it from further headers', async () => {
  const { patients } = await parseRows([
    HEADERS,
    MIA_ROW,
    ['Anna Freitag'],
    [],
    HEADERS,
    ['Karl Brandt', 'Aphasie'],
  ]);

  expect(patients).toHaveLength(3);
});

test.each([
  [
    'beside a running number',
    [
      ['Nr.', ...HEADERS],
      [1, 'Kinder vormittags'],
      [2, ...MIA_ROW],
    ],
  ],
  [
    'beside a remark',
    [
      [...HEADERS, 'Bemerkung'],
      ['Kinder vormittags', null, 'ab März'],
      MIA_ROW,
    ],
  ],
  [
    'in a list of names only',
    [['Name'], ['Kinder vormittags'], ['Mia Müller']],
  ],
  [
    'in both name columns',
    [
      ['Nachname', 'Vorname'],
      ['Kinder', 'vormittags'],
      ['Müller', 'Mia'],
    ],
  ],
])('a heading %s is no patient', async (description, rows) => {
  const { patients } = await parseRows(rows);

  expect(patients).toMatchObject([{ firstName: 'Mia' }]);
});

test('a heading is not the example for the order of names', async () => {
  const { columns } = await parseRows([
    HEADERS,
    ['Kinder vormittags'],
    MIA_ROW,
  ]);

  expect(columns[0].ambiguousName).toBe('Mia Müller');
});

test.each(['Anna Freitag', 'Karl von Stein', 'elif demir'])(
  'a row with only the name %j is imported with a warning',
  async name => {
    const { patients, warnings } = await parseRows([HEADERS, [name], MIA_ROW]);

    expect(patients).toHaveLength(2);
    expect(getIssueCodes(warnings)).toEqual(['name_only', 'diagnosis_missing']);
  },
);

test.each(['Omar bin Said', 'Lena meyer', 'Meyer, lena', 'Lia und Ben Vogt'])(
  'a row with only the name %j in sentence case is imported with a warning',
  async name => {
    const { patients, warnings } = await parseRows([HEADERS, [name], MIA_ROW]);

    expect(patients).toHaveLength(2);
    expect(getIssueCodes(warnings)).toContain('name_only');
  },
);

describe.each([
  'Klein, Paul (dringend)',
  'Paul Klein (Kita Sonnenschein)',
  'Paul Klein (5 J.)',
  'Kinder, Tim',
])('the name %j', name => {
  test.each([
    ['alone', null],
    ['beside a note', 'ruft zurück'],
  ])('is imported %s', async (description, note) => {
    const { patients } = await parseRows([
      [...HEADERS, 'Bemerkung'],
      [name, null, note],
      MIA_ROW,
    ]);

    expect(patients).toMatchObject([{ notes: note }, { diagnosis: 'SES' }]);
  });
});

test('a list of names only has no name_only warning', async () => {
  const { warnings } = await parseRows([['Name'], ['Mia Müller']]);

  expect(getIssueCodes(warnings)).toEqual(['diagnosis_missing']);
});

test('a patient whose name resembles a heading is imported if the row has another value', async () => {
  const { patients } = await parseRows([HEADERS, ['Mia Kinder', 'SES']]);

  expect(patients).toMatchObject([{ lastName: 'Kinder' }]);
});

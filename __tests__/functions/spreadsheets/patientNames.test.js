import { getIssueCodes, parseRows } from '../../support/workbooks';

const HEADERS = ['Name', 'Diagnose'];
const MIA = { lastName: 'Müller', firstName: 'Mia' };

test.each([
  [
    ['Name', 'Name des Kindes'],
    ['Sabine Vogt', 'Mia Müller'],
  ],
  [
    ['Name', 'Vorname', 'Name Kind', 'Vorname Kind'],
    ['Vogt', 'Sabine', 'Müller', 'Mia'],
  ],
  [
    ['Name', 'Kind'],
    ['Müller', 'Mia'],
  ],
  [
    ['Name', 'Kind'],
    ['Mia Müller', 'x'],
  ],
])(
  'the headers %j give the name of the child in %j',
  async (headers, values) => {
    const { patients } = await parseRows([headers, values]);

    expect(patients).toMatchObject([MIA]);
  },
);

test('the name columns below a group header "Kind" take precedence', async () => {
  const { patients } = await parseRows([
    ['Eltern', null, 'Kind'],
    ['Name', 'Vorname', 'Name', 'Vorname', 'Diagnose'],
    ['Vogt', 'Sabine', 'Müller', 'Mia', 'SES'],
  ]);

  expect(patients).toMatchObject([MIA]);
});

test.each([
  ['Müller Mia', 'Müller Mia'],
  ['Müller, Mia', null],
])('a column with %j has the ambiguousName %j', async (name, expectedName) => {
  const { columns } = await parseRows([HEADERS, [name, 'SES']]);

  expect(columns[0].ambiguousName).toBe(expectedName);
});

test('a name without a comma gives a warning in a column that has commas', async () => {
  const { warnings } = await parseRows([
    HEADERS,
    ['Müller, Mia', 'SES'],
    ['Elif Demir', 'SES'],
  ]);

  expect(warnings).toMatchObject([
    { rowNumber: 3, issues: [{ code: 'name_split' }] },
  ]);
});

test.each([
  'Frau Müller',
  'Müller, Mia und Ben',
  'Müller, Mia (5 J.)',
  'Mia Müller, 5 Jahre',
  'Müller, ?',
])('the name %j is imported with a warning', async name => {
  const { warnings } = await parseRows([HEADERS, [name, 'SES']]);

  expect(getIssueCodes(warnings)).toEqual(['name_unusual']);
});

test.each([
  ['Name', 'Paul Klein (Kita Sonnenschein)'],
  ['Name', 'Klein, Paul (Kita Sonnenschein)'],
  ['Name Vorname', 'Klein Paul (Kita Sonnenschein)'],
])(
  'under %j, the remark in %j follows the first name',
  async (header, name) => {
    const { patients } = await parseRows([
      [header, 'Diagnose'],
      [name, 'SES'],
    ]);

    expect(patients).toMatchObject([
      { lastName: 'Klein', firstName: 'Paul (Kita Sonnenschein)' },
    ]);
  },
);

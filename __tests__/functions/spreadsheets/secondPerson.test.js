import { parseLines, parseRows } from '../../support/workbooks';

const UNTITLED_LINES = [
  'Name|Geburtsdatum||Name|Telefon',
  'Müller, Mia|01.02.2019||Brandt, Karl|0711 123456',
];
const PHONE_COLUMN_FIELDS = { A: 'lastFirstName', B: 'birthDate', E: 'phone' };

function addComment(worksheet) {
  worksheet.getCell('E2').note = 'Ab 14 Uhr';
}

test('the columns of an untitled second person are left out', async () => {
  const { columns } = await parseLines(UNTITLED_LINES);

  expect(columns).toMatchObject([
    { letter: 'A', field: 'lastFirstName' },
    { letter: 'B', field: 'birthDate' },
    { letter: 'D', field: null, hasNameHeader: true },
    { letter: 'E', field: null },
  ]);
});

test('a comment on an untitled second person is left out', async () => {
  const { patients } = await parseLines(UNTITLED_LINES, {
    editWorksheet: addComment,
  });

  expect(patients).toMatchObject([{ firstName: 'Mia', notes: null }]);
});

test('columnFields imports a column of an untitled second person with its comments', async () => {
  const { patients } = await parseLines(UNTITLED_LINES, {
    editWorksheet: addComment,
    columnFields: PHONE_COLUMN_FIELDS,
  });

  expect(patients).toMatchObject([
    { firstName: 'Mia', phone: '0711 123456', notes: 'Ab 14 Uhr' },
  ]);
});

test('an untitled second person in a lower table does not fill the phone column of the first', async () => {
  const { patients } = await parseLines([
    'Name|Telefon',
    'Demir, Elif|0711 654321',
    ...UNTITLED_LINES,
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Elif', phone: '0711 654321' },
    { firstName: 'Mia', phone: null },
  ]);
});

test('a table below an untitled second person keeps its phone numbers', async () => {
  const { patients } = await parseLines([
    ...UNTITLED_LINES,
    'Name|Telefon',
    'Demir, Elif|0711 654321',
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Mia', phone: null },
    { firstName: 'Elif', phone: '0711 654321' },
  ]);
});

test('the first name of an untitled second person is not joined to the name of the patient', async () => {
  const { patients } = await parseLines([
    'Name|Diagnose',
    'Demir, Elif|Stottern',
    'Name|Diagnose||Name|Vorname',
    'Müller, Mia|SES||Brandt|Karl',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Elif' }, { firstName: 'Mia' }]);
});

test('under the sheet title "Kontaktdaten", a patient does not get the diagnosis of another', async () => {
  const { patients } = await parseLines([
    'Kontaktdaten',
    'Name|Diagnose||Name|Störungsbild',
    'Müller, Mia|SES||Brandt, Karl|Aphasie',
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Mia', diagnosis: 'SES', notes: null },
    { firstName: 'Karl', diagnosis: 'Aphasie', notes: null },
  ]);
});

test('under the sheet title "Kontaktdaten", a patient does not get the phone number of another', async () => {
  const { patients } = await parseLines([
    'Kontaktdaten',
    'Name|Geburtsdatum||Name|Geburtsdatum|Telefon',
    'Müller, Mia|01.02.2019||Brandt, Karl|03.04.1950|0711 123456',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Karl', phone: '0711 123456' }]);
});

test('a second person without an empty column gives the child a phone number', async () => {
  const { patients } = await parseLines([
    'Name|Geburtsdatum|Name|Telefon',
    'Müller, Mia|01.02.2019|Müller, Sabine|0711 123456',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Mia', phone: '0711 123456' }]);
});

test('a column "Patient" with numbers is no second person', async () => {
  const { patients } = await parseRows([
    ['Patient', 'Diagnose', null, 'Name', 'Telefon'],
    [17, 'SES', null, 'Müller, Mia', '0711 123456'],
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Mia', diagnosis: 'SES', phone: '0711 123456' },
  ]);
});

test.each([
  ['no title', ['Name|Telefon||Name|Diagnose']],
  ['the title of the sheet', ['Warteliste', 'Name|Telefon||Name|Diagnose']],
  [
    'a title two rows above it',
    ['Team', '', 'Name|Telefon||Name|Diagnose|Telefon'],
  ],
])(
  'a list of contacts on the left with %s adds no patient',
  async (description, topLines) => {
    const { patients } = await parseLines([
      ...topLines,
      'Vogt, Lena|0711 123456||Müller, Mia|SES',
    ]);

    expect(patients).toMatchObject([
      { firstName: 'Mia', diagnosis: 'SES', phone: null },
    ]);
  },
);

test('a parent on the left of "Name des Kindes" is no patient', async () => {
  const { patients } = await parseLines([
    'Name|Geburtsdatum||Name des Kindes|Diagnose',
    'Müller, Sabine|01.02.1990||Müller, Mia|SES',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Mia', birthDate: null }]);
});

test('a list of contacts on the left is imported if both lists have a title', async () => {
  const { patients } = await parseLines([
    'Erwachsene|||Kinder',
    'Name|Telefon||Name|Diagnose',
    'Brandt, Karl|0711 123456||Müller, Mia|SES',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Karl' }, { firstName: 'Mia' }]);
});

test.each([
  ['Kind|||Eltern', 'Anmeldung'],
  ['Kind|||Eltern', 'Geburtsdatum'],
  ['Warteliste', 'Anmeldung'],
])(
  'under %s, a column %s after the parent does not make the parent the patient',
  async (titleLine, header) => {
    const { patients } = await parseLines([
      titleLine,
      `Name|Alter||Name|Telefon|${header}`,
      'Müller, Mia|5||Müller, Sabine|0711 123456|01.03.2026',
    ]);

    expect(patients).toMatchObject([{ firstName: 'Mia' }]);
  },
);

test.each([
  ['Anmeldung', '01.03.2026'],
  ['Priorität', 'dringend'],
])(
  'a list is imported beside one that has the same headers and %s',
  async (header, value) => {
    const { patients } = await parseLines([
      `Name|Telefon||Name|Telefon|${header}`,
      `Müller, Mia|0711 111111||Brandt, Karl|0711 123456|${value}`,
    ]);

    expect(patients).toMatchObject([
      { firstName: 'Mia', phone: '0711 111111' },
      { firstName: 'Karl', phone: '0711 123456' },
    ]);
  },
);

import { getIssueCodes, parseColumn, parseRows } from '../../support/workbooks';

test.each([
  ['phone', '(0711) 12 34-56', '0711 12 34 56'],
  ['phone', '0171/0123456', '0171 0123456'],
  ['phone', '+49 (0)7141 / 123456', '+49 7141 123456'],
  ['phone', "'0171\u00a05550123", '0171 5550123'],
  ['phone', '–', null],
  ['email', ' Mia@Example.org\u200b', 'mia@example.org'],
  ['email', 'mailto:mia@example.org', 'mia@example.org'],
  ['priority', 'Dringend!', 'urgent'],
  ['priority', 'URGENT', 'urgent'],
  ['priority', 'hohe Priorität', 'high'],
  ['priority', '2 - High', 'high'],
  ['priority', 'nicht dringend', 'normal'],
  ['notes', 'First line\r\nSecond line', 'First line\nSecond line'],
])('the %s %j is read as %j', async (field, text, expectedValue) => {
  const { patients, warnings } = await parseColumn(field, [text]);

  expect(patients[0][field]).toBe(expectedValue);
  expect(warnings).toEqual([]);
});

test.each([
  ['phone', '0171 5550123 (Mutter)', '0171 5550123', 'partly_read'],
  ['phone', '0711/123456 / 0171 5550123', '0711 123456', 'partly_read'],
  ['phone', '0711 123456\n0171 5550123', '0711 123456', 'partly_read'],
  ['phone', 'ab 01.03.2027 über die Kita', null, 'unreadable'],
  ['phone', '12345 / 0171 5550123', '0171 5550123', 'partly_read'],
  ['phone', '0711 123456 14-16 Uhr', '0711 123456', 'partly_read'],
  ['phone', '0171 5550123 (8-12)', '0171 5550123', 'partly_read'],
  ['phone', '15.01.26', null, 'unreadable'],
  ['phone', '4,91716E+12', null, 'unreadable'],
  [
    'email',
    'mia@example.org; papa@example.org',
    'mia@example.org',
    'partly_read',
  ],
  ['email', 'mia mueller@example.org', null, 'unreadable'],
  ['email', 'mia,mueller@example.org', null, 'unreadable'],
  ['email', 'mia(at)example.org', null, 'unreadable'],
  ['priority', '1', 'normal', 'priority_unknown'],
])(
  'the %s %j gives %j, the warning %s and a note',
  async (field, text, expectedValue, expectedCode) => {
    const { patients, warnings } = await parseColumn(field, [text]);

    expect(patients).toMatchObject([
      { [field]: expectedValue, notes: `${field}: ${text}` },
    ]);
    expect(getIssueCodes(warnings)).toEqual([expectedCode]);
  },
);

test('a numeric phone number is kept with a warning, even in a cell with a date format', async () => {
  const { patients, warnings } = await parseColumn('Phone', [1715550123], {
    editWorksheet(worksheet) {
      worksheet.getCell('D2').numFmt = 'dd.mm.yyyy';
    },
  });

  expect(patients[0].phone).toBe('1715550123');
  expect(getIssueCodes(warnings)).toEqual(['phone_numeric']);
});

test.each(['123456', '0711'])(
  'the phone number %s is kept with a warning',
  async text => {
    const { patients, warnings } = await parseColumn('Phone', [text]);

    expect(patients[0].phone).toBe(text);
    expect(getIssueCodes(warnings)).toEqual(['phone_incomplete']);
  },
);

test.each([
  [0.625, '15:00'],
  [46096.625, '15.03.2026 15:00'],
])('the time cell %d is the note %s', async (serialNumber, expectedNotes) => {
  const { patients } = await parseColumn('Notes', [serialNumber], {
    editWorksheet(worksheet) {
      worksheet.getCell('D2').numFmt = 'hh:mm';
    },
  });

  expect(patients[0].notes).toBe(expectedNotes);
});

test('a check mark under "Dringend" is the priority urgent', async () => {
  const { patients } = await parseColumn('Dringend?', [
    'x',
    true,
    'nein',
    null,
  ]);

  expect(patients.map(patient => patient.priority)).toEqual([
    'urgent',
    'urgent',
    'normal',
    'normal',
  ]);
});

test('of two phone columns, the first filled one is used and the other becomes a note', async () => {
  const { patients } = await parseRows([
    ['Name', 'Vorname', 'Festnetz', 'Handy'],
    ['Müller', 'Mia', '0711 123456', '0171 5550123'],
    ['Demir', 'Elif', null, '0171 5550124'],
  ]);

  expect(patients).toMatchObject([
    { phone: '0711 123456', notes: 'Handy: 0171 5550123' },
    { phone: '0171 5550124', notes: null },
  ]);
});

test('a value above its length limit is shortened and kept whole in the notes', async () => {
  const { patients } = await parseColumn('Guardian', ['a'.repeat(101)]);

  expect(patients).toMatchObject([
    { guardianName: 'a'.repeat(100), notes: `Guardian: ${'a'.repeat(101)}` },
  ]);
});

test.each([
  ['Name', 'von der Heide, Anna Lena', 'von der Heide', 'Anna Lena', []],
  ['Name', 'Anna von der Heide', 'von der Heide', 'Anna', []],
  ['Name', 'Anna Lena Schmidt', 'Schmidt', 'Anna Lena', ['name_split']],
  [
    'Name, Vorname',
    'van Dijk Anna Lena',
    'van Dijk',
    'Anna Lena',
    ['name_split'],
  ],
])(
  'under "%s", "%s" has the last name "%s"',
  async (header, name, lastName, firstName, expectedCodes) => {
    const { patients, warnings } = await parseRows([
      [header, 'Diagnose'],
      [name, 'SES'],
    ]);

    expect(patients).toMatchObject([{ lastName, firstName }]);
    expect(getIssueCodes(warnings)).toEqual(expectedCodes);
  },
);

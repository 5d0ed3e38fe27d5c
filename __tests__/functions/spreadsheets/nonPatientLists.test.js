import { parseLines } from '../../support/workbooks';

describe.each([
  [
    'repeats the location',
    [
      '||||Team',
      'Name|Diagnose|Standort||Name|Standort',
      'Müller, Mia|SES|Nord||Vogt, Lena|Süd',
    ],
  ],
  [
    'has other name headers',
    [
      '||||Team',
      'Nachname|Vorname|Diagnose||Name|Telefon',
      'Müller|Mia|SES||Vogt, Lena|0711 123456',
    ],
  ],
  [
    'stands on the left',
    [
      'Team',
      'Name|Telefon||Name|Diagnose',
      'Vogt, Lena|0711 123456||Müller, Mia|SES',
    ],
  ],
  [
    'stands on the left without an empty column',
    [
      'Team',
      'Name|Telefon|Name|Diagnose',
      'Vogt, Lena|0711 123456|Müller, Mia|SES',
    ],
  ],
  [
    'stands on the left with equal headers',
    [
      'Team',
      'Name|Telefon||Name|Telefon',
      'Vogt, Lena|0711 123456||Müller, Mia',
    ],
  ],
  [
    'stands on the left of birth dates',
    [
      'Team',
      'Name|Telefon||Name|Geburtsdatum',
      'Vogt, Lena|0711 123456||Müller, Mia|01.02.2019',
    ],
  ],
  [
    'begins lower',
    [
      'Name|Diagnose',
      'Müller, Mia|SES||Team',
      '|||Name|Telefon',
      '|||Vogt, Lena|0711 123456',
    ],
  ],
  [
    'has its title in the header row',
    [
      'Name|Diagnose||Team',
      'Müller, Mia|SES||Name|Telefon',
      '|||Vogt, Lena|0711 123456',
    ],
  ],
  [
    'stands below',
    [
      'Name|Diagnose',
      'Müller, Mia|SES',
      'Team',
      'Name|Telefon',
      'Vogt, Lena|0711 123456',
    ],
  ],
])('a list of staff that %s', (description, lines) => {
  test('adds no patient and no phone number', async () => {
    const { patients } = await parseLines(lines);

    expect(patients).toMatchObject([{ firstName: 'Mia', phone: null }]);
  });

  test('is listed as skipped with its title', async () => {
    const { skippedRows } = await parseLines(lines);

    expect(skippedRows.at(-1)).toMatchObject({
      name: 'Vogt, Lena',
      issues: [{ code: 'non_patient_list', text: 'Team' }],
    });
  });
});

test.each([
  [
    'without an empty column',
    [
      '|||Team',
      'Nachname|Vorname|Diagnose|Name|Telefon',
      'Müller|Mia|SES|Vogt, Lena|0711 123456',
    ],
  ],
  [
    'under a centred title',
    [
      '|||||Team',
      'Nachname|Vorname|Diagnose||Name|Telefon',
      'Müller|Mia|SES||Vogt, Lena|0711 123456',
    ],
  ],
])('the phone number of staff %s is left out', async (description, lines) => {
  const { patients } = await parseLines(lines);

  expect(patients).toMatchObject([{ firstName: 'Mia', phone: null }]);
});

test('a parent between two lists is no patient', async () => {
  const { patients } = await parseLines([
    'Kinder|||Eltern|||Erwachsene',
    'Name|Diagnose||Name|Telefon||Name|Diagnose',
    'Müller, Mia|SES||Müller, Sabine|0711 123456||Brandt, Karl|Aphasie',
  ]);

  expect(patients).toMatchObject([
    { firstName: 'Mia', phone: '0711 123456', diagnosis: 'SES' },
    { firstName: 'Karl', phone: null, diagnosis: 'Aphasie' },
  ]);
});

test('a date beside the title of the sheet does not begin a second list', async () => {
  const { patients } = await parseLines([
    'Warteliste|||Stand: 01.01.2026',
    'Name|Geburtsdatum||Name|Telefon',
    'Müller, Mia|01.02.2019||Müller, Sabine|0711 123456',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Mia' }]);
});

test.each(['Kontaktiert', 'Erstkontakt', 'Schwarztal'])(
  'a table under the title %j holds patients',
  async title => {
    const { patients } = await parseLines([
      'Name|Telefon',
      'Müller, Mia|0711 123456',
      title,
      'Name|Telefon',
      'Brandt, Karl',
    ]);

    expect(patients).toMatchObject([
      { firstName: 'Mia' },
      { firstName: 'Karl' },
    ]);
  },
);

function parseSecondPerson(title) {
  return parseLines([
    `||||${title}`,
    'Name|Vorname|Geburtsdatum||Name|Vorname|Telefon',
    'Müller|Mia|01.02.2019||Müller|Sabine|0711 123456',
  ]);
}

test.each([
  'Eltern',
  'Eltern der Kinder',
  'Rechnungsempfänger',
  'Versicherter',
])(
  'a second person under the title %j gives the child a phone number',
  async title => {
    const { patients } = await parseSecondPerson(title);

    expect(patients).toMatchObject([
      { firstName: 'Mia', phone: '0711 123456' },
    ]);
  },
);

test.each(['Erzieherin', 'Logopädin', 'Kinderärztin'])(
  'a second person under the title %j gives the child nothing',
  async title => {
    const { patients } = await parseSecondPerson(title);

    expect(patients).toMatchObject([{ firstName: 'Mia', phone: null }]);
  },
);

test.each([
  [
    'repeat the date',
    [
      '||||Eltern',
      'Name|Diagnose|Datum||Name|Telefon|Datum',
      'Müller, Mia|SES|15.01.2026||Müller, Sabine|0711 123456|16.01.2026',
    ],
  ],
  [
    'come first',
    [
      'Eltern|||Kinder',
      'Name|Telefon||Name|Diagnose',
      'Müller, Sabine|0711 123456||Müller, Mia|SES',
    ],
  ],
  [
    'come first and repeat the phone',
    [
      'Eltern|||Kinder',
      'Name|Telefon||Name|Telefon',
      'Müller, Sabine|0711 123456||Müller, Mia',
    ],
  ],
  [
    'come before the date of the patient',
    [
      'Name|Geburtsdatum||Name|Telefon|Anmeldedatum',
      'Müller, Mia|01.02.2019||Müller, Sabine|0711 123456|15.01.2026',
    ],
  ],
])(
  'the columns of a parent that %s add no patient',
  async (description, lines) => {
    const { patients } = await parseLines(lines);

    expect(patients).toMatchObject([{ firstName: 'Mia' }]);
  },
);

test.each([
  [
    'repeats the diagnosis column',
    [
      '|||Therapeutin Haas',
      'Name|Diagnose||Name|Diagnose',
      'Müller, Mia|SES||Brandt, Karl|Aphasie',
    ],
  ],
  [
    'continues below repeated headers',
    [
      'Therapeutin Haas',
      'Name|Telefon',
      'Müller, Mia|0711 123456',
      'Name|Telefon',
      'Brandt, Karl',
    ],
  ],
  [
    'is called a waiting list',
    [
      '|||Warteliste Team Nord',
      'Name|Telefon||Name|Telefon',
      'Müller, Mia|||Brandt, Karl',
    ],
  ],
])(
  'a list under a staff title that %s holds patients',
  async (description, lines) => {
    const { patients } = await parseLines(lines);

    expect(patients).toMatchObject([
      { firstName: 'Mia' },
      { firstName: 'Karl' },
    ]);
  },
);

test.each(['Lehrerin', 'Lehrkraft'])(
  'a list with equal headers under the title %j adds no patient',
  async title => {
    const { patients } = await parseLines([
      `|||${title}`,
      'Name|Telefon||Name|Telefon',
      'Müller, Mia|||Vogt, Lena|0711 123456',
    ]);

    expect(patients).toMatchObject([{ firstName: 'Mia' }]);
  },
);

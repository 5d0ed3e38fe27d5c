import { buildPatientRows } from '../../../dev/seed/buildWorkbook';
import { getRejectionCode } from '../../support/createHandlerContext';
import { parseLines, parseRows } from '../../support/workbooks';

const MIA = { lastName: 'Müller', firstName: 'Mia', diagnosis: 'SES' };
const ELIF = { lastName: 'Demir', firstName: 'Elif', diagnosis: 'Stottern' };
const KARL = { lastName: 'Brandt', firstName: 'Karl', diagnosis: 'Aphasie' };

test.each([
  [
    'an empty column between them',
    [
      'Nachname|Vorname|Diagnose||Nachname|Vorname|Diagnose',
      'Müller|Mia|SES||Brandt|Karl|Aphasie',
      'Demir|Elif|Stottern',
    ],
  ],
  [
    'running numbers and no empty column',
    [
      'Nr.|Name|Diagnose|Nr.|Name|Diagnose',
      '1|Müller, Mia|SES|1|Brandt, Karl|Aphasie',
      '2|Demir, Elif|Stottern',
    ],
  ],
  [
    'titles, other headers and another column order',
    [
      'Kinder||||Erwachsene',
      'Nachname|Vorname|Diagnose||Störungsbild|Vorname|Name',
      'Müller|Mia|SES||Aphasie|Karl|Brandt',
      'Demir|Elif|Stottern',
    ],
  ],
  [
    'one name column on the left and two on the right',
    [
      'Name|Diagnose||Vorname|Nachname|Diagnose',
      'Müller, Mia|SES||Karl|Brandt|Aphasie',
      'Demir, Elif|Stottern',
    ],
  ],
  [
    'two name columns on the left and one on the right',
    [
      'Nachname|Vorname|Diagnose||Name, Vorname|Diagnose',
      'Müller|Mia|SES||Brandt, Karl|Aphasie',
      'Demir|Elif|Stottern',
    ],
  ],
  [
    'a date before each name',
    [
      'Datum|Name|Vorname|Diagnose|Datum|Name|Vorname|Diagnose',
      '15.01.2026|Müller|Mia|SES|16.01.2026|Brandt|Karl|Aphasie',
      '17.01.2026|Demir|Elif|Stottern',
    ],
  ],
  [
    'a third list',
    [
      'Name|Diagnose||Name|Diagnose||Name|Diagnose',
      'Mia Müller|SES||Elif Demir|Stottern||Karl Brandt|Aphasie',
    ],
  ],
  [
    'a right list that begins lower and has more columns',
    [
      'Name|Vorname|Diagnose',
      'Müller|Mia|SES||Name|Vorname|Diagnose|Telefon',
      'Demir|Elif|Stottern||Brandt|Karl|Aphasie',
    ],
  ],
  [
    'a left list that begins lower',
    [
      '||||Name|Vorname|Diagnose',
      'Name|Vorname|Diagnose||Müller|Mia|SES',
      'Brandt|Karl|Aphasie||Demir|Elif|Stottern',
    ],
  ],
  [
    'a further table below only one of them',
    [
      'Name|Vorname|Diagnose||Name|Vorname|Diagnose',
      'Müller|Mia|SES',
      'Vorname|Name|Diagnose||Brandt|Karl|Aphasie',
      'Elif|Demir|Stottern',
    ],
  ],
  [
    'one wide table below both',
    [
      'Name|Diagnose||Name|Diagnose',
      'Müller, Mia|SES||Demir, Elif|Stottern',
      'Name|Telefon|E-Mail|Diagnose',
      'Brandt, Karl|||Aphasie',
    ],
  ],
  [
    'one table above both',
    [
      'Name|Diagnose|Telefon',
      'Müller, Mia|SES',
      'Name|Diagnose||Name|Diagnose',
      'Demir, Elif|Stottern||Brandt, Karl|Aphasie',
    ],
  ],
])('lists side by side with %s are all read', async (description, lines) => {
  expect(await parseLines(lines)).toMatchObject({
    patients: [MIA, ELIF, KARL],
    skippedRows: [],
    hasAdjacentLists: true,
  });
});

test('values and comments stay with the patient of their own list', async () => {
  const { patients } = await parseLines(
    [
      'Name|Telefon||Name|Telefon|Bemerkung',
      'Müller, Mia|||Brandt, Karl|0711 123456|Hausbesuch',
    ],
    {
      editWorksheet(worksheet) {
        worksheet.getCell('E2').note = 'Ab 14 Uhr';
      },
    },
  );

  expect(patients).toMatchObject([
    { firstName: 'Mia', phone: null, notes: null },
    { firstName: 'Karl', phone: '0711 123456', notes: 'Hausbesuch\nAb 14 Uhr' },
  ]);
});

test.each([
  [
    'a parent below a title',
    [
      'Kind|||Eltern',
      'Name|Telefon||Name|Telefon',
      'Müller, Mia|||Vogt, Sabine|0711 123456',
    ],
  ],
  [
    'a parent without a title',
    [
      'Name|Diagnose|Telefon|Name|Telefon',
      'Müller, Mia|SES||Vogt, Sabine|0711 123456',
    ],
  ],
  [
    'the staff',
    [
      '|||Team',
      'Name|Diagnose||Name|Telefon',
      'Müller, Mia|SES||Vogt, Lena|0711 123456',
    ],
  ],
  [
    'a formula that joins both names',
    ['Nachname|Vorname|Diagnose||Name, Vorname', 'Müller|Mia|SES||Müller, M.'],
  ],
])('the name column of %s adds no patient', async (description, lines) => {
  expect(await parseLines(lines)).toMatchObject({
    patients: [{ firstName: 'Mia' }],
    hasAdjacentLists: false,
  });
});

test('a list of staff beside the patients adds nothing to them', async () => {
  const { patients } = await parseLines([
    '|||Team',
    'Name|Diagnose||Name|Telefon',
    'Müller, Mia|SES||Vogt, Lena|0711 123456',
  ]);

  expect(patients).toMatchObject([{ phone: null, notes: null }]);
});

test('a list without last names does not take those of the list beside it', async () => {
  const { patients, skippedRows } = await parseLines([
    'Vorname|Diagnose||Nachname|Vorname|Diagnose',
    'Mia|SES||Brandt|Karl|Aphasie',
  ]);

  expect(patients).toMatchObject([KARL]);
  expect(skippedRows).toMatchObject([{ name: 'Mia' }]);
});

test.each([
  [
    'the titles of two groups',
    'Kinder|||Erwachsene',
    'Kind|Geburtsdatum||Name|Telefon',
  ],
  [
    'the titles of two towns',
    'Stuttgart|||Esslingen',
    'Name|Geburtsdatum||Name|Telefon',
  ],
  [
    'the titles of two therapists',
    'Therapeutin Vogt|||Therapeutin Haas',
    'Name|Geburtsdatum||Name|Telefon',
  ],
  [
    'the titles of two professions',
    'Ergotherapie|||Logopädie',
    'Name|Geburtsdatum||Name|Telefon',
  ],
  [
    'the titles of two insurances',
    'Kasse|||Privatversicherte',
    'Name|Geburtsdatum||Name|Telefon',
  ],
  [
    'a diagnosis on the right only',
    '',
    'Kind|Geburtsdatum||Name|Telefon|Diagnose',
  ],
])(
  'with %s, each patient keeps their own phone number',
  async (description, titleLine, headerLine) => {
    const { patients } = await parseLines([
      titleLine,
      headerLine,
      'Müller, Mia|01.02.2019||Brandt, Karl|0711 123456',
    ]);

    expect(patients).toMatchObject([
      { firstName: 'Mia', phone: null },
      { firstName: 'Karl', phone: '0711 123456' },
    ]);
  },
);

test('a child does not take the diagnosis of the adult in the same row', async () => {
  const { patients } = await parseLines([
    'Kinder|||Erwachsene',
    'Kind|Geburtsdatum||Name|Telefon|Diagnose',
    'Müller, Mia|01.02.2019||Brandt, Karl|0711 123456|Aphasie',
  ]);

  expect(patients).toMatchObject([{ firstName: 'Mia', diagnosis: null }, KARL]);
});

describe.each([
  [
    'two name columns on the left',
    [
      'Nachname|Vorname|Diagnose||Name|Diagnose',
      'Müller|Mia|SES||Karl Brandt|Aphasie',
      'Demir|Elif|Stottern',
    ],
  ],
  [
    'two name columns on the right',
    [
      'Name|Diagnose||Nachname|Vorname|Diagnose',
      'Karl Brandt|Aphasie||Müller|Mia|SES',
      '|||Demir|Elif|Stottern',
    ],
  ],
  [
    'names with commas',
    [
      'Name|Diagnose||Name|Diagnose',
      'Müller, Mia|SES||Karl Brandt|Aphasie',
      'Demir, Elif|Stottern',
    ],
  ],
])('names without a comma beside %s', (description, lines) => {
  test('are read with the first name first', async () => {
    const { patients } = await parseLines(lines);

    expect(patients).toEqual(
      expect.arrayContaining(
        [MIA, ELIF, KARL].map(patient => expect.objectContaining(patient)),
      ),
    );
  });

  test('make the preview ask for their order', async () => {
    const { columns } = await parseLines(lines);

    expect(columns[0].ambiguousName).toBe('Karl Brandt');
  });
});

test('the row limit applies to the lists together', async () => {
  const rows = buildPatientRows(2501).map(row => [...row, ...row]);

  expect(await getRejectionCode(parseRows(rows))).toBe('too_many_rows');
});

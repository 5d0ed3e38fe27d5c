import { buildWorkbook } from '../../../dev/seed/buildWorkbook';
import { matchHeader } from '../../../functions/src/spreadsheets/parsing/headerNames';
import { parseFile, parseRows } from '../../support/workbooks';

const MIA = { lastName: 'Müller', firstName: 'Mia' };

test.each([
  [
    'lastName',
    ['NACHNAME', 'Last_Name', 'Surname', 'Familienname', 'Nachname des Kindes'],
  ],
  [
    'firstName',
    ['Vorname*', 'firstName', "Patient's first name", 'Vorname (Pflichtfeld)'],
  ],
  [
    'lastFirstName',
    ['Name, Vorname', 'Last name, First name', 'Name / Vorname'],
  ],
  ['firstLastName', ['Vor- und Nachname', 'First and last name']],
  [
    'birthDate',
    [
      'geb.',
      'Geb.-Datum',
      'geb. am',
      'D.O.B.',
      'Date of birth',
      'Geburts-\ndatum',
      'Geburtsdatum (TT.MM.JJJJ)',
    ],
  ],
  [
    'phone',
    ['Tel.-Nr.', 'Telefon 1', 'Handy Mutter', 'Phone number', 'Mobile'],
  ],
  ['email', ['E-Mail', 'eMail-Adresse', 'Mail Eltern', 'Email address']],
  [
    'diagnosis',
    ['Störungsbild', 'Diagnose/ICD', 'Anmeldegrund', 'Reason for referral'],
  ],
  ['priority', ['Prio', 'Priorität', 'Dringlichkeit', 'Urgency']],
  ['locationName', ['Standort', 'Location name', 'Praxis']],
  [
    'addedDate',
    [
      'Added date',
      'Date added',
      'Anmeldedatum',
      'angemeldet am',
      'Datum',
      'Wartet seit',
      'Anruf am',
      'Tel. Anfrage am',
    ],
  ],
  [
    'guardianName',
    [
      'Erziehungsberechtigte/r',
      'Name der Mutter',
      'Parent/Guardian',
      'Guardian name',
    ],
  ],
  ['notes', ['Bemerkungen', 'Notiz', 'Comments']],
  [
    undefined,
    [
      'Nr.',
      '#',
      'Tel. Kinderarzt',
      'Geburtsort',
      'Krankenkasse',
      'Wartetage',
      'Ort',
      'Referred by',
      'Archive reason',
      'Rezept seit',
      'In Behandlung seit',
      'Aufnahme durch',
      'Geburtsdatum Mutter',
      'Diagnosedatum',
      'tel. erreichbar',
      'Mail gesendet',
      'von',
    ],
  ],
])('matchHeader gives field %s for %j', (expectedField, headers) => {
  expect(headers.map(header => matchHeader(header)?.field)).toEqual(
    headers.map(() => expectedField),
  );
});

test.each([
  [
    ['Vorname', 'Name'],
    ['Mia', 'Müller'],
  ],
  [
    ['Name', 'Surname'],
    ['Mia', 'Müller'],
  ],
  [
    ['Name', 'Diagnose'],
    ['Müller, Mia', 'SES'],
  ],
  [
    ['Patient', 'Diagnose'],
    ['Mia Müller', 'SES'],
  ],
  [
    ['Name Vorname', 'Diagnose'],
    ['Müller Mia', 'SES'],
  ],
  [
    ['Patient #', 'Name', 'Diagnosis'],
    [17, 'Mia Müller', 'Lisp'],
  ],
  [
    ['Nachname', 'Vorname', 'Name, Vorname'],
    ['Müller', 'Mia', 'Mia M.'],
  ],
])('the headers %j give the name in %j', async (headers, values) => {
  const { patients } = await parseRows([headers, values]);

  expect(patients).toMatchObject([MIA]);
});

test('a header of two rows with merged cells is read as one', async () => {
  const { patients } = await parseRows(
    [
      ['Kind', null, 'Diagnose'],
      ['Vorname', 'Nachname'],
      ['Mia', 'Müller', 'SES'],
    ],
    {
      editWorksheet(worksheet) {
        worksheet.mergeCells('A1:B1');
        worksheet.mergeCells('C1:C2');
      },
    },
  );

  expect(patients).toMatchObject([{ ...MIA, diagnosis: 'SES' }]);
});

test('each column has sample values, and an unknown one has no field', async () => {
  const { columns } = await parseRows([
    ['Nachname', 'Vorname', 'Kasse'],
    ['Müller', 'Mia', 'AOK'],
    ['Demir', 'Elif', 'AOK'],
  ]);

  expect(columns).toMatchObject([
    {
      letter: 'A',
      header: 'Nachname',
      field: 'lastName',
      samples: ['Müller', 'Demir'],
    },
    { letter: 'B', field: 'firstName' },
    { letter: 'C', header: 'Kasse', field: null, samples: ['AOK'] },
  ]);
});

test('a sheet without a header row keeps its first patient', async () => {
  const { patients } = await parseRows([['Müller', 'Mia', '15.03.2021']], {
    columnFields: { A: 'lastName', B: 'firstName', C: 'birthDate' },
  });

  expect(patients).toMatchObject([{ ...MIA, birthDate: '2021-03-15' }]);
});

test('a patient whose values resemble headers is not taken for the header row', async () => {
  const { headerRowNumber } = await parseRows([
    ['Müller', 'Mia', '15.03.2021', 'SES'],
    [
      'Demir',
      'Elif',
      '05.09.2019',
      'Stimmstörung',
      'dringend',
      'Mutter anrufen',
    ],
  ]);

  expect(headerRowNumber).toBe(0);
});

test('headers in another language are not imported as a patient', async () => {
  const { patients } = await parseRows(
    [
      ['Nom', 'Prénom'],
      ['Müller', 'Mia'],
    ],
    {
      columnFields: { A: 'lastName', B: 'firstName' },
    },
  );

  expect(patients).toMatchObject([MIA]);
});

describe('a workbook with several sheets', () => {
  const buildFile = () =>
    buildWorkbook({
      Hinweise: [['Bitte nichts löschen']],
      Team: [
        ['Name', 'Vorname', 'Telefon'],
        ['Vogt', 'Lena'],
      ],
      'Warteliste alt': [
        ['Name', 'Vorname'],
        ['Brandt', 'Karl'],
      ],
      Warteliste: [
        ['Name', 'Vorname'],
        ['Müller', 'Mia'],
      ],
      Tabelle5: [],
    });

  test('opens on the waiting list and offers the other filled sheets', async () => {
    expect(await parseFile(await buildFile())).toMatchObject({
      sheetName: 'Warteliste',
      sheetNames: ['Hinweise', 'Team', 'Warteliste alt', 'Warteliste'],
    });
  });

  test('reads the sheet that sheetName gives', async () => {
    const { patients } = await parseFile(await buildFile(), {
      sheetName: 'Warteliste alt',
    });

    expect(patients).toMatchObject([{ lastName: 'Brandt' }]);
  });
});

import { getIssueCodes, parseColumn } from '../../support/workbooks';

test.each([
  new Date(Date.UTC(2019, 2, 15, 23, 30)),
  '2019-03-15',
  '2019-03-15T00:00:00+01:00',
  '2019/3/15',
  '15.03.2019',
  '15. 3. 19',
  '15,03,2019',
  '*15.03.2019',
  '15/03/2019',
  '3/15/19',
  '15-03-2019',
  '15.03.2019 14:30',
  'Fr., 15.03.2019',
  '15. März 2019',
  '15. Mrz 19',
  '15-Mar-19',
  'March 15, 2019',
  'Friday, 15th of March 2019',
  20190315,
  15032019,
])('%j is the birth date 2019-03-15', async value => {
  const { patients, warnings } = await parseColumn('Birth date', [value]);

  expect(patients[0].birthDate).toBe('2019-03-15');
  expect(warnings).toEqual([]);
});

test('a two-digit birth year is in the latest century that is not in the future', async () => {
  const { patients } = await parseColumn('geb.', [
    '08.01.27',
    '09.01.27',
    '29.02.00',
  ]);

  expect(patients.map(patient => patient.birthDate)).toEqual([
    '2027-01-08',
    '1927-01-09',
    '2000-02-29',
  ]);
});

test.each([
  '31.02.2019',
  '15.13.2019',
  '15.03.219',
  '15.03.',
  'März 2019',
  '5 Jahre',
  2019,
])(
  'the unreadable birth date %j gives a warning and goes into the notes',
  async value => {
    const { patients, warnings } = await parseColumn('geb.', [value]);

    expect(patients).toMatchObject([
      { birthDate: null, notes: `geb.: ${value}` },
    ]);
    expect(getIssueCodes(warnings)).toEqual(['unreadable']);
  },
);

test('an added date in the future is not moved to the previous century', async () => {
  const { patients, warnings } = await parseColumn('Anmeldung', ['15.02.27']);

  expect(patients).toMatchObject([
    { addedDate: null, notes: 'Anmeldung: 15.02.27' },
  ]);
  expect(getIssueCodes(warnings)).toEqual([
    'date_in_future',
    'added_date_missing',
  ]);
});

test.each([
  ['März 2026', '2026-03-01'],
  ['03/2026', '2026-03-01'],
  [46096, '2026-03-15'],
  [new Date(Date.UTC(1905, 6, 18)), '1905-07-18'],
])(
  'the added date %j is read as %s, with a warning',
  async (value, expectedDate) => {
    const { patients, warnings } = await parseColumn('Anmeldung', [value]);

    expect(patients[0].addedDate).toBe(expectedDate);
    expect(getIssueCodes(warnings)).toEqual(['date_uncertain']);
  },
);

test.each([
  ['25/12/2019', '2020-04-03'],
  ['12/25/2019', '2020-03-04'],
])(
  '%s in the column settles 03/04/2020 as %s',
  async (otherDate, expectedDate) => {
    const { patients, columns } = await parseColumn('DOB', [
      '03/04/2020',
      otherDate,
    ]);

    expect(patients[0].birthDate).toBe(expectedDate);
    expect(columns[3].ambiguousDate).toBeNull();
  },
);

test.each([
  [['03/04/2020']],
  [['03/04/2020', '14.07.2020']],
  [['03/04/2020', '25/12/2019', '12/25/2019']],
])('the column %j is reported as ambiguous', async values => {
  const { columns } = await parseColumn('DOB', values);

  expect(columns[3]).toMatchObject({
    dateOrder: 'day_first',
    ambiguousDate: '03/04/2020',
  });
});

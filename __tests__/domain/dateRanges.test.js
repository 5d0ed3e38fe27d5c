import {
  dateRangeSchema,
  getPresetRanges,
  listMonths,
} from '@nextword/domain/dateRanges';

test('listMonths includes partly covered months across a year boundary', () => {
  expect(
    listMonths({ startDate: '2026-12-31', endDate: '2027-03-01' }),
  ).toEqual(['2026-12-01', '2027-01-01', '2027-02-01', '2027-03-01']);
});

test('getPresetRanges counts the current month as one of the last months', () => {
  expect(getPresetRanges('2027-04-30')).toEqual({
    last3Months: { startDate: '2027-02-01', endDate: '2027-04-30' },
    last6Months: { startDate: '2026-11-01', endDate: '2027-04-30' },
    last12Months: { startDate: '2026-05-01', endDate: '2027-04-30' },
    thisYear: { startDate: '2027-01-01', endDate: '2027-04-30' },
    lastYear: { startDate: '2026-01-01', endDate: '2026-12-31' },
  });
});

test.each([
  ['2027-01-05', '2027-01-05'],
  ['2017-01-01', '2026-12-31'],
])('dateRangeSchema accepts %s to %s', (startDate, endDate) => {
  expect(dateRangeSchema.safeParse({ startDate, endDate }).success).toBe(true);
});

test.each([
  ['2027-01-05', '2027-01-04', 'validation.rangeReversed'],
  ['2017-01-01', '2027-01-01', 'validation.rangeTooLong'],
  ['31.02.2027', '2027-03-01', 'validation.dateInvalid'],
])(
  'dateRangeSchema rejects %s to %s with %s',
  (startDate, endDate, expectedMessage) => {
    const { error } = dateRangeSchema.safeParse({ startDate, endDate });

    expect(error.issues).toMatchObject([{ message: expectedMessage }]);
  },
);

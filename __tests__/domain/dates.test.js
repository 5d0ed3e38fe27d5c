import {
  addDays,
  calculateAge,
  getCalendarDate,
  getNoonTimestamp,
  getStartOfDay,
  isCalendarDate,
} from '@nextword/domain/dates';
import fc from 'fast-check';

test.each([
  ['2027-01-08T22:59:59.999Z', 'Europe/Berlin', '2027-01-08'],
  ['2027-01-08T23:00:00.000Z', 'Europe/Berlin', '2027-01-09'],
  ['2027-07-08T21:59:59.999Z', 'Europe/Berlin', '2027-07-08'],
  ['2027-07-08T22:00:00.000Z', 'Europe/Berlin', '2027-07-09'],
  ['2027-01-08T23:00:00.000Z', 'Europe/Lisbon', '2027-01-08'],
])('getCalendarDate of %s in %s is %s', (isoTime, timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse(isoTime), timeZone)).toBe(expectedDate);
});

test('getCalendarDate agrees with Intl', () => {
  const timestamps = fc.integer({
    min: Date.UTC(2015, 0, 1),
    max: Date.UTC(2035, 0, 1),
  });
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'Europe/London',
    'Asia/Kolkata',
    'America/New_York',
  );

  fc.assert(
    fc.property(timestamps, timeZones, (timestamp, timeZone) => {
      expect(getCalendarDate(timestamp, timeZone)).toBe(
        new Date(timestamp).toLocaleDateString('sv', { timeZone }),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('getStartOfDay uses the offset that applies after the clocks change', () => {
  expect(getStartOfDay('2027-03-29', 'Europe/Berlin')).toBe(
    Date.parse('2027-03-28T22:00:00Z'),
  );
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-15', 28)).toBe('2028-03-14');
});

test.each([
  ['2021-03-15', '2027-03-14', 5],
  ['2021-03-15', '2027-03-15', 6],
  ['2020-02-29', '2027-02-28', 6],
  ['2020-02-29', '2027-03-01', 7],
])('calculateAge of %s on %s is %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '08.01.2027', ''])(
  'isCalendarDate rejects %j',
  value => {
    expect(isCalendarDate(value)).toBe(false);
  },
);

test.each([
  ['2027-03-28', 'Europe/Berlin', '2027-03-28T12:00+02:00'],
  ['2027-10-31', 'Europe/Berlin', '2027-10-31T12:00+01:00'],
  ['2027-01-08', 'Pacific/Auckland', '2027-01-08T12:00+13:00'],
])(
  'getNoonTimestamp of %s in %s is %s',
  (calendarDate, timeZone, expectedTime) => {
    expect(getNoonTimestamp(calendarDate, timeZone)).toBe(
      Date.parse(expectedTime),
    );
  },
);

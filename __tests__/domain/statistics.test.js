import { calculateStatistics } from '@nextword/domain/statistics';
import mapValues from 'lodash/mapValues';
import { buildPatient } from '../../dev/seed/documentBuilders';

const RANGE = { startDate: '2026-09-01', endDate: '2026-11-30' };

/** The timestamps of `patientFields` are ISO strings. */
function calculateForPatients(
  patientFields,
  { range = RANGE, timeZone = 'Europe/Berlin' } = {},
) {
  const patients = patientFields.map(fields =>
    buildPatient(
      mapValues({ addedAt: '2026-01-05', ...fields }, (value, name) =>
        name.endsWith('At') ? Date.parse(value) : value,
      ),
    ),
  );
  return calculateStatistics(patients, range, {
    today: '2026-12-10',
    timeZone,
  });
}

test('with no patients every month appears with 0 and there are no averages', () => {
  expect(calculateForPatients([])).toMatchObject({
    entryCount: 0,
    placementCount: 0,
    archivedCount: 0,
    averageWaitingDays: null,
    stillWaitingCount: 0,
    stillWaitingAverageDays: null,
    months: [
      { month: '2026-09-01', entryCount: 0, placementCount: 0 },
      { month: '2026-10-01', entryCount: 0, placementCount: 0 },
      { month: '2026-11-01', entryCount: 0, placementCount: 0 },
    ],
    priorityMix: [{ percentage: 0 }, { percentage: 0 }, { percentage: 0 }],
  });
});

describe.each([
  ['2026-08-31T21:59:59.999Z', 'Europe/Berlin', [0, 0, 0]],
  ['2026-08-31T22:00:00.000Z', 'Europe/Berlin', [1, 0, 0]],
  ['2026-09-30T21:59:59.999Z', 'Europe/Berlin', [1, 0, 0]],
  ['2026-09-30T22:00:00.000Z', 'Europe/Berlin', [0, 1, 0]],
  ['2026-09-30T22:00:00.000Z', 'Europe/Lisbon', [1, 0, 0]],
  ['2026-10-31T22:59:59.999Z', 'Europe/Berlin', [0, 1, 0]],
  ['2026-10-31T23:00:00.000Z', 'Europe/Berlin', [0, 0, 1]],
  ['2026-11-30T22:59:59.999Z', 'Europe/Berlin', [0, 0, 1]],
  ['2026-11-30T23:00:00.000Z', 'Europe/Berlin', [0, 0, 0]],
])('%s in %s', (time, timeZone, expectedCounts) => {
  test(`an entry counts as ${expectedCounts}`, () => {
    const { months } = calculateForPatients([{ addedAt: time }], { timeZone });

    expect(months.map(month => month.entryCount)).toEqual(expectedCounts);
  });

  test(`a placement counts as ${expectedCounts}`, () => {
    const { months } = calculateForPatients(
      [{ state: 'place_found', placedAt: time }],
      { timeZone },
    );

    expect(months.map(month => month.placementCount)).toEqual(expectedCounts);
  });
});

test('a partly covered month counts only the days in the range', () => {
  const { months } = calculateForPatients(
    ['2026-09-09', '2026-09-10', '2026-09-20', '2026-09-21'].map(addedAt => ({
      addedAt,
    })),
    { range: { startDate: '2026-09-10', endDate: '2026-09-20' } },
  );

  expect(months).toEqual([
    { month: '2026-09-01', entryCount: 2, placementCount: 0 },
  ]);
});

test('the average wait covers patients placed in the range, archived ones included', () => {
  const statistics = calculateForPatients([
    { state: 'in_treatment', addedAt: '2026-08-22', placedAt: '2026-09-01' },
    { state: 'archived', addedAt: '2026-10-01', placedAt: '2026-10-22' },
    { state: 'in_treatment', placedAt: '2026-08-15' },
    { state: 'waiting' },
  ]);

  expect(statistics).toMatchObject({
    placementCount: 2,
    averageWaitingDays: 16,
  });
});

test('the still-waiting figures cover the whole list up to today', () => {
  const statistics = calculateForPatients([
    { addedAt: '2026-08-12' },
    { addedAt: '2026-12-08' },
    { state: 'archived' },
  ]);

  expect(statistics).toMatchObject({
    stillWaitingCount: 2,
    stillWaitingAverageDays: 61,
  });
});

test('the priority mix covers entries added in the range, archived ones included', () => {
  const { priorityMix } = calculateForPatients([
    { addedAt: '2026-09-02', priority: 'urgent', state: 'archived' },
    { addedAt: '2026-10-02', priority: 'normal' },
    { addedAt: '2026-11-02', priority: 'normal' },
    { addedAt: '2026-12-02', priority: 'high' },
  ]);

  expect(priorityMix).toEqual([
    { value: 'urgent', count: 1, percentage: 33 },
    { value: 'high', count: 0, percentage: 0 },
    { value: 'normal', count: 2, percentage: 67 },
  ]);
});

test('the archive reasons cover patients archived in the range', () => {
  const { archiveReasons } = calculateForPatients(
    [
      ['2026-09-02', 'placed_elsewhere'],
      ['2026-10-02', 'unreachable'],
      ['2026-12-02', 'withdrew'],
    ].map(([archivedAt, archiveReason]) => ({
      state: 'archived',
      archivedAt,
      archiveReason,
    })),
  );

  expect(archiveReasons).toEqual([
    { value: 'treatment_completed', count: 0, percentage: 0 },
    { value: 'placed_elsewhere', count: 1, percentage: 50 },
    { value: 'unreachable', count: 1, percentage: 50 },
    { value: 'withdrew', count: 0, percentage: 0 },
    { value: 'other', count: 0, percentage: 0 },
  ]);
});

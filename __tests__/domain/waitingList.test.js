import { execFileSync } from 'node:child_process';
import {
  calculateWaitingDays,
  filterPatientsByTab,
  sortPatients,
} from '@nextword/domain/waitingList';
import { buildPatient } from '../../dev/seed/documentBuilders';

const timeZone = 'Europe/Berlin';
const calendar = { today: '2027-01-08', timeZone };

describe('calculateWaitingDays', () => {
  test.each([
    ['on the day of entry', '2027-01-08T00:00+01:00', '2027-01-08', 0],
    ['one minute before midnight', '2027-01-07T23:59+01:00', '2027-01-08', 1],
    [
      'across the start of daylight saving',
      '2027-03-27T23:30+01:00',
      '2027-03-29',
      2,
    ],
    [
      'across the end of daylight saving',
      '2027-10-31T00:10+02:00',
      '2027-11-01',
      1,
    ],
    [
      'from a device whose clock is ahead',
      '2027-01-09T08:00+01:00',
      '2027-01-08',
      0,
    ],
  ])(
    'counts calendar days %s',
    (description, addedTime, today, expectedDays) => {
      const patient = buildPatient({ addedAt: Date.parse(addedTime) });

      expect(calculateWaitingDays(patient, { today, timeZone })).toBe(
        expectedDays,
      );
    },
  );

  test('stops at placedAt, also after archiving', () => {
    const patient = buildPatient({
      addedAt: Date.parse('2026-10-01'),
      placedAt: Date.parse('2026-10-11'),
      archivedAt: Date.parse('2026-12-01'),
    });

    expect(calculateWaitingDays(patient, calendar)).toBe(10);
  });

  test('stops at archivedAt for a patient who was never placed', () => {
    const patient = buildPatient({
      addedAt: Date.parse('2026-10-01'),
      archivedAt: Date.parse('2026-10-21'),
    });

    expect(calculateWaitingDays(patient, calendar)).toBe(20);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'gives the same result on a device in %s',
    deviceTimeZone => {
      const script = `
      import { calculateWaitingDays } from '@nextword/domain/waitingList';
      const patient = { addedAt: Date.parse('2027-01-01T00:30+01:00') };
      console.log(String(calculateWaitingDays(patient, ${JSON.stringify(calendar)})));`;

      const output = execFileSync(
        process.execPath,
        ['--input-type=module', '--eval', script],
        { env: { TZ: deviceTimeZone }, encoding: 'utf8' },
      );

      expect(output.trim()).toBe('7');
    },
  );
});

describe('sortPatients', () => {
  const patients = [
    buildPatient({
      lastName: 'Zander',
      priority: 'normal',
      addedAt: Date.parse('2026-01-01'),
    }),
    buildPatient({
      lastName: 'Öztürk',
      priority: 'high',
      addedAt: Date.parse('2026-11-01'),
    }),
    buildPatient({
      lastName: 'de Vries',
      priority: 'high',
      addedAt: Date.parse('2026-06-01'),
    }),
    buildPatient({
      lastName: 'Pohl',
      priority: 'urgent',
      addedAt: Date.parse('2027-01-07'),
    }),
  ];

  test.each([
    ['priority', ['Pohl', 'de Vries', 'Öztürk', 'Zander']],
    ['longest_wait', ['Zander', 'de Vries', 'Öztürk', 'Pohl']],
    ['newest', ['Pohl', 'Öztürk', 'de Vries', 'Zander']],
    ['name', ['de Vries', 'Öztürk', 'Pohl', 'Zander']],
  ])('orders by %s', (sortOrder, expectedNames) => {
    expect(
      sortPatients(patients, sortOrder, calendar).map(
        patient => patient.lastName,
      ),
    ).toEqual(expectedNames);
  });

  test('puts the earlier of two entries of one day first', () => {
    const later = buildPatient({ addedAt: Date.parse('2027-01-04T15:00Z') });
    const earlier = buildPatient({ addedAt: Date.parse('2027-01-04T09:00Z') });

    expect(sortPatients([later, earlier], 'priority', calendar)).toEqual([
      earlier,
      later,
    ]);
  });
});

test.each([
  ['all', ['waiting', 'place_found', 'in_treatment']],
  ['place_found', ['place_found']],
  ['archived', ['archived']],
])('the tab %s shows the states %j', (tab, expectedStates) => {
  const patients = ['waiting', 'place_found', 'in_treatment', 'archived'].map(
    state => buildPatient({ state }),
  );

  expect(
    filterPatientsByTab(patients, tab).map(patient => patient.state),
  ).toEqual(expectedStates);
});

import {
  getRetentionCutoff,
  isDueForDeletion,
  retentionSettingSchema,
} from '@nextword/domain/retention';
import {
  buildPatient,
  buildPrescription,
} from '../../dev/seed/documentBuilders';

const CUTOFF_AT = Date.parse('2026-07-08T00:00+02:00');

function buildArchivedPatient(fields) {
  return buildPatient({
    state: 'archived',
    archivedAt: CUTOFF_AT - 1,
    ...fields,
  });
}

test.each([
  ['2027-01-08', 6, '2026-07-08T00:00+02:00'],
  ['2027-08-31', 6, '2027-02-28T00:00+01:00'],
])('on %s, the cutoff of %i months is %s', (today, months, expectedTime) => {
  const cutoffAt = getRetentionCutoff(months, {
    today,
    timeZone: 'Europe/Berlin',
  });

  expect(cutoffAt).toBe(Date.parse(expectedTime));
});

test('an untreated patient archived before the cutoff is due', () => {
  expect(
    isDueForDeletion(buildArchivedPatient(), [buildPrescription()], CUTOFF_AT),
  ).toBe(true);
});

test.each([
  ['was archived at the cutoff', { archivedAt: CUTOFF_AT }],
  ['is waiting', { state: 'waiting', archivedAt: null }],
  ['has a treatment start', { treatmentStartAt: CUTOFF_AT - 2 }],
  ['completed a treatment', { archiveReason: 'treatment_completed' }],
])('a patient who %s is not due', (description, fields) => {
  expect(isDueForDeletion(buildArchivedPatient(fields), [], CUTOFF_AT)).toBe(
    false,
  );
});

test('a patient with a started prescription is not due', () => {
  const prescriptions = [buildPrescription({ closedReason: 'started' })];

  expect(
    isDueForDeletion(buildArchivedPatient(), prescriptions, CUTOFF_AT),
  ).toBe(false);
});

test.each(['', '0', '121', '1.5', 'six'])(
  'retentionMonths "%s" is refused',
  retentionMonths => {
    expect(retentionSettingSchema.safeParse({ retentionMonths }).success).toBe(
      false,
    );
  },
);

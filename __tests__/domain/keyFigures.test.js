import { calculateKeyFigures } from '@nextword/domain/keyFigures';
import {
  countPatients,
  createPatientCounter,
} from '@nextword/domain/patientCounts';
import { buildPatient, buildTherapist } from '../../dev/seed/documentBuilders';

test('each state is counted', () => {
  const patients = [
    buildPatient({ priority: 'urgent' }),
    buildPatient(),
    buildPatient({ state: 'place_found', priority: 'urgent' }),
    buildPatient({ state: 'in_treatment' }),
    buildPatient({ state: 'archived' }),
  ];

  expect(calculateKeyFigures(countPatients(patients), [])).toMatchObject({
    waitingCount: 2,
    urgentCount: 1,
    placeFoundCount: 1,
    inTreatmentCount: 1,
  });
});

test('utilisation is rounded and ignores inactive therapists', () => {
  const patients = [
    buildPatient({ state: 'in_treatment' }),
    buildPatient({ state: 'in_treatment' }),
  ];
  const therapists = [
    buildTherapist({ weeklySlots: 3 }),
    buildTherapist({ weeklySlots: 20, active: false }),
  ];

  expect(
    calculateKeyFigures(countPatients(patients), therapists).utilisation,
  ).toBe(67);
});

test('utilisation is null without weekly slots', () => {
  const counts = countPatients([buildPatient({ state: 'in_treatment' })]);

  expect(calculateKeyFigures(counts, []).utilisation).toBeNull();
});

test('a therapist whose last patient is archived no longer counts as treating', () => {
  const countChangedPatients = createPatientCounter();
  const patient = buildPatient({ state: 'in_treatment', therapistId: 'lena' });
  const otherPatient = buildPatient({
    state: 'in_treatment',
    therapistId: 'tim',
  });
  countChangedPatients([patient, otherPatient]);

  const counts = countChangedPatients([
    { ...patient, state: 'archived' },
    otherPatient,
  ]);

  expect(calculateKeyFigures(counts, []).treatingTherapistCount).toBe(1);
});

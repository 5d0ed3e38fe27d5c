import { calculateKeyFigures } from '@nextword/domain/keyFigures';
import { buildPatient, buildTherapist } from '../../dev/seed/documentBuilders';

test('each state is counted', () => {
  const patients = [
    buildPatient({ priority: 'urgent' }),
    buildPatient(),
    buildPatient({ state: 'place_found', priority: 'urgent' }),
    buildPatient({ state: 'in_treatment' }),
    buildPatient({ state: 'archived' }),
  ];

  expect(calculateKeyFigures(patients, [])).toMatchObject({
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

  expect(calculateKeyFigures(patients, therapists).utilisation).toBe(67);
});

test('utilisation is null without weekly slots', () => {
  expect(
    calculateKeyFigures([buildPatient({ state: 'in_treatment' })], [])
      .utilisation,
  ).toBeNull();
});

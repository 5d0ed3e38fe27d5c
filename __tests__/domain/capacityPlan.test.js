import { calculateCapacityPlan } from '@nextword/domain/capacity';
import times from 'lodash/times';
import { buildPatient, buildTherapist } from '../../dev/seed/documentBuilders';

function buildPatients(count, fields) {
  return times(count, () => buildPatient(fields));
}

test('each waiting patient needs one slot of their priority', () => {
  const plan = calculateCapacityPlan(
    [],
    [
      ...buildPatients(1, { priority: 'urgent' }),
      ...buildPatients(3, { priority: 'normal' }),
      ...buildPatients(2, { priority: 'high', state: 'archived' }),
    ],
  );

  expect(plan.neededByPriority).toMatchObject([
    { value: 'urgent', count: 1 },
    { value: 'high', count: 0 },
    { value: 'normal', count: 3 },
  ]);
});

test('an overbooked therapist does not reduce the free slots of a colleague', () => {
  const therapists = [
    buildTherapist({ id: 'lena', weeklySlots: 3 }),
    buildTherapist({ id: 'tim', weeklySlots: 1 }),
  ];

  const plan = calculateCapacityPlan(therapists, [
    ...buildPatients(1, { state: 'place_found', therapistId: 'lena' }),
    ...buildPatients(2, { state: 'in_treatment', therapistId: 'tim' }),
    ...buildPatients(5),
  ]);

  expect(plan).toMatchObject({
    capacities: [
      { assignedCount: 1, freeSlots: 2 },
      { assignedCount: 2, freeSlots: -1 },
    ],
    neededSlots: 5,
    freeSlots: 2,
    shortfall: 3,
  });
});

test('the shortfall is 0 when more slots are free than needed', () => {
  const plan = calculateCapacityPlan(
    [buildTherapist({ weeklySlots: 10 })],
    buildPatients(4),
  );

  expect(plan).toMatchObject({ freeSlots: 10, shortfall: 0 });
});

test('an inactive therapist is listed only with patients and adds no free slot', () => {
  const therapists = [
    buildTherapist({ id: 'lena', active: false }),
    buildTherapist({ id: 'tim', active: false }),
  ];

  const plan = calculateCapacityPlan(
    therapists,
    buildPatients(1, { state: 'in_treatment', therapistId: 'lena' }),
  );

  expect(plan).toMatchObject({
    capacities: [{ therapist: { id: 'lena' } }],
    freeSlots: 0,
  });
});

test('with no therapists every needed slot is short', () => {
  expect(calculateCapacityPlan([], buildPatients(2))).toMatchObject({
    capacities: [],
    freeSlots: 0,
    shortfall: 2,
  });
});

test('with no data every figure is 0', () => {
  expect(calculateCapacityPlan([], [])).toMatchObject({
    neededSlots: 0,
    freeSlots: 0,
    shortfall: 0,
  });
});

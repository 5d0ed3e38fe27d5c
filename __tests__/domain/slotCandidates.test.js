import {
  findSlotCandidates,
  getDefaultSlot,
} from '@nextword/domain/slotCandidates';
import { buildPatient, buildTherapist } from '../../dev/seed/documentBuilders';

const QUEUE_BY_DIAGNOSIS = [
  buildPatient({ id: 'voice', diagnosisGroup: 'voice' }),
  buildPatient({ id: 'no-group', diagnosisGroup: null }),
  buildPatient({ id: 'aphasia', diagnosisGroup: 'aphasia' }),
];

function findCandidateIds(queue, options) {
  return findSlotCandidates(queue, {
    therapist: buildTherapist({ specialties: ['aphasia'] }),
    slot: 'tue_afternoon',
    specialtiesOnly: false,
    ...options,
  }).map(patient => patient.id);
}

test('candidates prefer the slot or can come at any time', () => {
  const queue = [
    buildPatient({ id: 'other-time', preferredSlots: ['tue_morning'] }),
    buildPatient({ id: 'any-time', preferredSlots: [] }),
    buildPatient({ id: 'other-day', preferredSlots: ['wed_afternoon'] }),
    buildPatient({
      id: 'match',
      preferredSlots: ['mon_morning', 'tue_afternoon'],
    }),
  ];

  expect(findCandidateIds(queue)).toEqual(['any-time', 'match']);
});

test('a matching specialty does not move a candidate up', () => {
  expect(findCandidateIds(QUEUE_BY_DIAGNOSIS)).toEqual([
    'voice',
    'no-group',
    'aphasia',
  ]);
});

test('specialtiesOnly keeps matches and patients with no diagnosis group', () => {
  expect(
    findCandidateIds(QUEUE_BY_DIAGNOSIS, { specialtiesOnly: true }),
  ).toEqual(['no-group', 'aphasia']);
});

test('specialtiesOnly keeps everyone for a therapist with no specialties', () => {
  const options = { therapist: buildTherapist(), specialtiesOnly: true };

  expect(findCandidateIds(QUEUE_BY_DIAGNOSIS, options)).toHaveLength(3);
});

test.each([
  ['2027-01-04', 'mon_afternoon'],
  ['2027-01-09', 'sat_afternoon'],
  ['2027-01-10', 'mon_afternoon'],
])('the default slot on %s is %s', (today, expectedSlot) => {
  expect(getDefaultSlot(today)).toBe(expectedSlot);
});

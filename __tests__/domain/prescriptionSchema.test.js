import {
  createPrescriptionSchema,
  findValidityPreset,
} from '@nextword/domain/prescriptionSchema';

function getErrorMessages(values) {
  const { error } = createPrescriptionSchema('2027-03-15').safeParse({
    issueDate: '2027-03-10',
    validUntil: '2027-04-07',
    doctor: '',
    therapyType: '',
    sessions: '10',
    replacedIds: [],
    ...values,
  });
  return error?.issues.map(issue => issue.message) ?? [];
}

test.each([
  { sessions: '1' },
  { sessions: '100' },
  { validUntil: '2027-03-10' },
  { issueDate: '2027-03-15' },
])('accepts %j', values => {
  expect(getErrorMessages(values)).toEqual([]);
});

test.each([
  [{ sessions: '0' }, 'validation.sessionsInvalid'],
  [{ sessions: '101' }, 'validation.sessionsInvalid'],
  [{ sessions: '2.5' }, 'validation.sessionsInvalid'],
  [{ validUntil: '2027-03-09' }, 'validation.validUntilTooEarly'],
  [{ validUntil: '01.13.2027' }, 'validation.dateInvalid'],
  [{ issueDate: '2027-03-16' }, 'validation.dateInFuture'],
])('rejects %j with %s', (values, expected) => {
  expect(getErrorMessages(values)).toEqual([expected]);
});

test('reports the order of the dates together with other errors', () => {
  expect(getErrorMessages({ sessions: '', validUntil: '2027-03-09' })).toEqual([
    'validation.sessionsInvalid',
    'validation.validUntilTooEarly',
  ]);
});

test.each([
  ['2027-04-07', 'standard'],
  ['2027-03-24', 'urgent'],
  ['2027-03-25', null],
])(
  'validUntil %s after issueDate 2027-03-10 matches the preset %s',
  (validUntil, expected) => {
    expect(findValidityPreset({ issueDate: '2027-03-10', validUntil })).toBe(
      expected,
    );
  },
);

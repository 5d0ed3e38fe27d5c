import {
  createStatusCounter,
  createStatusGetter,
  filterSuggestions,
  getPrescriptionStatus,
  isPrescriptionNeeded,
  listUsedValues,
  sortPrescriptions,
  summarizePrescriptions,
} from '@nextword/domain/prescriptions';
import {
  buildPatient,
  buildPrescription,
} from '../../dev/seed/documentBuilders';

const CALENDAR = { today: '2027-03-15', expiryWarnDays: 14 };
const EXPIRED = buildPrescription({ validUntil: '2027-03-14' });
const EXPIRING = buildPrescription({ validUntil: '2027-03-20' });
const VALID = buildPrescription({ validUntil: '2027-04-12' });
const STARTED = { ...VALID, closedReason: 'started' };
const REPLACED = { ...EXPIRED, closedReason: 'replaced' };

test.each([
  ['2027-03-14', 'expired'],
  ['2027-03-15', 'expiring'],
  ['2027-03-29', 'expiring'],
  ['2027-03-30', 'valid'],
])(
  'validUntil %s is %s on 2027-03-15 with a 14-day window',
  (validUntil, expected) => {
    expect(
      getPrescriptionStatus(buildPrescription({ validUntil }), CALENDAR),
    ).toBe(expected);
  },
);

test.each([
  [4, 'valid'],
  [5, 'expiring'],
])(
  'a %i-day window makes a prescription with 5 days left %s',
  (expiryWarnDays, expected) => {
    expect(
      getPrescriptionStatus(EXPIRING, { ...CALENDAR, expiryWarnDays }),
    ).toBe(expected);
  },
);

test('a closed prescription has its closedReason as its status', () => {
  expect(getPrescriptionStatus(REPLACED, CALENDAR)).toBe('replaced');
});

test('summarizePrescriptions returns the worst open prescription', () => {
  const summary = summarizePrescriptions(
    buildPatient(),
    [VALID, REPLACED, EXPIRING],
    CALENDAR,
  );

  expect(summary).toEqual({ status: 'expiring', remainingDays: 5 });
});

test('an archived patient has no prescription warning', () => {
  const patient = buildPatient({ state: 'archived' });

  expect(summarizePrescriptions(patient, [EXPIRED], CALENDAR)).toBeNull();
});

test.each([
  ['place_found', 'no', true, []],
  ['place_found', 'an expired', true, [EXPIRED]],
  ['place_found', 'a started', true, [STARTED]],
  ['place_found', 'an expiring', false, [EXPIRING]],
  ['waiting', 'no', false, []],
])(
  'isPrescriptionNeeded in state %s with %s prescription is %s',
  (state, _, expected, prescriptions) => {
    expect(
      isPrescriptionNeeded(
        buildPatient({ state }),
        prescriptions,
        CALENDAR.today,
      ),
    ).toBe(expected);
  },
);

test('each patient is counted once, under their worst status', () => {
  const patients = ['a', 'b', 'c'].map(id => buildPatient({ id }));
  const prescriptionsByPatientId = new Map([
    ['a', [EXPIRING, EXPIRING]],
    ['b', [EXPIRING, EXPIRED]],
  ]);

  const countByStatus = createStatusCounter(
    createStatusGetter(prescriptionsByPatientId, CALENDAR),
  );

  expect(countByStatus(patients)).toEqual({
    valid: 0,
    expiring: 1,
    expired: 1,
  });
});

test('sortPrescriptions lists open prescriptions by validUntil, before closed ones', () => {
  expect(sortPrescriptions([REPLACED, VALID, EXPIRING])).toEqual([
    EXPIRING,
    VALID,
    REPLACED,
  ]);
});

test('listUsedValues merges letter case, skips blanks and orders by frequency', () => {
  const prescriptions = ['Dr. Adler', 'Dr. Keller', '', 'dr. keller'].map(
    doctor => buildPrescription({ doctor }),
  );

  expect(listUsedValues(prescriptions, 'doctor')).toEqual([
    'Dr. Keller',
    'Dr. Adler',
  ]);
});

test('filterSuggestions matches any part of a value without accents', () => {
  expect(filterSuggestions(['Dr. Keller', 'Dr. Öztürk'], 'ozt')).toEqual([
    'Dr. Öztürk',
  ]);
});

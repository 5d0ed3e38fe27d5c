import {
  buildNewPatientFields,
  buildPatientUpdateFields,
  createPatientSchema,
} from '@nextword/domain/patientSchema';

const schema = createPatientSchema('2027-01-08');
const options = {
  now: Date.parse('2027-01-08T09:30Z'),
  timeZone: 'Europe/Berlin',
  memberId: 'member-1',
};

const VALID_VALUES = {
  firstName: 'Mia',
  lastName: 'Müller',
  birthDate: '',
  diagnosis: 'Lisp',
  diagnosisGroup: null,
  priority: 'normal',
  preferredSlots: [],
  phone: '',
  email: '',
  guardianName: '',
  locationId: 'location-1',
  addedDate: '2027-01-08',
  notes: '',
  consent: true,
};

test.each([
  ['firstName', '  ', 'validation.firstNameRequired'],
  ['lastName', '', 'validation.lastNameRequired'],
  ['lastName', 'x'.repeat(101), 'validation.tooLong:100'],
  ['diagnosis', '', 'validation.diagnosisRequired'],
  ['locationId', null, 'validation.locationRequired'],
  ['birthDate', '2027-01-09', 'validation.dateInFuture'],
  ['birthDate', '31.02.2020', 'validation.dateInvalid'],
  ['addedDate', '2027-01-09', 'validation.dateInFuture'],
  ['email', 'mia@example', 'validation.emailInvalid'],
  ['email', 'a@example.org, b@example.org', 'validation.emailInvalid'],
  ['phone', '0171 mother', 'validation.phoneInvalid'],
  ['consent', false, 'validation.consentRequired'],
])('%s %j gives %s', (fieldName, value, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_VALUES, [fieldName]: value });

  expect(error.issues).toMatchObject([
    { path: [fieldName], message: expectedMessage },
  ]);
});

test.each([
  ['phone', '0711/123-456', '0711 123 456'],
  ['phone', '+49 (0) 171 555.01', '+49 171 555 01'],
  ['phone', '(0711) 123', '0711 123'],
  ['phone', '\u202a+49 171 55501\u202c', '+49 171 55501'],
  ['phone', ' ', null],
  ['email', ' Mia@Example.org ', 'mia@example.org'],
  ['birthDate', '2027-01-08', '2027-01-08'],
  ['birthDate', '', null],
  ['firstName', ' Anna   Lena ', 'Anna Lena'],
])('%s %j is stored as %j', (fieldName, value, expectedValue) => {
  expect(schema.parse({ ...VALID_VALUES, [fieldName]: value })[fieldName]).toBe(
    expectedValue,
  );
});

test('a patient added today gets the current time', () => {
  expect(buildNewPatientFields(VALID_VALUES, options).addedAt).toBe(
    options.now,
  );
});

test('a patient from a paper list gets noon of the entered date', () => {
  expect(
    buildNewPatientFields({ ...VALID_VALUES, addedDate: '2026-06-02' }, options)
      .addedAt,
  ).toBe(Date.parse('2026-06-02T12:00+02:00'));
});

test('a new patient records who took the consent and when', () => {
  expect(buildNewPatientFields(VALID_VALUES, options)).toMatchObject({
    consentAt: options.now,
    consentRecordedBy: 'member-1',
  });
});

test('an edit that keeps the date does not change addedAt', () => {
  const patient = { addedAt: Date.parse('2027-01-08T07:00Z') };

  expect(
    buildPatientUpdateFields(patient, VALID_VALUES, options),
  ).not.toHaveProperty('addedAt');
});

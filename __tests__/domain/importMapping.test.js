import {
  assignColumnField,
  groupLocationNames,
} from '@nextword/domain/importMapping';

const COLUMN_FIELDS = { A: 'lastName', B: 'firstName', C: 'phone', D: null };

test.each([
  ['lastName', { A: null, B: 'firstName', C: 'phone', D: 'lastName' }],
  ['lastFirstName', { A: null, B: null, C: 'phone', D: 'lastFirstName' }],
  ['phone', { A: 'lastName', B: 'firstName', C: 'phone', D: 'phone' }],
])('assignColumnField with field %s gives %j', (field, expectedFields) => {
  expect(assignColumnField(COLUMN_FIELDS, 'D', field)).toEqual(expectedFields);
});

test('groupLocationNames matches locations whatever their case and spacing', () => {
  const patients = ['Bad Tölz', 'badtoelz', 'North', null].map(
    locationName => ({ locationName }),
  );

  expect(
    groupLocationNames(patients, [{ id: 'location-1', name: 'Bad Tölz' }]),
  ).toMatchObject([
    { name: 'Bad Tölz', patientCount: 2, locationId: 'location-1' },
    { name: 'North', patientCount: 1, locationId: null },
    { name: null, patientCount: 1, locationId: null },
  ]);
});

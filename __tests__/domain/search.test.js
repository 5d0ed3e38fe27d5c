import { findDuplicatePatient } from '@nextword/domain/duplicates';
import { searchPatients } from '@nextword/domain/search';
import { buildPatient } from '../../dev/seed/documentBuilders';

const patients = [
  buildPatient({
    firstName: 'Mia',
    lastName: 'Müller',
    diagnosis: 'Lisp',
    phone: '0711 123 456',
  }),
  buildPatient({
    firstName: 'Zoé',
    lastName: 'Voß',
    diagnosis: 'Aphasia',
    phone: '+49 171 5550199',
  }),
  buildPatient({
    firstName: 'Karl',
    lastName: 'Schaefer',
    diagnosis: 'Dysphonia R49.0',
    phone: null,
    guardianName: 'Aylin Yılmaz',
  }),
];

test.each([
  ['mueller', ['Mia']],
  ['muller', ['Mia']],
  ['mia müll', ['Mia']],
  ['MÜLLER, Mia', ['Mia']],
  ['zoe voss', ['Zoé']],
  ['schäfer', ['Karl']],
  ['aphas', ['Zoé']],
  ['r49.0', ['Karl']],
  ['yilmaz', ['Karl']],
  ['0711/123456', ['Mia']],
  ['+49711123456', ['Mia']],
  ['0171 555', ['Zoé']],
  ['mia aphasia', []],
  ['.*', []],
  ['  ', ['Mia', 'Zoé', 'Karl']],
])('searching for %j finds %j', (query, expectedNames) => {
  expect(
    searchPatients(patients, query).map(patient => patient.firstName),
  ).toEqual(expectedNames);
});

describe('findDuplicatePatient', () => {
  const [mia] = patients;

  test('ignores case, spacing and the spelling of umlauts', () => {
    expect(
      findDuplicatePatient(patients, {
        firstName: ' mia',
        lastName: 'MUELLER',
        birthDate: mia.birthDate,
      }),
    ).toBe(mia);
  });

  test('does not match another birth date', () => {
    expect(
      findDuplicatePatient(patients, {
        firstName: 'Mia',
        lastName: 'Müller',
        birthDate: '2019-01-01',
      }),
    ).toBeUndefined();
  });

  test('does not match the patient who is being edited', () => {
    expect(findDuplicatePatient(patients, mia)).toBeUndefined();
  });
});

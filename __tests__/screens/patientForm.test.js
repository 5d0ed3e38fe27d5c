import { fireEvent } from '@testing-library/react-native';
import { db } from '../../dev/services/adminSdk';
import { fillPatientForm, openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function openFilledForm(values) {
  const app = await renderSignedInApp(practice.admin);
  await app.press('Waiting list', 'tab');
  const [addButton] = await app.findAllByRole('button', {
    name: 'Add patient',
  });
  fireEvent.press(addButton);
  await fillPatientForm(app, values);
  return app;
}

async function savePatient(app) {
  await app.press('Save patient');
  await app.findByText('Added to the waiting list');
  const [patient] = await practice.readCollection('patients');
  return patient;
}

test('the entered values are stored', async () => {
  const app = await openFilledForm({ priority: 'High' });
  await app.fill('Birth date (optional)', '15032021');
  await app.fill('Phone', '0711/123-456');
  await app.press('Tue afternoons', 'checkbox');

  expect(await savePatient(app)).toMatchObject({
    firstName: 'Mia',
    lastName: 'Müller',
    birthDate: '2021-03-15',
    phone: '0711 123 456',
    priority: 'high',
    preferredSlots: ['tue_afternoon'],
    state: 'waiting',
  });
});

test('the birth date can be picked', async () => {
  const app = await openFilledForm();

  await app.press('Birth date (optional): open calendar');
  await app.fill('YYYY-MM-DD', '2019-09-05');
  await app.press('Done');

  expect(await app.findByLabelText('Birth date (optional)')).toHaveDisplayValue(
    '05.09.2019',
  );
});

test.each([
  ['arti', 'Articulation'],
  ['Lisp', 'Lisp'],
])(
  'choosing a suggestion after typing %j sets the group and stores %j',
  async (typedText, expectedDiagnosis) => {
    const app = await openFilledForm({ diagnosis: typedText });

    await app.press('Articulation', 'checkbox');

    expect(await savePatient(app)).toMatchObject({
      diagnosis: expectedDiagnosis,
      diagnosisGroup: 'articulation',
    });
  },
);

test.each([
  ['Articulation disorder', 'articulation'],
  ['Stammer', null],
  ['aphasia', 'aphasia'],
])(
  'changing the suggestion Articulation to %j stores the group %j',
  async (diagnosis, expectedGroup) => {
    const app = await openFilledForm({ diagnosis: '' });
    await app.press('Articulation', 'checkbox');

    await app.fill('Diagnosis', diagnosis);

    expect((await savePatient(app)).diagnosisGroup).toBe(expectedGroup);
  },
);

test('the error of a text that is too long names the limit', async () => {
  const app = await openFilledForm();
  await app.fill('Notes', 'x'.repeat(10001));

  await app.press('Save patient');

  expect(
    await app.findByText('Use at most 10,000 characters.'),
  ).toBeOnTheScreen();
});

test('invalid input marks its field and the form stays filled', async () => {
  const app = await openFilledForm({ diagnosis: '' });

  await app.press('Save patient');

  expect(
    await app.findByText('Enter a diagnosis or pick one below.'),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('Last name')).toHaveDisplayValue('Müller');
});

test('a server rejection shows its reason and the form stays filled', async () => {
  const north = await practice.addLocation({ name: 'North' });
  const app = await openFilledForm();
  await app.press('North', 'radio');
  await db.doc(`locations/${north.id}`).update({ archived: true });
  await app.waitForTextRemoval('North');

  await app.press('Save patient');

  expect(
    await app.findByText(
      'This location has been archived. Choose another one.',
    ),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('Last name')).toHaveDisplayValue('Müller');
});

test('a double tap saves once', async () => {
  const app = await openFilledForm();
  const saveButton = app.getByRole('button', { name: 'Save patient' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await app.findByText('Added to the waiting list');
  await app.press('Back');

  expect(await app.findByText(/^1 patient ·/)).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  const app = await openFilledForm();

  await app.press('Back');
  await app.press('Keep editing');

  expect(await app.findByLabelText('Last name')).toHaveDisplayValue('Müller');
});

test('discarding closes the form', async () => {
  const app = await openFilledForm();

  await app.press('Back');
  await app.press('Discard');

  expect(await app.findByText('No patients yet')).toBeOnTheScreen();
});

test('a duplicate gives a warning and can still be saved', async () => {
  await practice.addPatient({
    firstName: 'Mia',
    lastName: 'Müller',
    birthDate: '2021-03-15',
  });
  const app = await openFilledForm({ lastName: 'Mueller' });

  await app.fill('Birth date (optional)', '15.03.2021');
  await app.findByText('Mia Müller is already on the list (Waiting).');
  await savePatient(app);

  expect(await practice.readCollection('patients')).toHaveLength(2);
});

test('an edit changes only the edited field', async () => {
  const patient = await practice.addPatient({
    addedAt: Date.parse('2026-06-02T08:15Z'),
  });
  const app = await renderSignedInApp(practice.admin);
  await openPatient(app, 'Mia Müller');

  await app.press('Edit patient');
  await app.fill('Notes', 'Afternoons only');
  await app.press('Save patient');
  await app.findByText('Changes saved');

  expect(await readServerDocument('patients', patient.id)).toEqual({
    ...patient,
    notes: 'Afternoons only',
    updatedAt: expect.any(Number),
    lastMutationId: expect.any(String),
  });
});

test('an imported patient without a diagnosis can be edited', async () => {
  const patient = await practice.addPatient({
    diagnosis: '',
    importId: 'import-1',
  });
  const app = await renderSignedInApp(practice.admin);
  await openPatient(app, 'Mia Müller');

  await app.press('Edit patient');
  await app.fill('Phone', '0711 123');
  await app.press('Save patient');
  await app.findByText('Changes saved');

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    phone: '0711 123',
  });
});

import { renderPatientDetail } from '../support/renderPatientDetail';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';

let practice;
let patient;

beforeEach(async () => {
  practice = await seedPracticeAtNoon();
  patient = await practice.addPatient();
});

async function openForm() {
  const app = await renderPatientDetail(practice.admin, patient);
  await app.press('Add prescription');
  return app;
}

async function saveForm(app) {
  await app.press('Save prescription');
  await app.findByText('Prescription added');
  return practice.readCollection('prescriptions');
}

test('the latest start date is 28 days after the issue date by default', async () => {
  const app = await openForm();

  await app.fill('Issue date', '01.03.2024');

  expect(await saveForm(app)).toMatchObject([
    { issueDate: '2024-03-01', validUntil: '2024-03-29' },
  ]);
});

test('the urgent preset counts 14 days from the issue date', async () => {
  const app = await openForm();

  await app.fill('Issue date', '01.03.2024');
  await app.press('14 days (urgent)', 'radio');

  expect(await saveForm(app)).toMatchObject([{ validUntil: '2024-03-15' }]);
});

test('a typed latest start date is kept when the issue date changes', async () => {
  const app = await openForm();

  await app.fill('Latest start date', '10.05.2024');
  await app.fill('Issue date', '01.03.2024');

  expect(await saveForm(app)).toMatchObject([{ validUntil: '2024-05-10' }]);
});

test('invalid entries show their errors and store nothing', async () => {
  const app = await openForm();

  await app.fill('Latest start date', practice.getDate(-1));
  await app.fill('Number of sessions', '101');
  await app.press('Save prescription');

  expect(
    await app.findByText('This date cannot be before the issue date.'),
  ).toBeOnTheScreen();
  expect(app.getByText('Enter a number from 1 to 100.')).toBeOnTheScreen();
  expect(await practice.readCollection('prescriptions')).toEqual([]);
});

test('correcting the issue date removes the error of the latest start date', async () => {
  const app = await openForm();
  await app.fill('Latest start date', practice.getDate(-1));
  await app.press('Save prescription');
  await app.findByText(/before the issue date/);

  await app.fill('Issue date', practice.getDate(-10));

  await app.waitForTextRemoval(/before the issue date/);
});

test('a doctor from another patient’s prescription is suggested', async () => {
  const otherPatient = await practice.addPatient({ firstName: 'Karl' });
  await practice.addPrescription(otherPatient, { doctor: 'Dr. Öztürk' });
  const app = await openForm();

  await app.fill('Issuing doctor (optional)', 'ozt');
  await app.press('Dr. Öztürk');

  expect(await app.findByDisplayValue('Dr. Öztürk')).toBeOnTheScreen();
});

test('a new prescription replaces an expired one by default', async () => {
  await practice.addPrescription(patient, {
    issueDate: '2024-03-01',
    validUntil: '2024-03-29',
  });
  const app = await openForm();

  await saveForm(app);

  expect(await app.findByText('Replaced')).toBeOnTheScreen();
  expect(app.queryByText('Expired')).toBeNull();
});

test('an unexpired prescription is offered for replacement but not preselected', async () => {
  await practice.addPrescription(patient);
  const app = await openForm();

  expect(
    await app.findByRole('checkbox', { name: /Start by/ }),
  ).not.toBeChecked();
});

test('a prescription added offline is marked as unsent until the phone reconnects', async () => {
  const app = await openForm();
  app.phone.setOnline(false);

  await app.press('Save prescription');

  expect(await app.findByTestId('prescription-row')).toHaveTextContent(
    /Not sent yet/,
  );
  app.phone.setOnline(true);
  await app.waitForTextRemoval('Not sent yet');
  expect(await practice.readCollection('prescriptions')).toHaveLength(1);
});

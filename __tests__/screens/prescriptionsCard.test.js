import { renderPatientDetail } from '../support/renderPatientDetail';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { waitUntil } from '../support/waitUntil';

let practice;
let patient;

beforeEach(async () => {
  practice = await seedPractice();
  const therapist = await practice.addTherapist();
  patient = await practice.addPatient({
    state: 'place_found',
    therapistId: therapist.id,
  });
});

test('a placed patient without a prescription shows "Prescription needed"', async () => {
  const app = await renderPatientDetail(practice.admin, patient);

  expect(app.getByText('Prescription needed')).toBeOnTheScreen();
});

test.each([
  ['Mark as started', 'started'],
  ['Mark as replaced', 'replaced'],
])('"%s" stores closedReason %s', async (label, expected) => {
  const { id } = await practice.addPrescription(patient);
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press(/Start by/);
  await app.press(label);

  const closedReason = await waitUntil(
    async () => (await readServerDocument('prescriptions', id)).closedReason,
  );
  expect(closedReason).toBe(expected);
});

test('a closed prescription can be reopened', async () => {
  await practice.addPrescription(patient, { closedReason: 'replaced' });
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press(/Issued/);
  await app.press('Reopen');

  expect(await app.findByText('Valid')).toBeOnTheScreen();
});

test('a deleted prescription leaves the card and the server', async () => {
  await practice.addPrescription(patient);
  const app = await renderPatientDetail(await practice.addStaff(), patient);

  await app.press(/Start by/);
  await app.press('Delete prescription');
  await app.press('Delete');

  await app.findByText('Prescription needed');
  expect(await practice.readCollection('prescriptions')).toEqual([]);
});

test('Start treatment marks the prescription as started', async () => {
  await practice.addPrescription(patient);
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press('Start treatment');
  await app.findByRole('checkbox', { name: /Start by/, checked: true });
  await app.press('Start treatment');

  expect(await app.findByText('Started')).toBeOnTheScreen();
});

test('Start treatment leaves an unticked prescription open', async () => {
  await practice.addPrescription(patient);
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press('Start treatment');
  await app.press(/Start by/, 'checkbox');
  await app.press('Start treatment');

  await app.findByText('Treatment started');
  expect(await app.findByTestId('prescription-row')).toHaveTextContent(/Valid/);
});

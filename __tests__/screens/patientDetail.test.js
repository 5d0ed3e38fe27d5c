import { DAY_MS } from '@nextword/domain/dates';
import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';

const ADDED_AT = Date.parse('2026-06-02T08:15Z');

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function openNewPatient(fields) {
  const patient = await practice.addPatient({ addedAt: ADDED_AT, ...fields });
  const app = await renderSignedInApp(await practice.addStaff());
  if (patient.state === 'archived') {
    await app.press('Waiting list', 'tab');
    await app.fill('Search', 'mia');
    await app.press('Search the archive');
    await app.press('Mia Müller');
  } else {
    await openPatient(app, 'Mia Müller');
  }
  return { app, readPatient: () => readServerDocument('patients', patient.id) };
}

test('a waiting patient shows their position', async () => {
  await practice.addPatient({ firstName: 'Karl', addedAt: ADDED_AT - DAY_MS });

  const { app } = await openNewPatient();

  expect(app.getByLabelText('2nd in line')).toBeOnTheScreen();
});

test('Call dials the number', async () => {
  const { app } = await openNewPatient({ phone: '+49 171 3920012' });

  await app.press('Call');

  expect(app.device.links.openedUrls).toEqual(['tel:+491713920012']);
});

test('without a phone number, the call button says why it is disabled', async () => {
  const { app } = await openNewPatient({ phone: null });

  expect(app.getByRole('button', { name: 'No number' })).toBeDisabled();
});

test('an archived patient does not show the slot that they freed', async () => {
  const therapist = await practice.addTherapist();

  const { app } = await openNewPatient({
    state: 'archived',
    therapistId: therapist.id,
    assignedSlot: 'tue_morning',
  });

  expect(
    await app.findByRole('button', { name: 'Lena Vogt' }),
  ).not.toHaveTextContent(/Tue mornings/);
});

test('a patient whose therapist is inactive shows a warning', async () => {
  const therapist = await practice.addTherapist({ active: false });

  const { app } = await openNewPatient({
    state: 'place_found',
    therapistId: therapist.id,
  });

  expect(
    await app.findByText(/^Lena Vogt is no longer active/),
  ).toBeOnTheScreen();
});

test('a waiting patient cannot skip to In treatment', async () => {
  const { app } = await openNewPatient();

  expect(app.getByRole('radio', { name: 'In treatment' })).toBeDisabled();
});

test('overbooking warns and does not block', async () => {
  const therapist = await practice.addTherapist({ weeklySlots: 0 });
  const { app, readPatient } = await openNewPatient();

  await app.press('Assign therapist');
  await app.findByText(/Lena Vogt has no free slot/);
  await app.press('Assign');
  await app.findByText('Assigned to Lena Vogt');

  expect(await readPatient()).toMatchObject({
    state: 'place_found',
    therapistId: therapist.id,
  });
});

test('Start treatment records the start', async () => {
  const { app, readPatient } = await openNewPatient({ state: 'place_found' });

  await app.press('In treatment', 'radio');
  await app.press('Start treatment');
  await app.findByText('Treatment started');

  expect(await readPatient()).toMatchObject({
    state: 'in_treatment',
    treatmentStartAt: expect.any(Number),
  });
});

test('changing the therapist keeps the state', async () => {
  const therapist = await practice.addTherapist({ name: 'Sara Haas' });
  const { app, readPatient } = await openNewPatient({ state: 'in_treatment' });

  await app.press('Change therapist');
  await app.press('Assign');
  await app.findByText('Assigned to Sara Haas');

  expect(await readPatient()).toMatchObject({
    state: 'in_treatment',
    therapistId: therapist.id,
  });
});

test('returning to waiting clears the therapist and keeps the date', async () => {
  const { app, readPatient } = await openNewPatient({ state: 'place_found' });

  await app.press('Waiting', 'radio');
  await app.press('Return to waiting');
  await app.findByText(/Back on the waiting list/);

  expect(await readPatient()).toMatchObject({
    state: 'waiting',
    therapistId: null,
    placedAt: null,
    addedAt: ADDED_AT,
  });
});

test('archiving records the chosen reason', async () => {
  const { app, readPatient } = await openNewPatient();

  await app.press('More actions');
  await app.press('Archive');
  await app.press('Placed elsewhere', 'radio');
  await app.press('Archive');
  await app.findByText('Patient archived');

  expect(await readPatient()).toMatchObject({
    state: 'archived',
    archiveReason: 'placed_elsewhere',
  });
});

test('restoring can start the waiting time again', async () => {
  const { app } = await openNewPatient({ state: 'archived' });

  await app.press('Restore to waiting list');
  await app.press('Start again from today', 'radio');
  await app.press('Restore to waiting list');

  expect(await app.findByLabelText('0 days waiting')).toBeOnTheScreen();
});

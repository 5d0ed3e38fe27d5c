import { act } from '@testing-library/react-native';
import { renderPatientDetail } from '../support/renderPatientDetail';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';
import { setCurrentTime } from '../support/setCurrentTime';

let practice;
let patient;

beforeEach(async () => {
  practice = await seedPracticeAtNoon();
  patient = await practice.addPatient();
});

async function openContactSheet() {
  const app = await renderPatientDetail(practice.admin, patient);
  await app.press('Log contact');
  await app.press('Left message', 'radio');
  return app;
}

async function pickReminder(app, date, time) {
  await app.press('Pick date and time', 'radio');
  await app.fill('YYYY-MM-DD', date);
  await app.press('Done');
  await app.fill('HH:mm', time);
  await app.press('Done');
}

function addContacts(...dayOffsets) {
  return Promise.all(
    dayOffsets.map(dayOffset =>
      practice.addContact(patient, {
        at: practice.getTimestamp(dayOffset, '10:00'),
        note: `Day ${dayOffset}`,
      }),
    ),
  );
}

async function saveContact(app) {
  await app.press('Save contact');
  await app.findByText('Contact logged');
  return practice.readCollection('contacts');
}

test('after a call, logging the outcome takes two taps', async () => {
  const app = await renderPatientDetail(practice.admin, patient);
  await app.press('Call');
  app.device.appState.setStatus('background');
  app.device.appState.setStatus('active');

  await app.press('Not reached', 'radio');

  expect(await saveContact(app)).toMatchObject([
    { channel: 'phone', outcome: 'not_reached', memberId: practice.admin.id },
  ]);
});

test('a call that is cancelled at the confirmation opens no sheet', async () => {
  const app = await renderPatientDetail(practice.admin, patient);
  await app.press('Call');

  app.device.appState.setStatus('inactive');
  act(() => app.device.appState.setStatus('active'));

  expect(app.queryByText('Outcome')).toBeNull();
});

test('a contact cannot be saved without an outcome', async () => {
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press('Log contact');
  await app.press('Save contact');

  expect(await app.findByText('Choose an outcome.')).toBeOnTheScreen();
});

test('a logged contact shows its channel, author and note', async () => {
  const app = await openContactSheet();

  await app.press('E-mail', 'radio');
  await app.fill('Note (optional)', 'Asked for a new prescription');
  await saveContact(app);

  expect(await app.findByTestId('contact-row')).toHaveTextContent(
    /E-mail · Anna Roth.*Asked for a new prescription/,
  );
});

test('"In a week" sets a reminder at 09:00 in seven days', async () => {
  const app = await openContactSheet();

  await app.press('In a week', 'radio');

  expect(await saveContact(app)).toMatchObject([
    { reminderAt: practice.getTimestamp(7, '09:00'), reminderDone: false },
  ]);
});

test('the pickers set a reminder in the practice’s time zone', async () => {
  const app = await openContactSheet();

  await pickReminder(app, practice.getDate(3), '16:45');

  expect(await saveContact(app)).toMatchObject([
    { reminderAt: practice.getTimestamp(3, '16:45') },
  ]);
});

test('for today, the time picker starts at the current time', async () => {
  const app = await openContactSheet();
  await app.press('Pick date and time', 'radio');
  await app.fill('YYYY-MM-DD', practice.getDate(0));
  setCurrentTime(practice.getTimestamp(0, '12:20'));

  await app.press('Done');

  expect(await app.findByLabelText('HH:mm')).toHaveDisplayValue('12:20');
});

test('a reminder in the past shows an error', async () => {
  const app = await openContactSheet();

  await pickReminder(app, practice.getDate(0), '08:00');
  await app.press('Save contact');

  expect(await app.findByText(/This time has passed/)).toBeOnTheScreen();
});

test('no reminder is offered for an archived patient', async () => {
  const app = await openContactSheet();

  await practice.addPatient({ id: patient.id, state: 'archived' });

  expect(await app.findByText(/restore this patient/)).toBeOnTheScreen();
  expect(app.queryByText('In a week')).toBeNull();
});

test('the author corrects an entry', async () => {
  await practice.addContact(patient, { outcome: 'reached' });
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press('Reached');
  await app.press('Edit');
  await app.press('Declined', 'radio');
  await app.press('Save contact');

  await app.findByText('Changes saved');
  expect(await practice.readCollection('contacts')).toMatchObject([
    { outcome: 'declined' },
  ]);
});

test('a correction keeps its text when a new contact pushes its entry out of the list', async () => {
  await addContacts(-3, -2, -1);
  const app = await renderPatientDetail(practice.admin, patient);
  await app.press('Day -3');
  await app.press('Edit');
  await app.fill('Note (optional)', 'Prefers mornings');

  await addContacts(0);
  await app.findByText('Day 0', { includeHiddenElements: true });

  expect(app.getByDisplayValue('Prefers mornings')).toBeOnTheScreen();
});

test('the author deletes an entry', async () => {
  await practice.addContact(patient, { outcome: 'reached' });
  const app = await renderPatientDetail(practice.admin, patient);

  await app.press('Reached');
  await app.press('Delete entry');
  await app.press('Delete');

  await app.findByText('No contact has been logged yet.');
  expect(await practice.readCollection('contacts')).toEqual([]);
});

test('deleting an unsent entry explains why it must wait', async () => {
  const app = await openContactSheet();
  app.phone.setOnline(false);
  await app.press('Save contact');

  await app.press('Left message');
  await app.press('Delete entry');
  await app.press('Delete');

  expect(await app.findByText(/still waiting to be sent/)).toBeOnTheScreen();
});

test('a colleague’s entry has no menu', async () => {
  await practice.addContact(patient, { outcome: 'reached' });

  const app = await renderPatientDetail(await practice.addStaff(), patient);

  expect(app.getByText('Reached')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Reached' })).toBeNull();
});

test('entries after the newest three appear on request', async () => {
  await addContacts(-4, -3, -2, -1);
  const app = await renderPatientDetail(practice.admin, patient);
  expect(app.queryByText('Day -4')).toBeNull();

  await app.press('Show 1 older entry');

  expect(await app.findByText('Day -4')).toBeOnTheScreen();
});

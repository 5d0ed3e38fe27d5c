import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { findListRows } from '../support/findListRows';
import { renderSignedInApp } from '../support/renderApp';
import { readServerDocument } from '../support/seedPractice';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';
import { setCurrentTime } from '../support/setCurrentTime';

let practice;

beforeEach(async () => {
  practice = await seedPracticeAtNoon();
});

async function addReminder(dayOffset, patientFields) {
  return practice.addContact(await practice.addPatient(patientFields), {
    at: practice.getTimestamp(-7, '10:00'),
    reminderAt: practice.getTimestamp(dayOffset, '16:30'),
  });
}

async function openReminders(member = practice.admin) {
  const app = await renderSignedInApp(member);
  await app.press(/^Reminders/, 'tab');
  return app;
}

function expectStoredContact({ id }, expectedFields) {
  return waitFor(async () =>
    expect(await readServerDocument('contacts', id)).toMatchObject(
      expectedFields,
    ),
  );
}

test('reminders are listed as Overdue, Today and Upcoming', async () => {
  await addReminder(1, { firstName: 'Clara' });
  await addReminder(-1, { firstName: 'Anton' });
  await addReminder(0, { firstName: 'Berta' });

  const app = await openReminders();

  await app.findByText('Upcoming');
  const [first, second, third] = await findListRows(app, 'reminder-card');
  expect(first).toHaveTextContent(/Anton.*Yesterday/);
  expect(second).toHaveTextContent(/Berta.*16:30/);
  expect(third).toHaveTextContent(/Clara.*Tomorrow/);
  expect(
    app.getAllByRole('heading', { name: /Overdue|Today|Upcoming/ }),
  ).toHaveLength(3);
});

test('the tab badge and the dashboard count overdue and today’s reminders', async () => {
  await Promise.all([addReminder(-1), addReminder(0), addReminder(1)]);

  const app = await renderSignedInApp(practice.admin);

  expect(await app.findByText('2 contacts due')).toBeOnTheScreen();
  expect(app.getByRole('tab', { name: 'Reminders, 2 due' })).toBeOnTheScreen();
});

test('the dashboard count opens Mine after Team was selected', async () => {
  await addReminder(0);
  const app = await openReminders();
  await app.press('Team', 'tab');
  await app.press('Dashboard', 'tab');

  await app.press('1 contact due');

  expect(await app.findByTestId('reminder-card')).toHaveTextContent(/Mia/);
});

test('a reminder at another location is listed with that location’s name', async () => {
  const north = await practice.addLocation({ name: 'North' });
  await addReminder(0, { locationId: north.id });

  const app = await openReminders();

  expect(await app.findByTestId('reminder-card')).toHaveTextContent(/North/);
});

test('Done removes the reminder', async () => {
  const contact = await addReminder(0);
  const app = await openReminders();

  await app.press('Done');

  expect(await app.findByText('No reminders')).toBeOnTheScreen();
  await expectStoredContact(contact, { reminderDone: true });
});

test('a double tap on Done leaves the next reminder open', async () => {
  await Promise.all([addReminder(-1), addReminder(0)]);
  const app = await openReminders();
  const [firstCard] = await findListRows(app, 'reminder-card');
  setCurrentTime(Date.now());
  fireEvent.press(within(firstCard).getByRole('button', { name: 'Done' }));
  await app.findByText('Reminder done');

  await app.press('Done');

  // Undo reverts only the latest change, which must be that of the first tap.
  await app.press('Undo');
  expect(
    await app.findByRole('tab', { name: 'Reminders, 2 due' }),
  ).toBeOnTheScreen();
});

test('Undo restores a reminder whose completion has reached the server', async () => {
  const contact = await addReminder(0);
  const app = await openReminders();
  await app.press('Done');
  await expectStoredContact(contact, { reminderDone: true });

  await app.press('Undo');

  expect(await app.findByTestId('reminder-card')).toBeOnTheScreen();
  await expectStoredContact(contact, { reminderDone: false });
});

test('Snooze moves an overdue reminder to tomorrow at the same time', async () => {
  const contact = await addReminder(-3);
  const app = await openReminders();

  await app.press('Snooze 1 day');

  expect(await app.findByText('Tomorrow, 16:30')).toBeOnTheScreen();
  await expectStoredContact(contact, {
    reminderAt: practice.getTimestamp(1, '16:30'),
  });
});

test('a double tap on Snooze is one change, which Undo reverts', async () => {
  await addReminder(0);
  const app = await openReminders();
  await app.findByTestId('reminder-card');
  setCurrentTime(Date.now());
  await app.press('Snooze 1 day');
  await app.findByText(/Reminder moved/);

  await app.press('Snooze 1 day');
  await app.press('Undo');

  expect(
    await app.findByRole('tab', { name: 'Reminders, 1 due' }),
  ).toBeOnTheScreen();
});

test('a reminder snoozed offline is marked as unsent', async () => {
  await addReminder(0);
  const app = await openReminders();
  app.phone.setOnline(false);

  await app.press('Snooze 1 day');

  expect(await app.findByText('Not sent yet')).toBeOnTheScreen();
});

test('reaching the patient by Call completes the reminder', async () => {
  const contact = await addReminder(0, { phone: '0171 3920012' });
  const app = await openReminders();

  await app.press('Call');
  app.device.appState.setStatus('background');
  app.device.appState.setStatus('active');
  await app.press('Reached', 'radio');
  await app.press('Save contact');

  expect(app.device.links.openedUrls).toEqual(['tel:01713920012']);
  await expectStoredContact(contact, { reminderDone: true });
});

test('Team shows a colleague’s due reminder without Done or Snooze', async () => {
  await addReminder(0);
  const app = await openReminders(await practice.addStaff());

  await app.press('Team', 'tab');

  expect(await app.findByTestId('reminder-card')).toHaveTextContent(
    /Anna Roth/,
  );
  expect(app.queryByRole('button', { name: /Done|Snooze/ })).toBeNull();
});

test('logging a contact removes the reminder from Team', async () => {
  await addReminder(0);
  const app = await openReminders(await practice.addStaff());
  await app.press('Team', 'tab');

  await app.press('Log contact');
  await app.press('Reached', 'radio');
  await app.press('Save contact');

  expect(await app.findByText('Nothing is due in the team')).toBeOnTheScreen();
});

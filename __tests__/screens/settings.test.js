import { getNotificationState } from '../support/notificationActions';
import { fillPatientForm, openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { openSettings } from '../support/settingsActions';
import { waitUntil } from '../support/waitUntil';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function renderSettings(member = practice.admin) {
  const app = await renderSignedInApp(member);
  await openSettings(app);
  return app;
}

const readAdmin = () => readServerDocument('members', practice.admin.id);

test('a member changes their own name', async () => {
  const app = await renderSettings();

  await app.press(/Your name/);
  await app.fill('Your name', ' Anna  Weber ');
  await app.press('Save');

  await app.findByText('Anna Weber');
  expect(await readAdmin()).toMatchObject({ name: 'Anna Weber' });
});

test('an empty name is refused', async () => {
  const app = await renderSettings();

  await app.press(/Your name/);
  await app.fill('Your name', ' ');
  await app.press('Save');

  expect(await app.findByText('Enter your name.')).toBeOnTheScreen();
});

test('choosing German translates the app and is stored for the server', async () => {
  const app = await renderSettings();

  await app.press(/Language/);
  await app.press('Deutsch', 'radio');

  await app.findByRole('heading', { name: 'Einstellungen' });
  expect(await readAdmin()).toMatchObject({ language: 'de' });
});

test('two switches that are changed in quick succession are both stored', async () => {
  const app = await renderSettings();

  await app.setSwitch('Due reminders', false);
  await app.setSwitch('Urgent patients', false);

  const settings = await waitUntil(async () => {
    const { notificationSettings: stored } = await readAdmin();
    return !stored.reminderDue && !stored.urgentPatientAdded && stored;
  });
  expect(settings.prescriptionExpiring).toBe(true);
});

test('offline, a switch says why it returns to its stored value', async () => {
  const app = await renderSettings();
  app.phone.setOnline(false);

  await app.setSwitch('Due reminders', false);

  await app.findByText(/This needs a connection/);
  expect(app.getByRole('switch', { name: 'Due reminders' })).toBeChecked();
});

test('an admin changes the warning window', async () => {
  const app = await renderSettings();

  await app.press(/Expiry warning/);
  await app.fill('Days before the latest start', '21');
  await app.press('Save');

  await app.findByText('21 days ahead');
  expect(await readServerDocument('practices', practice.id)).toMatchObject({
    expiryWarnDays: 21,
  });
});

test('a warning window above 90 days is refused', async () => {
  const app = await renderSettings();

  await app.press(/Expiry warning/);
  await app.fill('Days before the latest start', '91');
  await app.press('Save');

  expect(
    await app.findByText('Enter a number from 1 to 90.'),
  ).toBeOnTheScreen();
});

test('staff see the warning window, but none of the admins’ controls', async () => {
  const app = await renderSettings(await practice.addStaff());

  expect(app.getByText('14 days ahead · set by an admin')).toBeVisible();
  expect(app.queryByRole('button', { name: /Expiry warning/ })).toBeNull();
  expect(app.queryByRole('switch', { name: 'Urgent patients' })).toBeNull();
});

test('denied exact alarms can be allowed in the system settings', async () => {
  const app = await renderSettings();
  app.device.notifications.store.setState({
    isPermissionGranted: true,
    isExactAlarmDenied: true,
  });

  await app.press('Allow');

  expect(getNotificationState(app).openedSettings).toBe('exactAlarms');
});

test('signing out names the unsent changes before it discards them', async () => {
  const app = await renderSignedInApp(practice.admin);
  app.phone.setOnline(false);
  await app.press('Add patient');
  await fillPatientForm(app);
  await app.press('Save patient');
  await app.findByRole('heading', { name: 'Mia Müller' });
  await app.press('Back');
  await openSettings(app);

  await app.press('Sign out');
  await app.findByText('1 change has not been sent and will be lost.');
  await app.press('Discard and sign out');

  expect(await app.findByLabelText('Work e-mail')).toBeVisible();
});

test('signing out after only reading offline warns of no loss', async () => {
  await practice.addPatient();
  const app = await renderSignedInApp(practice.admin);
  app.phone.setOnline(false);
  await openPatient(app, 'Mia Müller');
  await app.press('Back');
  await openSettings(app);

  await app.press('Sign out');

  await app.findByText('Sign out of Nextword?');
  expect(app.queryAllByText(/will be lost/).length).toBe(0);
});

import { changePriority } from '../support/changePriority';
import { createSignedInPhone } from '../support/createPhone';
import { openPatient } from '../support/patientActions';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import { updateMemberOnServer, updateOnServer } from '../support/serverChanges';

async function renderWithPatient() {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  return { practice, patient, app: await renderSignedInApp(practice.admin) };
}

test('a cold start offline shows the data, the Offline bar and the unsent row', async () => {
  const { app } = await renderWithPatient();
  await openPatient(app, 'Mia Müller');
  await changePriority(app, 'Urgent');
  await app.findByText('Changes saved');
  app.phone.setOnline(false);
  await changePriority(app, 'High');
  await app.findByText(/Saved on this phone/);
  await app.quit();

  const restartedApp = renderApp(app.phone);
  await restartedApp.press('Waiting list', 'tab');

  expect(await restartedApp.findByTestId('patient-row')).toHaveTextContent(
    /High.*Not sent yet/,
  );
  expect(restartedApp.getByText(/synced (at|on)/)).toBeOnTheScreen();
  expect(restartedApp.getByText('1 change to send')).toBeOnTheScreen();
});

test('the Offline bar appears when the phone has a network but no server', async () => {
  const { app } = await renderWithPatient();

  app.phone.setServerReachable(false);

  expect(await app.findByText('Offline')).toBeOnTheScreen();
});

test('a server that denies the listeners shows Sync paused instead of Offline', async () => {
  const { practice, app } = await renderWithPatient();
  app.phone.setOnline(false);
  await updateMemberOnServer(practice.admin, { authUserId: 'other-user' });

  app.phone.setOnline(true);

  expect(await app.findByText('Sync paused')).toBeOnTheScreen();
  expect(app.queryByText('Offline')).toBeNull();
});

test('a full disk while syncing asks for storage instead of saying Offline', async () => {
  const { practice, patient, app } = await renderWithPatient();
  app.device.database.writeError = new Error('database or disk is full');

  await updateOnServer(practice.admin, 'patients', patient, { notes: 'New' });

  expect(await app.findByText(/Free up storage/)).toBeOnTheScreen();
  expect(app.queryByText('Offline')).toBeNull();
});

test('a save on a full disk shows an error and keeps the form filled', async () => {
  const { app } = await renderWithPatient();
  await openPatient(app, 'Mia Müller');
  app.device.database.writeError = new Error('database or disk is full');

  await changePriority(app, 'High');

  expect(await app.findByText(/Nothing was saved/)).toBeOnTheScreen();
  expect(app.getByRole('radio', { name: 'High' })).toBeChecked();
});

test('a first sync without a connection says so, and continues with one', async () => {
  const practice = await seedPractice();
  const phone = await createSignedInPhone(practice.admin);
  phone.setOnline(false);
  const app = renderApp(phone);
  await app.findByText(/needs a connection once/);

  phone.setOnline(true);

  expect(await app.findByText('No patients yet')).toBeOnTheScreen();
});

test('an action that needs a connection says so and keeps the input', async () => {
  const practice = await seedPractice();
  await practice.addLocation({ name: 'North' });
  await practice.addTherapist();
  const app = await renderSignedInApp(practice.admin);
  app.phone.setOnline(false);
  await app.press('Therapists', 'tab');
  await app.press(/Lena Vogt/);
  await app.press('Edit therapist');

  await app.fill('Name', 'Lena Vogt-Adler');
  await app.press('North', 'radio');
  await app.press('Save therapist');

  expect(await app.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(app.getByDisplayValue('Lena Vogt-Adler')).toBeOnTheScreen();
});

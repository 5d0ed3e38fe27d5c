import { createPhone } from '../../support/createPhone';
import { findTextOnPhone } from '../../support/findStoredText';
import { renderDataProtection } from '../../support/privacyActions';
import { addArchivedPatient } from '../../support/privacyFixtures';
import { readWorkbook } from '../../support/readWorkbook';
import { renderApp } from '../../support/renderApp';
import { readServerDocument, seedPractice } from '../../support/seedPractice';
import { deletePatientOnServer } from '../../support/serverChanges';
import { waitUntil } from '../../support/waitUntil';

const SIGNED_OUT_MESSAGE = /Your account or your practice was deleted/;

async function readSharedWorkbook({ device }) {
  const { base64 } = await waitUntil(() => device.files.sharedFiles[0]);
  return readWorkbook(base64);
}

async function deleteAccount(app) {
  await app.press('Delete my account');
  await app.press('Delete permanently');
}

async function deletePractice(app, confirmation) {
  await app.press('Delete practice');
  await app.fill('Type “Test Practice” to confirm', confirmation);
  await app.press('Delete permanently');
}

test('an access request exports an archived patient of another location', async () => {
  const practice = await seedPractice();
  const location = await practice.addLocation({ name: 'North' });
  await addArchivedPatient(practice, 1, { locationId: location.id });
  const app = await renderDataProtection(practice.admin);

  await app.press('Access request');
  await app.fill('Search', 'mueller');
  await app.press('Mia Müller');

  expect((await readSharedWorkbook(app)).Patient).toContainEqual([
    'Location',
    'North',
  ]);
});

test('an erasure request deletes the chosen patient', async () => {
  const practice = await seedPractice();
  await practice.addPatient();
  await practice.addPatient({ firstName: 'Noah' });
  const app = await renderDataProtection(practice.admin);

  await app.press('Erasure request');
  await app.press('Mia Müller');
  await app.press('Delete permanently');

  await app.findByText('Patient deleted');
  expect(await practice.readCollection('patients')).toMatchObject([
    { firstName: 'Noah' },
  ]);
});

test('the erasure dialog closes when another admin deletes its patient', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  const app = await renderDataProtection(practice.admin);
  await app.press('Erasure request');
  await app.press('Mia Müller');
  await app.findByText('Delete Mia Müller?');

  await deletePatientOnServer(practice, patient);

  await waitUntil(() => !app.queryByText('Delete Mia Müller?'));
  expect(app.getByText('Erasure request')).toBeOnTheScreen();
});

test('a search without a match says that no patient was found', async () => {
  const practice = await seedPractice();
  await practice.addPatient();
  const app = await renderDataProtection(practice.admin);

  await app.press('Access request');
  await app.fill('Search', 'Schmidt');

  expect(await app.findByText(/No patient found/)).toBeOnTheScreen();
});

test('staff are offered no admin action', async () => {
  const practice = await seedPractice();

  const app = await renderDataProtection(await practice.addStaff());

  expect(app.getByText(/pass the request to an admin/)).toBeOnTheScreen();
  expect(
    app.queryByText(/Erasure request|Retention|Delete practice/),
  ).toBeNull();
});

test('a staff member exports their data', async () => {
  const staff = await (await seedPractice()).addStaff();
  const app = await renderDataProtection(staff);

  await app.press('Export my data');

  expect((await readSharedWorkbook(app)).Account).toContainEqual([
    'E-mail',
    staff.email,
  ]);
});

test('deleting the account signs out and empties the phone', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const app = await renderDataProtection(staff);

  await deleteAccount(app);

  await app.findByText(SIGNED_OUT_MESSAGE);
  expect(findTextOnPhone(app.phone, [staff.email, practice.id])).toEqual([]);
});

test('the last admin is told why the account cannot be deleted', async () => {
  const app = await renderDataProtection((await seedPractice()).admin);

  await deleteAccount(app);

  expect(
    await app.findByText(/At least one admin is required/),
  ).toBeOnTheScreen();
});

test('deleting the practice needs its name', async () => {
  const app = await renderDataProtection((await seedPractice()).admin);

  await deletePractice(app, 'Test');

  expect(
    await app.findByText('Type the name of your practice as shown above.'),
  ).toBeOnTheScreen();
});

test('deleting the practice signs the admin out', async () => {
  const practice = await seedPractice();
  const app = await renderDataProtection(practice.admin);

  await deletePractice(app, 'Test Practice');
  await waitUntil(
    async () => !(await readServerDocument('practices', practice.id)),
  );

  expect(await app.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

test('the privacy notice opens before sign-in', async () => {
  const app = renderApp(await createPhone());

  await app.press('Privacy notice');

  expect(
    await app.findByText(/Firebase Authentication, which runs in the USA/),
  ).toBeOnTheScreen();
});

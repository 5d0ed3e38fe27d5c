import { createPhone } from '../support/createPhone';
import { fillPatientForm } from '../support/patientActions';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { generateEmail } from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import {
  acceptInvite,
  chooseRowAction,
  openFromMore,
} from '../support/teamActions';

test('acceptance 10: staff invited to Centre do not see a patient at North', async () => {
  const email = generateEmail();
  const practice = await seedPractice();
  await practice.addLocation({ name: 'North' });
  await practice.addPatient({ firstName: 'Clara' });
  const adminApp = await renderSignedInApp(practice.admin);
  await openFromMore(adminApp, 'Staff');
  await adminApp.press('Invite a colleague');
  await adminApp.fill('E-mail', email);
  await adminApp.press('Centre', 'checkbox');
  await adminApp.press('Send invite');
  await adminApp.findByText(`Invite sent to ${email}`);
  await adminApp.press('Back');
  await adminApp.press('Waiting list', 'tab');
  await adminApp.press('Add patient');
  await fillPatientForm(adminApp, { firstName: 'Paula' });
  await adminApp.press('North', 'radio');
  await adminApp.press('Save patient');
  await adminApp.findByRole('heading', { name: 'Paula Müller' });
  await adminApp.quit();

  const staffApp = renderApp(await createPhone());
  await staffApp.signIn(email);
  await acceptInvite(staffApp, 'Sara Haas');
  await staffApp.press('Waiting list', 'tab');

  expect(await staffApp.findByText('Clara Müller')).toBeOnTheScreen();
  expect(staffApp.queryByText('Paula Müller')).toBeNull();
  expect(JSON.stringify(staffApp.device.database.dumpRecords())).not.toContain(
    'Paula',
  );
});

test('acceptance 11: the only admin cannot demote themselves', async () => {
  const { admin } = await seedPractice();
  const app = await renderSignedInApp(admin);

  await openFromMore(app, 'Staff');
  await chooseRowAction(app, /Anna Roth/, 'Edit role and locations');
  await app.press('Staff', 'radio');
  await app.press('Save');

  expect(
    await app.findByText('At least one admin is required'),
  ).toBeOnTheScreen();
  expect(await readServerDocument('members', admin.id)).toMatchObject({
    role: 'admin',
  });
});

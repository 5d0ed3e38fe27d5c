import times from 'lodash/times';
import { findListRows } from '../../support/findListRows';
import { renderDataProtection } from '../../support/privacyActions';
import { addAuditEntries } from '../../support/privacyFixtures';
import { seedPractice } from '../../support/seedPractice';

async function seedAuditLog() {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const patient = await practice.addPatient();
  await addAuditEntries(staff, [{ patientId: patient.id, at: 2000 }]);
  await addAuditEntries(practice.admin, [
    { action: 'member_updated', entityId: staff.id, at: 1000 },
    { action: 'patient_deleted', patientId: 'abcdef123456', at: 3000 },
  ]);
  return practice;
}

async function renderAuditLog(practice) {
  const app = await renderDataProtection(practice.admin);
  await app.press('Audit log');
  return app;
}

test('the log names action, target and member, newest first', async () => {
  const app = await renderAuditLog(await seedAuditLog());
  await app.findByText('Role or locations changed');

  const rows = await findListRows(app, 'audit-entry');

  expect(rows[0]).toHaveTextContent(
    /Patient deleted.*ID abcdef….*By Anna Roth/,
  );
  expect(rows[1]).toHaveTextContent(
    /Patient opened.*Mia Müller.*By Tim Berger/,
  );
  expect(rows[2]).toHaveTextContent(
    /locations changed.*Tim Berger.*By Anna Roth/,
  );
});

test('the log can be filtered by member', async () => {
  const app = await renderAuditLog(await seedAuditLog());

  await app.press('Whole team');
  await app.press('Anna Roth', 'radio');

  await app.findByText('2 entries');
  expect(app.queryByText('Patient opened')).toBeNull();
});

test('the member filter offers a former member who was invited again', async () => {
  const practice = await seedPractice();
  await practice.addStaff({ status: 'invited' });
  await practice.addStaff({ status: 'invited', authUserId: null, name: 'New' });
  const app = await renderAuditLog(practice);

  await app.press('Whole team');

  await app.findByRole('radio', { name: /Tim Berger/ });
  expect(app.queryByText('New')).toBeNull();
});

test('the log can be filtered by patient', async () => {
  const app = await renderAuditLog(await seedAuditLog());

  await app.press('All patients');
  await app.press(/15\.03\.2021/);

  await app.findByText('1 entry');
  expect(await app.findByText('Patient opened')).toBeOnTheScreen();
});

test('the member filter and the patient filter combine', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const patient = await practice.addPatient();
  await addAuditEntries(staff, [{ patientId: patient.id, at: 1000 }]);
  await addAuditEntries(practice.admin, [
    { patientId: patient.id, at: 2000 },
    { action: 'member_updated', entityId: staff.id, at: 3000 },
  ]);
  const app = await renderAuditLog(practice);

  await app.press('Whole team');
  await app.press('Anna Roth', 'radio');
  await app.press('All patients');
  await app.press(/15\.03\.2021/);

  expect(await app.findByText('1 entry')).toBeOnTheScreen();
});

test('an entry filters the log by its patient until the filter is removed', async () => {
  const app = await renderAuditLog(await seedAuditLog());
  await app.press('Patient deleted');
  await app.findByText('1 entry');

  await app.press(/Remove filter/);

  expect(await app.findByText('3 entries')).toBeOnTheScreen();
});

test('paging loads entries that have the same time exactly once', async () => {
  const practice = await seedPractice();
  await addAuditEntries(
    practice.admin,
    times(45, () => ({ patientId: 'patient-1', at: 1000 })),
  );
  const app = await renderAuditLog(practice);

  await app.press('Show older entries');

  expect(await app.findByText('45 entries')).toBeOnTheScreen();
});

test('an action that the app does not know is still listed', async () => {
  const practice = await seedPractice();
  await addAuditEntries(practice.admin, [
    { action: 'new_action', entityId: 'entity-1' },
  ]);

  const app = await renderAuditLog(practice);

  expect(await app.findByText('Other action')).toBeOnTheScreen();
});

test('an empty log says what it will hold', async () => {
  const app = await renderAuditLog(await seedPractice());

  expect(await app.findByText(/Opened patients, exports/)).toBeOnTheScreen();
});

test('a log that was opened offline loads when the connection returns', async () => {
  const app = await renderDataProtection((await seedAuditLog()).admin);
  await app.findByText('Nothing is due for deletion');
  app.phone.setOnline(false);
  await app.press('Audit log');
  await app.findByText(/This needs a connection/);

  app.phone.setOnline(true);

  expect(await app.findByText('3 entries')).toBeOnTheScreen();
});

import { handleExportMyData } from '../../../functions/src/privacy/exportMyData';
import { createHandlerContext } from '../../support/createHandlerContext';
import {
  addAuditEntries,
  addUniquePatient,
} from '../../support/privacyFixtures';
import { readWorkbook } from '../../support/readWorkbook';
import { seedPractice } from '../../support/seedPractice';

async function exportSheets(member) {
  const { base64 } = await handleExportMyData(createHandlerContext(member));
  return readWorkbook(base64);
}

test('the export has the account of the member', async () => {
  const practice = await seedPractice();
  await practice.addLocation({ name: 'North' });
  const staff = await practice.addStaff();
  await practice.addTherapist({ name: 'T. Berger', memberId: staff.id });

  const sheets = await exportSheets(staff);

  expect(Object.fromEntries(sheets.Account)).toMatchObject({
    Name: 'Tim Berger',
    'E-mail': staff.email,
    Practice: 'Test Practice',
    Role: 'Staff',
    Locations: 'Centre',
    Therapist: 'T. Berger',
  });
});

test('the export has the settings of the member', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff({
    notificationSettings: {
      reminderDue: false,
      prescriptionExpiring: true,
      urgentPatientAdded: true,
    },
  });

  const sheets = await exportSheets(staff);

  expect(Object.fromEntries(sheets.Settings)).toMatchObject({
    Language: 'English',
    'Notify about due reminders': 'No',
    'Notify about expiring prescriptions': 'Yes',
  });
});

test('the export lists only the activity of the member', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  await addAuditEntries(staff, [
    { patientId: 'patient-1', at: Date.parse('2026-03-10T09:00Z') },
  ]);
  await addAuditEntries(practice.admin, [{ patientId: 'patient-2' }]);

  const sheets = await exportSheets(staff);

  expect(sheets.Activity.slice(1)).toEqual([
    [new Date('2026-03-10T10:00Z'), 'Patient opened', 'patient-1'],
  ]);
});

test('the export lists logged contacts without any detail of the patient', async () => {
  const practice = await seedPractice();
  const { patient } = await addUniquePatient(practice);

  const sheets = await exportSheets(practice.admin);

  expect(sheets.Contacts.slice(1)).toEqual([
    [expect.any(Date), 'Phone', null, patient.id],
  ]);
});

test('the export writes an audit entry', async () => {
  const practice = await seedPractice();

  await exportSheets(practice.admin);

  expect(await practice.readCollection('audit')).toMatchObject([
    { action: 'account_exported', memberId: practice.admin.id },
  ]);
});

import { renderDataProtection } from '../../support/privacyActions';
import { addArchivedPatient } from '../../support/privacyFixtures';
import { seedPractice } from '../../support/seedPractice';

let practice;
let app;

async function readFirstNames() {
  const patients = await practice.readCollection('patients');
  return patients.map(patient => patient.firstName).sort();
}

async function saveRetentionPeriod(months) {
  await app.press('Retention period');
  await app.fill('Months after archiving', months);
  await app.press('Save');
}

beforeEach(async () => {
  practice = await seedPractice();
  await addArchivedPatient(practice, 300, { firstName: 'Ada' });
  await addArchivedPatient(practice, 200, { firstName: 'Ben' });
  await addArchivedPatient(practice, 100, { firstName: 'Recent' });
  await addArchivedPatient(practice, 300, {
    firstName: 'Treated',
    treatmentStartAt: 1000,
  });
  app = await renderDataProtection(practice.admin);
});

test('the review deletes only the selected patient', async () => {
  await app.press('Retention review');
  await app.press('Ben Müller', 'checkbox');
  await app.press('Delete 1 patient');
  await app.press('Delete permanently');

  await app.findByText('Patient deleted');
  expect(await readFirstNames()).toEqual(['Ada', 'Recent', 'Treated']);
});

test('Select all leaves recent and treated patients', async () => {
  await app.press('Retention review');
  await app.press('Select all', 'checkbox');
  await app.press('Delete 2 patients');
  await app.press('Delete permanently');

  await app.findByText('Nothing is due for deletion');
  expect(await readFirstNames()).toEqual(['Recent', 'Treated']);
});

test('a shorter retention period makes more patients due', async () => {
  await saveRetentionPeriod('3');

  expect(
    await app.findByText('3 patients are due for deletion'),
  ).toBeOnTheScreen();
});

test('a retention period of 0 is refused', async () => {
  await saveRetentionPeriod('0');

  expect(await app.findByText(/from 1 to 120/)).toBeOnTheScreen();
});

import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';

test('acceptance 4: a prescription with 10 days left warns on the row and the dashboard', async () => {
  const practice = await seedPracticeAtNoon({ expiryWarnDays: 14 });
  await practice.addPatient();
  const app = await renderSignedInApp(practice.admin);

  await openPatient(app, 'Mia Müller');
  await app.press('Add prescription');
  await app.fill('Latest start date', practice.getDate(10));
  await app.press('Save prescription');
  await app.findByText('Prescription added');
  await app.press('Back');

  expect(await app.findByTestId('patient-row')).toHaveTextContent(
    /10 days left/,
  );
  await app.press('Dashboard', 'tab');
  expect(await app.findByText('1 expiring soon')).toBeOnTheScreen();
});

test('acceptance 5: a prescription that was valid until yesterday shows as expired', async () => {
  const practice = await seedPracticeAtNoon();
  await practice.addPrescription(await practice.addPatient(), {
    issueDate: practice.getDate(-18),
    validUntil: practice.getDate(10),
  });
  const app = await renderSignedInApp(practice.admin);

  await openPatient(app, 'Mia Müller');
  await app.press(/Start by/);
  await app.press('Edit');
  await app.fill('Latest start date', practice.getDate(-1));
  await app.press('Save prescription');
  await app.findByText('Changes saved');

  expect(await app.findByTestId('prescription-row')).toHaveTextContent(
    /Expired/,
  );
  await app.press('Back');
  expect(await app.findByTestId('patient-row')).toHaveTextContent(/Expired/);
});

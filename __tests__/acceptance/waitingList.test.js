import { generateId } from '../../dev/seed/documentBuilders';
import { createPhone } from '../support/createPhone';
import { findListRows } from '../support/findListRows';
import { fillPatientForm, openPatient } from '../support/patientActions';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

async function addPatient(app, values) {
  await app.press('Add patient');
  await fillPatientForm(app, values);
  await app.press('Save patient');
  await app.findByRole('heading', { name: 'Patient' });
  await app.press('Back');
}

test('acceptance 1: a new user creates a practice and sees an empty dashboard', async () => {
  const app = renderApp(await createPhone());

  await app.signIn(`${generateId()}@nextword.test`);
  await app.fill('Practice name', 'Test Practice');
  await app.fill('First location', 'Centre');
  await app.fill('Your name', 'Anna Roth');
  await app.press('Create practice');

  expect(await app.findByText('No patients yet')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Waiting: 0' })).toBeOnTheScreen();
});

test('acceptance 2: an urgent patient is listed above a normal one', async () => {
  const practice = await seedPractice();
  const app = await renderSignedInApp(practice.admin);

  await addPatient(app, { firstName: 'Anton', priority: 'Normal' });
  await app.press('Waiting list', 'tab');
  await addPatient(app, { firstName: 'Berta', priority: 'Urgent' });

  const [firstRow, secondRow] = await findListRows(app, 'patient-row');
  expect(firstRow).toHaveTextContent(/Berta/);
  expect(secondRow).toHaveTextContent(/Anton/);
  await app.press('Dashboard', 'tab');
  expect(
    await app.findByRole('button', { name: 'Waiting: 2' }),
  ).toBeOnTheScreen();
});

test('acceptance 3: assigning a therapist moves the patient to Place found and uses a slot', async () => {
  const practice = await seedPractice();
  await practice.addTherapist({ name: 'Lena Vogt', weeklySlots: 2 });
  await practice.addPatient({ firstName: 'Anton', lastName: 'Adler' });
  const app = await renderSignedInApp(practice.admin);

  await openPatient(app, 'Anton Adler');
  await app.press('Assign therapist');
  await app.press('Lena Vogt', 'radio');
  await app.press('Assign');
  await app.press('Back');

  await app.press('Place found', 'tab');
  expect(await app.findByText('Anton Adler')).toBeOnTheScreen();
  await app.press('Therapists', 'tab');
  expect(await app.findByText('1 free')).toBeOnTheScreen();
});

test('acceptance 6: 3 patients in treatment on 10 weekly slots give 30% utilisation', async () => {
  const practice = await seedPractice();
  const therapist = await practice.addTherapist({ weeklySlots: 6 });
  await practice.addTherapist({ weeklySlots: 4 });
  for (const firstName of ['Anton', 'Berta', 'Clara']) {
    await practice.addPatient({
      firstName,
      state: 'in_treatment',
      therapistId: therapist.id,
    });
  }

  const app = await renderSignedInApp(practice.admin);

  expect(
    app.getByRole('button', { name: 'Utilisation: 30%' }),
  ).toBeOnTheScreen();
});

import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function openTherapists(member) {
  const app = await renderSignedInApp(member);
  await app.press('Therapists', 'tab');
  return app;
}

async function editTherapistWithPatient() {
  const therapist = await practice.addTherapist();
  await practice.addPatient({
    state: 'in_treatment',
    therapistId: therapist.id,
  });
  const app = await openTherapists(practice.admin);
  await app.press('Lena Vogt');
  await app.press('Edit therapist');
  return app;
}

test('an admin adds a therapist with a specialty and a staff link', async () => {
  const app = await openTherapists(practice.admin);

  await app.press('Add therapist');
  await app.fill('Name', 'Sara Haas');
  await app.fill('Weekly slots', '20');
  await app.press('Voice', 'checkbox');
  await app.press('Anna Roth', 'radio');
  await app.press('Save therapist');
  await app.findByText('Therapist added');

  expect(await practice.readCollection('therapists')).toMatchObject([
    {
      name: 'Sara Haas',
      weeklySlots: 20,
      specialties: ['voice'],
      memberId: practice.admin.id,
      active: true,
    },
  ]);
});

test('a fraction of a weekly slot marks the field', async () => {
  const app = await openTherapists(practice.admin);

  await app.press('Add therapist');
  await app.fill('Weekly slots', '2.5');
  await app.press('Save therapist');

  expect(
    await app.findByText('Enter a whole number from 0 to 200.'),
  ).toBeOnTheScreen();
});

test('staff cannot add a therapist', async () => {
  const app = await openTherapists(await practice.addStaff());

  await app.findByText('No therapists yet');

  expect(
    app.queryByRole('button', { name: /Add (a )?therapist/ }),
  ).not.toBeOnTheScreen();
});

test('deactivating a therapist lists their patients', async () => {
  const app = await editTherapistWithPatient();

  await app.setSwitch('Active', false);

  expect(
    await app.findByText(
      '1 patient stays assigned and needs a new therapist: Mia Müller',
    ),
  ).toBeOnTheScreen();
});

test('a therapist with patients cannot change location', async () => {
  const app = await editTherapistWithPatient();

  expect(
    await app.findByText(
      'A therapist with assigned patients cannot change location.',
    ),
  ).toBeOnTheScreen();
});

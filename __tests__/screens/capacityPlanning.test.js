import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

async function openCapacityPlanning(member) {
  const app = await renderSignedInApp(member);
  await app.press('Therapists', 'tab');
  await app.press('Capacity planning', 'radio');
  return app;
}

async function seedTwoLocations() {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  await practice.addTherapist({ locationId: north.id, weeklySlots: 4 });
  await practice.addPatient();
  return practice;
}

test('free slots at one location do not reduce the shortfall of another', async () => {
  const practice = await seedTwoLocations();
  const app = await openCapacityPlanning(practice.admin);

  await app.press('Location: Centre');
  await app.press('All locations', 'radio');

  expect(
    await app.findByLabelText('Lena Vogt: 4 slots, 0 assigned, 4 free'),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('1 short')).toBeOnTheScreen();
});

test('staff see the capacity of their own location only', async () => {
  const practice = await seedTwoLocations();

  const app = await openCapacityPlanning(await practice.addStaff());

  expect(await app.findByText('No therapists at Centre')).toBeOnTheScreen();
  expect(app.queryByText('Lena Vogt')).not.toBeOnTheScreen();
});

test('capacity planning opens Fill a slot', async () => {
  const practice = await seedTwoLocations();
  await practice.addTherapist({ name: 'Sara Haas' });
  const app = await openCapacityPlanning(practice.admin);

  await app.press('Fill a slot at Centre');

  expect(await app.findByText('1 patient fits')).toBeOnTheScreen();
});

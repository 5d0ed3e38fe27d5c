import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

let practice;
let north;

beforeEach(async () => {
  practice = await seedPractice();
  north = await practice.addLocation({ name: 'North' });
});

function addPatientAtNorth(fields) {
  return practice.addPatient({
    firstName: 'Karl',
    lastName: 'Brandt',
    locationId: north.id,
    ...fields,
  });
}

async function searchAtCentre(query) {
  const app = await renderSignedInApp(practice.admin);
  await app.press('Waiting list', 'tab');
  await app.fill('Search', query);
  return app;
}

test('a search with no result leads to a match at another location', async () => {
  await practice.addPatient();
  await addPatientAtNorth({ state: 'place_found' });
  const app = await searchAtCentre('brandt');

  await app.press('1 match at North');

  expect(await app.findByText('Karl Brandt')).toBeOnTheScreen();
});

test('an archived match at another location opens its archive', async () => {
  await practice.addPatient();
  await addPatientAtNorth({ state: 'archived' });
  const app = await searchAtCentre('brandt');

  await app.press('1 match at North');

  expect(await app.findByText('Karl Brandt')).toBeOnTheScreen();
});

test('a location without patients offers the matches of another', async () => {
  await addPatientAtNorth();
  await addPatientAtNorth({ firstName: 'Eva' });

  const app = await searchAtCentre('brandt');

  expect(
    await app.findByRole('button', { name: '2 matches at North' }),
  ).toBeOnTheScreen();
});

test('a location without a match is not offered', async () => {
  await addPatientAtNorth();
  const app = await searchAtCentre('brandt');
  await app.findByText('1 match at North');

  await app.fill('Search', 'winter');

  expect(app.queryByText(/at North/)).toBeNull();
});

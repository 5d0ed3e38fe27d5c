import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import { openFromMore } from '../support/teamActions';

let app;

beforeEach(async () => {
  const practice = await seedPractice();
  app = await renderSignedInApp(practice.admin);
  await openFromMore(app, 'Settings');
});

test('an admin renames the practice', async () => {
  await app.press('Practice name');

  await app.fill('Practice name', 'Park Practice');
  await app.press('Save');

  expect(await app.findByText('Park Practice')).toBeOnTheScreen();
});

test('an admin finds a time zone by its city and sets it', async () => {
  await app.press('Time zone');

  await app.fill('Search', 'new york');
  await app.press('America/New York', 'radio');

  await app.findByRole('heading', { name: 'Settings' });
  expect(await app.findByText('America/New York')).toBeOnTheScreen();
});

test('a search that matches no time zone says so', async () => {
  await app.press('Time zone');

  await app.fill('Search', 'Atlantis');

  expect(await app.findByText('No time zone found')).toBeOnTheScreen();
});

import { DAY_MS } from '@nextword/domain/dates';
import times from 'lodash/times';
import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

function buildPlacementFields(ageInDays, priority = 'normal') {
  const placedAt = Date.now() - ageInDays * DAY_MS;
  const addedAt = placedAt - 20 * DAY_MS;
  return {
    state: 'archived',
    priority,
    placedAt,
    addedAt,
    consentAt: addedAt,
  };
}

async function openWaitingPatient(recentPlacements) {
  const practice = await seedPractice();
  await Promise.all(
    [
      { firstName: 'Karl', preferredSlots: ['tue_morning'] },
      buildPlacementFields(400),
      ...recentPlacements,
    ].map(practice.addPatient),
  );
  const app = await renderSignedInApp(practice.admin);
  await openPatient(app, 'Karl Müller');
  return app;
}

test('a waiting patient has a position, a range and its basis', async () => {
  const app = await openWaitingPatient(
    times(10, () => buildPlacementFields(30)),
  );

  expect(app.getByText('Up to 22 more weeks')).toBeOnTheScreen();
  expect(app.getByText('Position 1 at this location')).toBeOnTheScreen();
  expect(
    app.getByText(/10 placements here in the last 180 days/),
  ).toBeOnTheScreen();
});

test('nine placements give no estimate', async () => {
  const app = await openWaitingPatient(
    times(9, () => buildPlacementFields(30)),
  );

  expect(app.getByText('No estimate is possible')).toBeOnTheScreen();
  expect(app.getByText(/this location has 9/)).toBeOnTheScreen();
});

test('a list on which every slot goes to a higher priority gives no estimate', async () => {
  const app = await openWaitingPatient(
    times(10, () => buildPlacementFields(30, 'urgent')),
  );

  expect(app.getByText(/hardly moving for this priority/)).toBeOnTheScreen();
});

import { openPatient } from '../support/patientActions';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { chooseRowAction, openFromMore } from '../support/teamActions';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function renderLocationsScreen() {
  const app = await renderSignedInApp(practice.admin);
  await openFromMore(app, 'Locations');
  return app;
}

async function saveLocationName(app, name) {
  await app.fill('Location name', name);
  await app.press('Save');
}

test('an admin can switch to a new location at once', async () => {
  await practice.addPatient();
  const app = await renderLocationsScreen();
  await app.press('Add location');
  await saveLocationName(app, 'North');
  await app.press('Back');
  await app.press('Dashboard', 'tab');

  await app.press('Location: Centre');
  await app.press('North', 'radio');

  expect(await app.findByText('No patients yet')).toBeOnTheScreen();
});

test('a new location that sorts first does not become the current one', async () => {
  const app = await renderLocationsScreen();
  await app.press('Add location');
  await saveLocationName(app, 'Altstadt');
  await app.findByText('Altstadt');

  await app.press('Back');
  await app.press('Dashboard', 'tab');

  expect(
    await app.findByRole('button', { name: 'Location: Centre' }),
  ).toBeOnTheScreen();
});

test('a taken name is reported beside the field', async () => {
  const app = await renderLocationsScreen();
  await app.press('Add location');

  await saveLocationName(app, 'centre');

  expect(await app.findByRole('alert')).toHaveTextContent(
    /already has this name/,
  );
});

test('a renamed location shows its new name', async () => {
  const app = await renderLocationsScreen();
  await chooseRowAction(app, 'Centre', 'Rename location');

  await saveLocationName(app, 'Old Town');

  expect(
    await app.findByRole('button', { name: 'Old Town' }),
  ).toBeOnTheScreen();
});

test('the only location cannot be archived', async () => {
  const app = await renderLocationsScreen();

  await chooseRowAction(app, 'Centre', 'Archive location');

  expect(
    await app.findByText(/only location cannot be archived/),
  ).toBeOnTheScreen();
});

describe('with a second location', () => {
  let north;

  beforeEach(async () => {
    north = await practice.addLocation({ name: 'North' });
  });

  test('a location with patients cannot be archived', async () => {
    await practice.addPatient();
    const app = await renderLocationsScreen();

    await chooseRowAction(app, 'Centre', 'Archive location');

    expect(await app.findByText(/still has 1 patient\./)).toBeOnTheScreen();
  });

  test('archiving names the staff who have no other location', async () => {
    await practice.addStaff({ locationIds: [north.id] });
    await practice.addStaff({
      name: 'Sara Haas',
      locationIds: [north.id, practice.location.id],
    });
    const app = await renderLocationsScreen();

    await chooseRowAction(app, 'North', 'Archive location');

    expect(
      await app.findByText(/^Tim Berger has no other location/),
    ).toBeOnTheScreen();
  });

  test('an archived location can be restored', async () => {
    const app = await renderLocationsScreen();
    await chooseRowAction(app, 'North', 'Archive location');
    await app.press('Archive');

    await app.press('Restore North');

    expect(await app.findByRole('button', { name: 'North' })).toBeOnTheScreen();
  });

  test('the location switcher remembers its choice after a restart', async () => {
    const app = await renderSignedInApp(practice.admin);
    await app.press('Location: Centre');
    await app.press('North', 'radio');
    await app.findByLabelText('Location: North');
    await app.quit();

    const restartedApp = renderApp(app.phone);

    expect(
      await restartedApp.findByLabelText('Location: North'),
    ).toBeOnTheScreen();
  });

  test('the patient form saves an edit together with a move', async () => {
    const patient = await practice.addPatient();
    const app = await renderSignedInApp(practice.admin);
    await openPatient(app, 'Mia Müller');
    await app.press('Edit patient');

    await app.press('High', 'radio');
    await app.press('North', 'radio');
    await app.press('Save patient');

    await app.findByText('Changes saved');
    expect(await readServerDocument('patients', patient.id)).toMatchObject({
      priority: 'high',
      locationId: north.id,
    });
  });

  test('the therapist form saves an edit together with a move', async () => {
    const therapist = await practice.addTherapist();
    const app = await renderSignedInApp(practice.admin);
    await app.press('Therapists', 'tab');
    await app.press(/Lena Vogt/);
    await app.press('Edit therapist');

    await app.fill('Name', 'Lena Kern');
    await app.press('North', 'radio');
    await app.press('Save therapist');

    await app.findByText('Changes saved');
    expect(await readServerDocument('therapists', therapist.id)).toMatchObject({
      name: 'Lena Kern',
      locationId: north.id,
    });
  });
});

import { act } from '@testing-library/react-native';
import { db } from '../../dev/services/adminSdk';
import { renderSignedInApp } from '../support/renderApp';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';
import { setCurrentTime } from '../support/setCurrentTime';

let practice;

beforeEach(async () => {
  practice = await seedPracticeAtNoon();
});

async function addPatientWithDaysLeft(remainingDays, patientFields) {
  const patient = await practice.addPatient(patientFields);
  await practice.addPrescription(patient, {
    validUntil: practice.getDate(remainingDays),
  });
  return patient;
}

test.each([
  ['1 expiring soon', /Anton/],
  ['1 expired', /Berta/],
])(
  '"%s" opens exactly the patient that it counts',
  async (label, expectedName) => {
    await addPatientWithDaysLeft(3, { firstName: 'Anton' });
    await addPatientWithDaysLeft(-1, {
      firstName: 'Berta',
      state: 'place_found',
    });
    await addPatientWithDaysLeft(20, { firstName: 'Clara' });
    await addPatientWithDaysLeft(3, { firstName: 'Dora', state: 'archived' });
    const app = await renderSignedInApp(practice.admin);

    await app.press(label);

    await app.findByRole('heading', { name: 'Waiting list' });
    expect(await app.findByTestId('patient-row')).toHaveTextContent(
      expectedName,
    );
  },
);

test('the headline adds due reminders to prescription warnings', async () => {
  const patient = await addPatientWithDaysLeft(3);
  await practice.addContact(patient, {
    reminderAt: practice.getTimestamp(0, '16:00'),
  });

  const app = await renderSignedInApp(practice.admin);

  expect(await app.findByText('2 things need you today')).toBeOnTheScreen();
});

test('a changed warning window updates the count', async () => {
  await addPatientWithDaysLeft(20);
  const app = await renderSignedInApp(practice.admin);
  await app.findByText('0 expiring soon');

  await db.doc(`practices/${practice.id}`).update({ expiryWarnDays: 21 });

  expect(await app.findByText('1 expiring soon')).toBeOnTheScreen();
});

describe('a prescription on its last day', () => {
  let app;

  beforeEach(async () => {
    await addPatientWithDaysLeft(0);
    app = await renderSignedInApp(practice.admin);
    await app.findByText('1 expiring soon');
    // Online, the later clock would start a token refresh that outlasts the test.
    app.device.connectivity.setConnected(false);
  });

  test('shows as expired on return to the foreground the next morning', () => {
    app.device.appState.setStatus('background');

    setCurrentTime(practice.getTimestamp(1, '08:00'));
    act(() => app.device.appState.setStatus('active'));

    expect(app.getByText('1 expired')).toBeOnTheScreen();
  });

  test('expires at midnight while the app stays open', async () => {
    const midnight = practice.getTimestamp(1, '00:00');
    setCurrentTime(midnight - 100);
    act(() => app.device.appState.setStatus('active'));
    expect(app.getByText('1 expiring soon')).toBeOnTheScreen();

    setCurrentTime(midnight);

    expect(await app.findByText('1 expired')).toBeOnTheScreen();
  });
});

import { MINUTE_MS } from '@nextword/domain/dates';
import { act } from '@testing-library/react-native';
import { APP_LOCK_PREFERENCE } from '../../../src/store/privacySelectors';
import { AppError } from '../../../src/utils/AppError';
import { openPatient } from '../../support/patientActions';
import { renderDataProtection } from '../../support/privacyActions';
import { renderApp } from '../../support/renderApp';
import { readServerDocument, seedPractice } from '../../support/seedPractice';
import { startSyncedClient } from '../../support/startClient';
import { waitUntil } from '../../support/waitUntil';

const LOCKED_TITLE = 'Nextword is locked';

/** Starts the app offline with the lock enabled and an unsent edit. The user cancels the prompt. */
async function renderLockedApp() {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  const { phone, sync, stop } = await startSyncedClient(practice.admin);
  phone.setOnline(false);
  await sync.updateDocument('patients', patient, { priority: 'high' });
  await sync.setPreference(APP_LOCK_PREFERENCE, true);
  await stop();

  phone.device.biometrics.answerPrompt = () => false;
  const app = renderApp(phone);
  await waitUntil(() => phone.device.biometrics.promptCount === 1);
  return { ...app, patient };
}

async function unlockApp(app) {
  app.device.biometrics.answerPrompt = () => true;
  await app.press('Unlock');
  await app.waitForTextRemoval(LOCKED_TITLE);
  app.device.biometrics.answerPrompt = () => false;
}

async function renderUnlockedApp() {
  const app = await renderLockedApp();
  await unlockApp(app);
  return app;
}

function returnAfterFiveMinutes({ device }) {
  return act(async () => {
    const clock = jest.spyOn(Date, 'now');
    clock.mockReturnValue(Date.now() - 5 * MINUTE_MS);
    device.appState.setStatus('background');
    clock.mockRestore();
    device.appState.setStatus('active');
  });
}

test('a cold start shows no patient while the app is locked', async () => {
  const app = await renderLockedApp();

  expect(app.getByText(LOCKED_TITLE)).toBeVisible();
  expect(
    await app.findByText('Mia Müller', { hidden: true }),
  ).not.toBeVisible();
});

test('the app unlocks offline', async () => {
  const app = await renderUnlockedApp();

  expect(await app.findByText('Mia Müller')).toBeVisible();
});

test('a locked app keeps and sends its unsent edits', async () => {
  const app = await renderLockedApp();

  app.phone.setOnline(true);

  await waitUntil(
    async () =>
      (await readServerDocument('patients', app.patient.id)).priority ===
      'high',
  );
  expect(app.getByText(LOCKED_TITLE)).toBeVisible();
});

test('patients are covered as soon as the app is in the background', async () => {
  const app = await renderUnlockedApp();
  await app.findByText('Mia Müller');

  act(() => app.device.appState.setStatus('background'));

  expect(app.queryByText('Mia Müller')).toBeNull();
});

test('a form keeps its input while the app is locked', async () => {
  const app = await renderUnlockedApp();
  await app.press('Waiting list', 'tab');
  await app.press('Add patient');
  await app.fill('First name', 'Noah');

  await returnAfterFiveMinutes(app);
  await unlockApp(app);

  expect(await app.findByLabelText('First name')).toHaveDisplayValue('Noah');
});

describe('with an open sheet', () => {
  let app;

  beforeEach(async () => {
    app = await renderUnlockedApp();
    await openPatient(app, 'Mia Müller');
    await app.press('More actions');
    await app.findByText('Access history');
    await returnAfterFiveMinutes(app);
  });

  test('the lock covers the sheet', () => {
    expect(app.queryAllByText(/Mia Müller/)).toHaveLength(0);
  });

  test('the Back button does not close the covered sheet', async () => {
    app.device.backButton.press();
    await unlockApp(app);

    expect(app.getByText('Access history')).toBeOnTheScreen();
  });
});

test('a failed authentication shows the reason', async () => {
  const app = await renderLockedApp();
  app.device.biometrics.answerPrompt = () =>
    Promise.reject(new AppError('authentication_failed', 'Lockout'));

  await app.press('Unlock');

  expect(await app.findByText(/could not confirm/)).toBeVisible();
  expect(app.queryByText('Turn off the app lock')).toBeNull();
});

test('the lock can be turned off after the passcode was removed', async () => {
  const app = await renderLockedApp();
  app.device.biometrics.hasScreenLock = false;

  await app.press('Unlock');
  await app.press('Turn off the app lock');

  expect(await app.findByText('Mia Müller')).toBeVisible();
});

test('a locked app can be signed out', async () => {
  const app = await renderLockedApp();

  await app.press('Sign out');
  await app.waitForTextRemoval(LOCKED_TITLE);
  await app.press('Sign out');

  expect(await app.findByLabelText('Work e-mail')).toBeVisible();
});

describe('the setting', () => {
  let app;

  beforeEach(async () => {
    app = await renderDataProtection((await seedPractice()).admin);
  });

  test('is off by default', async () => {
    await returnAfterFiveMinutes(app);

    expect(app.device.biometrics.promptCount).toBe(0);
    expect(app.getByText('My privacy')).toBeVisible();
  });

  test('locks the next start once it is on', async () => {
    await app.setSwitch('App lock', true);
    await app.findByRole('switch', { name: 'App lock', checked: true });
    await app.quit();
    app.device.biometrics.answerPrompt = () => false;

    expect(await renderApp(app.phone).findByText(LOCKED_TITLE)).toBeVisible();
  });

  test('stays on if the prompt to turn it off is cancelled', async () => {
    await app.setSwitch('App lock', true);
    await app.findByRole('switch', { name: 'App lock', checked: true });
    app.device.biometrics.answerPrompt = () => false;

    await app.setSwitch('App lock', false);
    await waitUntil(() => app.device.biometrics.promptCount === 2);
    await returnAfterFiveMinutes(app);

    expect(app.getByText(LOCKED_TITLE)).toBeVisible();
  });

  test('explains that it needs a screen lock', async () => {
    app.device.biometrics.hasScreenLock = false;

    await app.setSwitch('App lock', true);

    expect(await app.findByText(/needs a screen lock/)).toBeOnTheScreen();
  });
});

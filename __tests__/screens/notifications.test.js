import { DAY_MS } from '@nextword/domain/dates';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { db } from '../../dev/services/adminSdk';
import {
  getNotificationState,
  waitForNotification,
  waitForPushToken,
} from '../support/notificationActions';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { runNotificationJob } from '../support/runNotificationJob';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { openSettings } from '../support/settingsActions';
import { waitUntil } from '../support/waitUntil';

jest.mock('firebase-functions/logger');

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function addReminder() {
  return practice.addContact(await practice.addPatient(), {
    reminderAt: Date.now() + DAY_MS,
  });
}

function waitForTrigger(app) {
  return waitUntil(() => getNotificationState(app).scheduled[0]);
}

async function renderAppWithDeniedPermission() {
  await addReminder();
  const app = await renderSignedInApp(practice.admin, {
    notifications: createFakeNotifications({ grantsPermission: false }),
  });
  await waitUntil(() => getNotificationState(app).permissionRequestCount > 0);
  return app;
}

test('the permission is requested when the first reminder exists', async () => {
  const app = await renderSignedInApp(practice.admin);
  expect(getNotificationState(app).permissionRequestCount).toBe(0);

  await addReminder();
  await waitForTrigger(app);

  expect(getNotificationState(app).permissionRequestCount).toBe(1);
});

test('a denied permission is not requested again at the next launch', async () => {
  const firstLaunch = await renderAppWithDeniedPermission();
  await firstLaunch.quit();

  const app = renderApp(firstLaunch.phone);
  await openSettings(app);
  await app.findByText('Notifications are off.');

  expect(getNotificationState(app).permissionRequestCount).toBe(1);
});

test('after a denial, the banner on Reminders leads to the system settings', async () => {
  const app = await renderAppWithDeniedPermission();
  await app.press(/^Reminders/, 'tab');

  await app.press('Turn on');
  expect(getNotificationState(app).openedSettings).toBe('notifications');
  app.device.notifications.store.setState({ isPermissionGranted: true });

  await app.waitForTextRemoval('Notifications are off.');
  await waitForTrigger(app);
});

test('Reminders warns that alerts can be late while exact alarms are denied', async () => {
  await addReminder();
  const app = await renderSignedInApp(practice.admin);
  app.device.notifications.store.setState({ isExactAlarmDenied: true });

  await app.press(/^Reminders/, 'tab');

  expect(await app.findByText(/Reminders can be late/)).toBeOnTheScreen();
});

test('before any request, the banner shows the permission dialog', async () => {
  const app = await renderSignedInApp(practice.admin);
  await openSettings(app);

  await app.press('Turn on');

  await app.waitForTextRemoval('Notifications are off.');
  expect(getNotificationState(app).openedSettings).toBeNull();
});

test('an urgent patient added while the app was closed is displayed at launch, and opens on a press', async () => {
  await addReminder();
  const firstLaunch = await renderSignedInApp(practice.admin);
  await waitForPushToken(practice.admin);
  await firstLaunch.quit();
  await practice.addPatient({ firstName: 'Karl', priority: 'urgent' });
  await runNotificationJob(practice);

  const app = renderApp(firstLaunch.phone);
  const notification = await waitForNotification(app);
  app.device.notifications.pressNotification(notification);

  expect(notification.title).toBe('An urgent patient was added');
  await app.findByRole('heading', { name: 'Karl Müller' });
});

test('a waiting message is displayed after the token was cleared', async () => {
  await addReminder();
  const firstLaunch = await renderSignedInApp(practice.admin);
  await waitForPushToken(practice.admin);
  await firstLaunch.quit();
  await practice.addPatient({ priority: 'urgent' });
  await runNotificationJob(practice);
  await db.doc(`members/${practice.admin.id}`).update({ pushToken: null });
  // Without the permission, the app does not register a token while its listeners are opening.
  const { phone, device } = firstLaunch;
  device.notifications.store.setState({ isPermissionGranted: false });
  const app = await runAndWaitForListeners(phone, () => renderApp(phone));

  device.notifications.store.setState({ isPermissionGranted: true });

  expect(await waitForNotification(app)).toMatchObject({
    title: 'An urgent patient was added',
  });
});

test('a press on a reminder opens its patient from a cold start, offline', async () => {
  await addReminder();
  const firstLaunch = await renderSignedInApp(practice.admin);
  const notification = await waitForTrigger(firstLaunch);
  await firstLaunch.quit();
  firstLaunch.phone.setOnline(false);

  firstLaunch.device.notifications.pressNotification(notification);
  const app = renderApp(firstLaunch.phone);

  expect(await app.findByRole('heading', { name: 'Mia Müller' })).toBeVisible();
});

test('the app registers a new token after the gateway refused the old one', async () => {
  const member = await practice.addMember({ pushToken: 'foreign' });
  await practice.addPatient({ priority: 'urgent' });
  await renderSignedInApp(member);

  await runNotificationJob(practice);

  expect(await waitForPushToken(member)).not.toBe('foreign');
});

describe('signing out', () => {
  let app;

  beforeEach(async () => {
    await addReminder();
    app = await renderSignedInApp(practice.admin);
    await Promise.all([waitForTrigger(app), waitForPushToken(practice.admin)]);
    await openSettings(app);

    await app.press('Sign out');
    await app.press('Sign out now');
    await app.findByLabelText('Work e-mail');
  });

  test('cancels the alerts', () => {
    expect(getNotificationState(app).scheduled).toEqual([]);
  });

  test("keeps the token that the member's other phones use", async () => {
    expect(
      await readServerDocument('members', practice.admin.id),
    ).toMatchObject({ pushToken: expect.any(String) });
  });
});

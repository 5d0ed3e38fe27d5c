import { MINUTE_MS } from '@nextword/domain/dates';
import { splitReminderAt } from '@nextword/domain/reminders';
import { db } from '../../dev/services/adminSdk';
import { createPushGateway } from '../../functions/src/notifications/createPushGateway';
import {
  getNotificationState,
  waitForNextPushListener,
  waitForNotification,
  waitForPushToken,
} from '../support/notificationActions';
import { openPatient } from '../support/patientActions';
import { renderSignedInApp } from '../support/renderApp';
import { runNotificationJob } from '../support/runNotificationJob';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';
import { waitUntil } from '../support/waitUntil';

/** Sets the reminder to the first full minute that is a minute away, and returns its time. */
async function logContactWithReminder(app, timeZone) {
  await app.press('Log contact');
  await app.press('Not reached', 'radio');
  await app.press('Pick date and time', 'radio');
  const reminderAt = (Math.ceil(Date.now() / MINUTE_MS) + 1) * MINUTE_MS;
  const { date, time } = splitReminderAt(reminderAt, timeZone);
  await app.fill('YYYY-MM-DD', date);
  await app.press('Done');
  await app.fill('HH:mm', time);
  await app.press('Done');
  await app.press('Save contact');
  await app.findByText('Contact logged');
  return reminderAt;
}

test('acceptance 7: a reminder in one minute is pushed once, is listed, and Done removes it', async () => {
  const practice = await seedPracticeAtNoon();
  const patient = await practice.addPatient();
  const app = await renderSignedInApp(practice.admin);
  const pushListenerOpened = waitForNextPushListener(app);
  await openPatient(app, 'Mia Müller');

  const reminderAt = await logContactWithReminder(app, practice.timeZone);
  const token = await waitForPushToken(practice.admin);
  await pushListenerOpened;
  await waitUntil(() => getNotificationState(app).scheduled.length === 1);

  const pushGateway = createPushGateway({ db, now: reminderAt });
  const send = jest.spyOn(pushGateway, 'send');
  await runNotificationJob(practice, { now: reminderAt, pushGateway });
  await waitForNotification(app);
  app.device.notifications.fireDueTriggers(reminderAt);

  expect(send.mock.calls).toMatchObject([
    [
      token,
      'A reminder is due',
      'Tap to see whom you wanted to contact.',
      { patientId: patient.id },
    ],
  ]);
  expect(getNotificationState(app).displayLog).toMatchObject([
    { title: 'A reminder is due' },
  ]);

  await app.press('Back');
  await app.press(/^Reminders/, 'tab');
  await app.findByText('Mia Müller');
  await app.press(/^Done/);

  await app.waitForTextRemoval('Mia Müller');
  await waitUntil(() => getNotificationState(app).displayed.length === 0);
  expect(getNotificationState(app).displayLog).toHaveLength(1);
});

import { readServerDocument } from './seedPractice';
import { waitUntil } from './waitUntil';

/** Returns the state of the fake notification system on the phone of `app`. */
export function getNotificationState(app) {
  return app.device.notifications.store.getState();
}

export function waitForPushToken(member) {
  return waitUntil(
    async () => (await readServerDocument('members', member.id)).pushToken,
  );
}

export function waitForNotification(app) {
  return waitUntil(() => getNotificationState(app).displayed[0]);
}

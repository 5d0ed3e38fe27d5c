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

/** Resolves when the next listener on pushMessages that `app` opens has its first result. */
export function waitForNextPushListener({ api }) {
  const { listenToQuery } = api;
  return new Promise(resolve => {
    api.listenToQuery = (querySpec, callbacks) =>
      listenToQuery(querySpec, {
        ...callbacks,
        onData(documents) {
          callbacks.onData(documents);
          if (querySpec.collectionName === 'pushMessages') {
            resolve();
          }
        },
      });
  });
}

export function waitForNotification(app) {
  return waitUntil(() => getNotificationState(app).displayed[0]);
}

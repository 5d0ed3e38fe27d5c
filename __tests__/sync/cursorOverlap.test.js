import { selectPreference } from '../../src/store/practiceSelectors';
import { createSignedInPhone } from '../support/createPhone';
import { seedPractice } from '../support/seedPractice';
import { startClient } from '../support/startClient';
import { waitUntil } from '../support/waitUntil';

const CURSOR_OVERLAP_MS = 60000;

/** Launches the app until it has caught up. Returns the ids of the documents that listeners received. */
async function syncOnce(phone) {
  const launchedAt = Date.now();
  const api = phone.createApi();
  const receivedIds = [];
  const client = await startClient(phone, {
    ...api,
    listenToChanges: (querySpec, callbacks) =>
      api.listenToChanges(querySpec, {
        ...callbacks,
        onData(documents) {
          receivedIds.push(...documents.map(document => document.id));
          callbacks.onData(documents);
        },
      }),
  });
  await waitUntil(
    () => client.select(selectPreference, 'lastSyncedAt') > launchedAt,
  );
  await client.stop();
  return receivedIds;
}

test('a document is read again while the overlap after it is still open', async () => {
  const practice = await seedPractice();
  const phone = await createSignedInPhone(practice.admin);
  const patient = await practice.addPatient({ updatedAt: Date.now() });
  await syncOnce(phone);

  expect(await syncOnce(phone)).toEqual([patient.id]);
});

test('a document is not read again after a connection has covered its overlap', async () => {
  const practice = await seedPractice();
  const phone = await createSignedInPhone(practice.admin);
  // The overlap ends after the sign-in. Server times are whole seconds.
  const overlapEndsAt = Date.now();
  await practice.addPatient({ updatedAt: overlapEndsAt - CURSOR_OVERLAP_MS });
  await waitUntil(() => Date.now() > overlapEndsAt + 1000);
  await syncOnce(phone);

  expect(await syncOnce(phone)).toEqual([]);
});

import { HOUR_MS, MINUTE_MS } from '@nextword/domain/dates';
import { createSignedInPhone } from '../support/createPhone';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { seedPractice } from '../support/seedPractice';
import { startClient } from '../support/startClient';
import { waitUntil } from '../support/waitUntil';

/** Runs the app until it has caught up, and resolves with the ids that its listeners received. */
async function syncOnce(phone) {
  const api = phone.createApi();
  const receivedIds = [];
  const recordingApi = {
    ...api,
    listenToChanges: (querySpec, callbacks) =>
      api.listenToChanges(querySpec, {
        ...callbacks,
        onData(documents) {
          receivedIds.push(...documents.map(({ id }) => id));
          callbacks.onData(documents);
        },
      }),
  };
  const client = await runAndWaitForListeners(phone, () =>
    startClient(phone, recordingApi),
  );
  await client.stop();
  return receivedIds;
}

let practice;
let phone;

beforeEach(async () => {
  practice = await seedPractice();
  phone = await createSignedInPhone(practice.admin);
});

test('a listener does not read the documents of the first sync again', async () => {
  await practice.addPatient({ updatedAt: Date.now() - HOUR_MS });

  expect(await syncOnce(phone)).toEqual([]);
});

test('a launch does not read the changes that the previous launch caught up with', async () => {
  await syncOnce(phone);
  const patient = await practice.addPatient({
    updatedAt: Date.now() - HOUR_MS,
  });

  expect(await syncOnce(phone)).toEqual([patient.id]);
  expect(await syncOnce(phone)).toEqual([]);
});

test('a launch reads the changes of the last minute again', async () => {
  const patient = await practice.addPatient({ updatedAt: Date.now() });
  await syncOnce(phone);

  expect(await syncOnce(phone)).toEqual([patient.id]);
});

test('an overlap that ended after the sign-in is not read again', async () => {
  const overlapEndsAt = Date.now();
  await practice.addPatient({ updatedAt: overlapEndsAt - MINUTE_MS });
  // The server time has whole seconds.
  await waitUntil(() => Date.now() > overlapEndsAt + 1000);
  await syncOnce(phone);

  expect(await syncOnce(phone)).toEqual([]);
});

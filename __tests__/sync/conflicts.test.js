import { readServerDocument, seedPractice } from '../support/seedPractice';
import { updateOnServer } from '../support/serverChanges';
import { startClient, startSyncedClient } from '../support/startClient';
import {
  getRecords,
  reconnectAndReplay,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

/** Replays an offline edit of `localFields` after a colleague saved `serverFields`. */
async function replayAfterColleague(localFields, serverFields) {
  const { practice, patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, localFields);
  await updateOnServer(
    await practice.addStaff(),
    'patients',
    patient,
    serverFields,
  );
  await reconnectAndReplay(client);
  return { patient, client, reviewItems: getRecords(client, 'reviewItems') };
}

test("a conflict keeps the server's version and lists the local change", async () => {
  const { patient, reviewItems } = await replayAfterColleague(
    { priority: 'urgent' },
    { priority: 'high' },
  );

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'high',
  });
  expect(reviewItems).toMatchObject([
    { reason: 'conflict', fields: { priority: 'urgent' } },
  ]);
});

test('an edit that a colleague has already made is no conflict', async () => {
  const { reviewItems } = await replayAfterColleague(
    { priority: 'high' },
    { priority: 'high' },
  );

  expect(reviewItems).toEqual([]);
});

test('the review list survives a restart', async () => {
  const { client, reviewItems } = await replayAfterColleague(
    { notes: 'Mine' },
    { notes: 'Theirs' },
  );
  await client.stop();

  const restartedClient = await startClient(client.phone);

  expect(getRecords(restartedClient, 'reviewItems')).toEqual(reviewItems);
});

test("reapplying a change keeps the colleague's other fields", async () => {
  const { patient, client, reviewItems } = await replayAfterColleague(
    { priority: 'urgent' },
    { notes: 'Theirs' },
  );

  await client.sync.reapplyReviewItem(reviewItems[0].id);
  await waitForEmptyQueue(client);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'urgent',
    notes: 'Theirs',
  });
});

test('a reapplied change is queued after the edits that were made since', async () => {
  const { patient, client, reviewItems } = await replayAfterColleague(
    { notes: 'Mine' },
    { notes: 'Theirs' },
  );
  client.phone.setOnline(false);
  await updatePatientOnClient(client, patient, { priority: 'high' });

  await client.sync.reapplyReviewItem(reviewItems[0].id);

  expect(getRecords(client, 'mutations')).toMatchObject([
    { fields: { priority: 'high' } },
    { fields: { notes: 'Mine' } },
  ]);
});

test('a lastMutationId of null does not hide a conflict', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient({ lastMutationId: null });
  const client = await startSyncedClient(practice.admin);
  await practice.addPatient({
    ...patient,
    notes: 'Theirs',
    updatedAt: patient.updatedAt + 1,
  });

  await client.sync.updateDocument('patients', patient, { notes: 'Mine' });
  await waitForEmptyQueue(client);

  expect(getRecords(client, 'reviewItems')).toMatchObject([
    { reason: 'conflict' },
  ]);
});

test("the member's own later edit does not hide a colleague's change from an open form", async () => {
  const { practice, patient, client } = await startWithPatient();
  await updateOnServer(await practice.addStaff(), 'patients', patient, {
    notes: 'Theirs',
  });
  await waitUntil(() => getRecords(client, 'patients')[0].notes === 'Theirs');
  await updatePatientOnClient(client, patient, { priority: 'high' });

  await client.sync.updateDocument('patients', patient, { notes: 'Mine' });
  await waitForEmptyQueue(client);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'high',
    notes: 'Theirs',
  });
});

test('a reapplied return to waiting also restores a patient who was archived meanwhile', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient({ state: 'place_found' });
  const client = await startSyncedClient(practice.admin);
  await updateOnServer(practice.admin, 'patients', patient, {
    state: 'archived',
    archivedAt: Date.now(),
    archiveReason: 'other',
  });
  await client.sync.updateDocument('patients', patient, {
    state: 'waiting',
    therapistId: null,
    placedAt: null,
  });
  await waitForEmptyQueue(client);

  await client.sync.reapplyReviewItem(getRecords(client, 'reviewItems')[0].id);
  await waitForEmptyQueue(client);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    state: 'waiting',
    archiveReason: null,
  });
});

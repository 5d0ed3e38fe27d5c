import { selectReviewItems } from '../../src/store/reviewSelectors';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import {
  archiveLocationOnServer,
  deletePatientOnServer,
  movePatientOnServer,
  updateMemberOnServer,
} from '../support/serverChanges';
import { startSyncedClient } from '../support/startClient';
import {
  createChildOnClient,
  createOnClient,
  getRecords,
  reconnectAndReplay,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

/** Queues a new patient with a prescription and an edit, whose location is then archived. */
async function replayRejectedCreate() {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const client = await startSyncedClient(practice.admin);
  client.phone.setOnline(false);
  const patient = await createOnClient(client, 'patients', {
    locationId: north.id,
  });
  await createChildOnClient(client, 'prescriptions', patient);
  await updatePatientOnClient(client, patient, { priority: 'high' });
  await archiveLocationOnServer(north);
  await reconnectAndReplay(client);
  return { practice, client, reviewItems: client.select(selectReviewItems) };
}

test('a rejected create and its dependent edits are listed as one change', async () => {
  const { reviewItems } = await replayRejectedCreate();

  expect(reviewItems).toMatchObject([
    { type: 'create', collectionName: 'patients', reason: 'location_archived' },
  ]);
});

test('correcting a rejected create also sends its dependent edits', async () => {
  const { practice, client, reviewItems } = await replayRejectedCreate();
  const locationId = practice.location.id;

  await client.sync.reapplyReviewItem(reviewItems[0].id, { locationId });
  await waitForEmptyQueue(client);

  expect(await practice.readCollection('patients')).toMatchObject([
    { locationId, priority: 'high' },
  ]);
  expect(await practice.readCollection('prescriptions')).toMatchObject([
    { locationId },
  ]);
});

test('discarding a rejected create also discards its dependent edits', async () => {
  const { client, reviewItems } = await replayRejectedCreate();

  await client.sync.discardReviewItem(reviewItems[0].id);

  expect(getRecords(client, 'reviewItems')).toEqual([]);
});

test('a rejected edit does not block the edits after it', async () => {
  const { patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { state: 'in_treatment' });
  await updatePatientOnClient(client, patient, { notes: 'Valid' });

  await reconnectAndReplay(client);

  expect(getRecords(client, 'reviewItems')).toMatchObject([
    { reason: 'state_changed' },
  ]);
  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    state: 'waiting',
    notes: 'Valid',
  });
});

test('an open form receives its rejection instead of the review list', async () => {
  const { patient, client } = await startWithPatient();

  const result = updatePatientOnClient(
    client,
    patient,
    { state: 'in_treatment' },
    { waitForServer: true },
  );

  await expect(result).rejects.toMatchObject({ code: 'state_changed' });
  expect(getRecords(client, 'reviewItems')).toEqual([]);
});

test('a therapist edit is rejected if its author was demoted while offline', async () => {
  const { practice, client } = await startOfflineWithPatient();
  const locationId = practice.location.id;
  await createOnClient(client, 'therapists', { locationId });
  await updateMemberOnServer(practice.admin, {
    role: 'staff',
    locationIds: [locationId],
  });

  await reconnectAndReplay(client);

  expect(await practice.readCollection('therapists')).toEqual([]);
  expect(getRecords(client, 'reviewItems')).toMatchObject([
    { reason: 'admin_required' },
  ]);
});

test("a deleted patient's queued edits become notices without their content", async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Confidential' });
  await createChildOnClient(client, 'contacts', patient, {
    note: 'Confidential',
  });
  await deletePatientOnServer(practice, patient);

  await reconnectAndReplay(client);

  expect(getRecords(client, 'notices')).toMatchObject([
    { collectionName: 'patients', reason: 'deleted' },
    { collectionName: 'contacts', reason: 'deleted' },
  ]);
  expect(
    JSON.stringify(client.phone.device.database.dumpRecords()),
  ).not.toMatch(/Confidential|Müller/);
});

test('a review item becomes a notice when its patient is deleted', async () => {
  const { practice, patient, client } = await startWithPatient();
  await updatePatientOnClient(client, patient, { state: 'in_treatment' });
  await waitForEmptyQueue(client);

  await deletePatientOnServer(practice, patient);
  await waitUntil(() => getRecords(client, 'reviewItems').length === 0);

  expect(getRecords(client, 'notices')).toMatchObject([{ reason: 'deleted' }]);
});

test('an edit of a prescription that was deleted after a move becomes a notice', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const patient = await practice.addPatient();
  const client = await startSyncedClient(practice.admin);
  const prescription = await createChildOnClient(
    client,
    'prescriptions',
    patient,
  );
  await waitForEmptyQueue(client);
  await movePatientOnServer(practice, patient, north);
  await client.api.callFunction('deletePrescription', {
    prescriptionId: prescription.id,
  });
  await waitUntil(() => getRecords(client, 'tombstones').length === 2);

  await client.sync.updateDocument('prescriptions', prescription, {
    sessions: 20,
  });
  await waitForEmptyQueue(client);

  expect(getRecords(client, 'notices')).toMatchObject([{ reason: 'deleted' }]);
});

import { selectPreference } from '../../src/store/practiceSelectors';
import {
  selectIsOffline,
  selectSyncProblem,
} from '../../src/store/syncSelectors';
import { readServerDocument } from '../support/seedPractice';
import { deletePatientOnServer } from '../support/serverChanges';
import { startClient } from '../support/startClient';
import {
  getRecords,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

test('a cold start without a network opens the cached data, still signed in', async () => {
  const { patient, client } = await startOfflineWithPatient();
  await client.stop();

  const restartedClient = await startClient(client.phone);

  expect(restartedClient.session.store.getState().status).toBe('active');
  expect(getRecords(restartedClient, 'patients')).toEqual([patient]);
});

test('the queue is retried without a network event once the server is reachable', async () => {
  const { patient, client } = await startWithPatient();
  client.phone.setServerReachable(false);
  await waitUntil(() => client.select(selectSyncProblem) === 'offline');
  await updatePatientOnClient(client, patient, { notes: 'Called' });

  client.phone.setServerReachable(true);
  await waitForEmptyQueue(client);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    notes: 'Called',
  });
});

test('a save on a hanging connection stays queued after the timeout and is sent later', async () => {
  const { patient, client } = await startWithPatient();
  client.phone.setStalled(true);

  const { status } = await updatePatientOnClient(
    client,
    patient,
    { notes: 'Called' },
    { waitForServer: true },
  );

  expect(status).toBe('queued');
  client.phone.setStalled(false);
  await waitForEmptyQueue(client);
  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    notes: 'Called',
  });
});

test('a hanging connection is detected without any edit', async () => {
  const { patient, client } = await startWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await waitForEmptyQueue(client);

  client.phone.setStalled(true);
  client.phone.device.appState.setStatus('active');

  expect(await waitUntil(() => client.select(selectSyncProblem))).toBe(
    'offline',
  );
});

test('returning to the foreground reconnects without waiting for the backoff', async () => {
  const { client } = await startWithPatient();
  client.phone.setServerReachable(false);
  await waitUntil(() => client.select(selectIsOffline));
  const resetNetwork = jest.spyOn(client.api, 'resetNetwork');

  client.phone.device.appState.setStatus('active');

  expect(resetNetwork).toHaveBeenCalledTimes(1);
});

test('losing the network does not count as a sync', async () => {
  const { patient, client } = await startWithPatient();
  await client.sync.setPreference('lastSyncedAt', 1000);

  client.phone.setOnline(false);
  await updatePatientOnClient(client, patient, { notes: 'Called' });

  expect(client.select(selectPreference, 'lastSyncedAt')).toBe(1000);
});

test('a patient read offline reaches the audit log after the patient was deleted', async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  await client.sync.logRead(patient.id);
  const [{ readAt }] = getRecords(client, 'readLogs');
  await deletePatientOnServer(practice, patient);

  client.phone.setOnline(true);
  await waitUntil(() => getRecords(client, 'readLogs').length === 0);

  expect(await practice.readCollection('audit')).toContainEqual(
    expect.objectContaining({
      action: 'patient_read',
      entityId: patient.id,
      at: readAt,
    }),
  );
});

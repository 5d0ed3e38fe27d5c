import { selectUnsentCount } from '../../src/store/syncSelectors';
import { createLossyApi } from '../support/createLossyApi';
import { readServerDocument } from '../support/seedPractice';
import {
  deletePatientOnServer,
  movePatientOnServer,
} from '../support/serverChanges';
import { startClient, startSyncedClient } from '../support/startClient';
import {
  createChildOnClient,
  createOnClient,
  getRecords,
  reconnectAndReplay,
  startOfflineWithPatient,
  updatePatientOnClient,
} from '../support/syncActions';

/** Reconnects, and resolves when the next commit has lost its response and the phone is offline. */
async function commitAndLoseResponse({ api, phone }) {
  await new Promise(resolve => {
    api.loseNextResponse(resolve);
    phone.setOnline(true);
  });
  phone.setOnline(false);
}

test.each([
  [
    'an update',
    ({ client, patient }) =>
      updatePatientOnClient(client, patient, { notes: 'Called' }),
  ],
  [
    'a create',
    ({ client, patient }) =>
      createOnClient(client, 'patients', { locationId: patient.locationId }),
  ],
  [
    'a move',
    async ({ client, patient, practice }) =>
      client.sync.movePatient(patient, (await practice.addLocation()).id),
  ],
])(
  '%s whose response is lost is written once',
  async (description, queueEdit) => {
    const fixture = await startOfflineWithPatient(createLossyApi);
    const { practice, client } = fixture;
    await queueEdit(fixture);
    await commitAndLoseResponse(client);
    const patientsAfterCommit = await practice.readCollection('patients');
    expect(client.select(selectUnsentCount)).toBe(1);

    await reconnectAndReplay(client);

    expect(await practice.readCollection('patients')).toEqual(
      patientsAfterCommit,
    );
    expect(getRecords(client, 'reviewItems')).toEqual([]);
  },
);

test('a replay continues after a restart between a commit and its response', async () => {
  const { patient, client } = await startOfflineWithPatient(createLossyApi);
  await updatePatientOnClient(client, patient, { priority: 'high' });
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await commitAndLoseResponse(client);
  await client.stop();

  const restartedClient = await startClient(client.phone);
  await reconnectAndReplay(restartedClient);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'high',
    notes: 'Called',
  });
  expect(getRecords(restartedClient, 'reviewItems')).toEqual([]);
});

test('a retried create does not restore a deleted patient', async () => {
  const { practice, client } = await startOfflineWithPatient(createLossyApi);
  const patient = await createOnClient(client, 'patients', {
    locationId: practice.location.id,
  });
  await commitAndLoseResponse(client);
  await deletePatientOnServer(practice, patient);

  await reconnectAndReplay(client);

  expect(await readServerDocument('patients', patient.id)).toBeNull();
  expect(getRecords(client, 'notices')).toMatchObject([{ reason: 'deleted' }]);
});

test('a retried create does not restore a prescription that was deleted before a move', async () => {
  const { practice, patient, client } =
    await startOfflineWithPatient(createLossyApi);
  const prescription = await createChildOnClient(
    client,
    'prescriptions',
    patient,
  );
  await commitAndLoseResponse(client);
  const { api } = await startSyncedClient(practice.admin);
  await api.callFunction('deletePrescription', {
    prescriptionId: prescription.id,
  });
  await movePatientOnServer(
    practice,
    patient,
    await practice.addLocation({ name: 'North' }),
  );

  await reconnectAndReplay(client);

  expect(await practice.readCollection('prescriptions')).toEqual([]);
});

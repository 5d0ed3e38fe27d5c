import { setImmediate } from 'node:timers/promises';
import { buildTherapist } from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { selectDocument } from '../../src/store/documentSelectors';
import { createSignedInPhone } from '../support/createPhone';
import { registerCleanup } from '../support/registerCleanup';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import {
  deletePatientOnServer,
  movePatientOnServer,
  updateMemberOnServer,
} from '../support/serverChanges';
import {
  startClient,
  startSyncedClient,
  waitForFirstSync,
} from '../support/startClient';
import {
  getRecords,
  reconnectAndReplay,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

function waitForPatient(client, patient) {
  return waitUntil(() => client.select(selectDocument, 'patients', patient.id));
}

function waitForRemoval(client, patient) {
  return waitUntil(
    () => !client.select(selectDocument, 'patients', patient.id),
  );
}

/** Starts a client for staff of Centre, which has a patient with a prescription. */
async function startStaffClient() {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const patient = await practice.addPatient();
  await practice.addPrescription(patient);
  const staff = await practice.addStaff();
  return {
    practice,
    north,
    patient,
    staff,
    client: await startSyncedClient(staff),
  };
}

test('a commit with a timestamp shortly before the cursor is received', async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  const latePatient = await practice.addPatient({
    updatedAt: patient.updatedAt - 30000,
  });

  client.phone.setOnline(true);

  expect(await waitForPatient(client, latePatient)).toEqual(latePatient);
});

test('a listener reports a document that first arrived in a fromCache snapshot', async () => {
  const { practice, patient, client } = await startWithPatient();
  const listenOnce = listen =>
    new Promise((onData, onError) =>
      registerCleanup(listen({ onData, onError })),
    );
  // This puts the patient into the SDK's memory cache.
  await listenOnce(callbacks =>
    client.api.listenToDocument('patients', patient.id, callbacks),
  );

  const documents = await listenOnce(callbacks =>
    client.api.listenToChanges(
      {
        collectionName: 'patients',
        filters: [['practiceId', '==', practice.id]],
      },
      callbacks,
    ),
  );

  expect(documents).toEqual([patient]);
});

test('an interrupted first sync continues after its last stored page', async () => {
  const practice = await seedPractice();
  const fields = {
    practiceId: practice.id,
    locationId: practice.location.id,
    updatedAt: Date.now(),
  };
  await writeDocuments({
    therapists: Array.from({ length: 1001 }, () => buildTherapist(fields)),
  });
  const phone = await createSignedInPhone(practice.admin);
  const firstApi = phone.createApi();
  const firstClient = await startClient(phone, {
    ...firstApi,
    getPage: (querySpec, options) =>
      options.pageToken
        ? new Promise(() => {})
        : firstApi.getPage(querySpec, options),
  });
  await waitUntil(() => getRecords(firstClient, 'therapists').length === 1000);
  await firstClient.stop();
  const api = phone.createApi();
  const getPage = jest.spyOn(api, 'getPage');

  const client = await startClient(phone, api);
  await waitForFirstSync(client);

  expect(getRecords(client, 'therapists')).toHaveLength(1001);
  expect(
    getPage.mock.calls.filter(
      ([{ collectionName }]) => collectionName === 'therapists',
    ),
  ).toHaveLength(1);
});

test('a connection that has ended does not send its queued page requests', async () => {
  const practice = await seedPractice();
  await practice.addLocation({ name: 'North' });
  const phone = await createSignedInPhone(practice.admin);
  const responseCallbacks = [];
  const getPage = jest.fn(
    () => new Promise(resolve => responseCallbacks.push(resolve)),
  );
  await startClient(phone, { ...phone.createApi(), getPage });
  await waitUntil(() => responseCallbacks.length > 0);
  getPage.mockClear();

  phone.setOnline(false);
  responseCallbacks.forEach(sendResponse =>
    sendResponse({ documents: [], nextPageToken: null }),
  );
  await setImmediate();

  expect(getPage).not.toHaveBeenCalled();
});

test('a tombstone removes a patient who was deleted while the phone was offline, with their children', async () => {
  const { practice, patient, client } = await startStaffClient();
  client.phone.setOnline(false);
  await deletePatientOnServer(practice, patient);

  client.phone.setOnline(true);
  await waitForRemoval(client, patient);

  expect(getRecords(client, 'prescriptions')).toEqual([]);
});

test('a patient who moves away and back returns with their children', async () => {
  const { practice, north, patient, client } = await startStaffClient();
  await movePatientOnServer(practice, patient, north);
  await waitForRemoval(client, patient);

  await movePatientOnServer(practice, patient, practice.location);
  await waitForPatient(client, patient);

  expect(
    await waitUntil(() => getRecords(client, 'prescriptions')[0]),
  ).toMatchObject({ patientId: patient.id });
});

test('a newly granted location is synced with a renewed token', async () => {
  const { practice, north, staff, client } = await startStaffClient();
  const northPatient = await practice.addPatient({ locationId: north.id });

  await updateMemberOnServer(staff, { locationIds: [north.id] });
  await waitForPatient(client, northPatient);

  expect(await client.api.getClaims()).toMatchObject({
    locationIds: [north.id],
  });
  expect(getRecords(client, 'patients')).toEqual([northPatient]);
});

test('a location that was lost and is granted again returns whole', async () => {
  const { practice, north, patient, staff, client } = await startStaffClient();
  await runAndWaitForListeners(client.phone, () =>
    updateMemberOnServer(staff, { locationIds: [north.id] }),
  );
  await waitForRemoval(client, patient);

  await updateMemberOnServer(staff, { locationIds: [practice.location.id] });

  expect(await waitForPatient(client, patient)).toEqual(patient);
});

test('losing a location drops its queued edits with a notice', async () => {
  const { north, patient, staff, client } = await startStaffClient();
  client.phone.setOnline(false);
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await updateMemberOnServer(staff, { locationIds: [north.id] });

  await reconnectAndReplay(client);

  expect(getRecords(client, 'notices')).toMatchObject([
    { reason: 'access_lost' },
  ]);
  expect(await readServerDocument('patients', patient.id)).toEqual(patient);
});

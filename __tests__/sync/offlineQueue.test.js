import once from 'lodash/once';
import { readServerDocument } from '../support/seedPractice';
import { movePatientOnServer } from '../support/serverChanges';
import { startClient } from '../support/startClient';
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

test('an offline edit survives a restart and reaches the server', async () => {
  const { patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { priority: 'high' });
  await client.stop();

  await reconnectAndReplay(await startClient(client.phone));

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'high',
  });
});

test('a new therapist and patient, a prescription, a contact and a placement replay in order', async () => {
  const { practice, client } = await startOfflineWithPatient();
  const locationId = practice.location.id;
  const therapist = await createOnClient(client, 'therapists', { locationId });
  const patient = await createOnClient(client, 'patients', { locationId });
  await createChildOnClient(client, 'prescriptions', patient);
  await createChildOnClient(client, 'contacts', patient);
  const placement = {
    state: 'place_found',
    therapistId: therapist.id,
    placedAt: Date.now(),
  };
  await updatePatientOnClient(client, patient, placement);
  await client.stop();

  await reconnectAndReplay(await startClient(client.phone));

  expect(await readServerDocument('patients', patient.id)).toMatchObject(
    placement,
  );
  expect(await practice.readCollection('prescriptions')).toMatchObject([
    { patientId: patient.id },
  ]);
  expect(await practice.readCollection('contacts')).toMatchObject([
    { patientId: patient.id },
  ]);
});

test('a create may read its document before that exists', async () => {
  const { client } = await startWithPatient();

  const document = await client.api.runTransaction(transaction =>
    transaction.get('patients', client.api.generateId()),
  );

  expect(document).toBeNull();
});

test('consecutive offline edits of one field do not conflict', async () => {
  const { patient, client } = await startOfflineWithPatient();
  for (const notes of ['First', 'Second', 'Third']) {
    await updatePatientOnClient(client, patient, { notes });
  }

  await reconnectAndReplay(client);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    notes: 'Third',
  });
  expect(getRecords(client, 'reviewItems')).toEqual([]);
});

test('a form that is saved again can undo its first save', async () => {
  const { patient, client } = await startWithPatient();
  const saveForm = values =>
    client.sync.updateDocument('patients', patient, values, {
      waitForServer: true,
    });
  await saveForm({ priority: 'high' });

  await saveForm({ priority: 'normal' });

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'normal',
  });
});

test('a queued prescription follows its patient to another location', async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  await createChildOnClient(client, 'prescriptions', patient);
  const north = await practice.addLocation({ name: 'North' });
  await movePatientOnServer(practice, patient, north);

  await reconnectAndReplay(client);

  expect(await practice.readCollection('prescriptions')).toMatchObject([
    { locationId: north.id },
  ]);
});

test("a queued move does not conflict with the member's edits around it", async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  const north = await practice.addLocation({ name: 'North' });
  const prescription = await createChildOnClient(
    client,
    'prescriptions',
    patient,
  );
  await client.sync.movePatient(patient, north.id);
  await client.sync.updateDocument('prescriptions', prescription, {
    sessions: 20,
  });
  await updatePatientOnClient(client, patient, { notes: 'Moved' });

  await reconnectAndReplay(client);

  expect(await practice.readCollection('patients')).toMatchObject([
    { locationId: north.id, notes: 'Moved' },
  ]);
  expect(await practice.readCollection('prescriptions')).toMatchObject([
    { locationId: north.id, sessions: 20 },
  ]);
});

test('a committed edit is cached before the listener reports it', async () => {
  const deliverFirstSnapshotOnly = api => ({
    ...api,
    listenToChanges: (querySpec, callbacks) =>
      api.listenToChanges(querySpec, {
        ...callbacks,
        onData: once(callbacks.onData),
      }),
  });
  const { patient, client } = await startWithPatient(deliverFirstSnapshotOnly);

  await updatePatientOnClient(client, patient, { priority: 'high' });
  await waitForEmptyQueue(client);

  expect(getRecords(client, 'patients')).toMatchObject([{ priority: 'high' }]);
});

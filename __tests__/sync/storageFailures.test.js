import { setImmediate } from 'node:timers/promises';
import { selectDocument } from '../../src/store/documentSelectors';
import { selectSyncProblem } from '../../src/store/syncSelectors';
import { readServerDocument } from '../support/seedPractice';
import { updateOnServer } from '../support/serverChanges';
import { startClient } from '../support/startClient';
import {
  getRecords,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

const DISK_FULL_ERROR = new Error('database or disk is full');

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => {
  jest.restoreAllMocks();
});

/** Quits the app with one unsent edit, on a phone that has a network again. */
async function quitWithUnsentEdit() {
  const { patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await client.stop();
  client.phone.setOnline(true);
  return { patient, phone: client.phone };
}

test('an edit on a full disk rejects and is not shown as saved', async () => {
  const { patient, client } = await startWithPatient();
  client.phone.device.database.writeError = DISK_FULL_ERROR;

  const result = updatePatientOnClient(client, patient, { notes: 'Called' });

  await expect(result).rejects.toMatchObject({ code: 'storage_failed' });
  expect(client.select(selectDocument, 'patients', patient.id)).toEqual(
    patient,
  );
});

test('a server change that could not be stored is reported, and stored once there is space', async () => {
  const { practice, patient, client } = await startWithPatient();
  client.phone.device.database.writeError = DISK_FULL_ERROR;

  await updateOnServer(practice.admin, 'patients', patient, {
    notes: 'Theirs',
  });

  expect(await waitUntil(() => client.select(selectSyncProblem))).toBe(
    'storage',
  );
  client.phone.device.database.writeError = null;
  expect(await waitUntil(() => getRecords(client, 'patients')[0].notes)).toBe(
    'Theirs',
  );
});

test('a failed keychain read at start-up keeps the key, the session and the unsent edits', async () => {
  const { patient, phone } = await quitWithUnsentEdit();
  phone.device.secureStorage.readError = new Error('The keychain is locked');
  const { session } = await startClient(phone);
  expect(session.store.getState().status).toBe('failed');
  // Lets Firebase Authentication attempt its own reads.
  await setImmediate();

  phone.device.secureStorage.readError = null;
  await session.start();

  await waitUntil(
    async () =>
      (await readServerDocument('patients', patient.id)).notes === 'Called',
  );
  expect(session.store.getState().status).toBe('active');
});

test('a failed keychain write at start-up does not sign the member out', async () => {
  const { phone } = await quitWithUnsentEdit();
  phone.device.secureStorage.writeError = DISK_FULL_ERROR;

  const client = await startClient(phone);
  await waitForEmptyQueue(client);

  expect(client.session.store.getState().status).toBe('active');
});

import { createPhone, storeSignIn } from '../support/createPhone';
import { registerCleanup } from '../support/registerCleanup';
import { readServerDocument } from '../support/seedPractice';
import { updateMemberOnServer } from '../support/serverChanges';
import { startClient, waitForFirstSync } from '../support/startClient';
import {
  getRecords,
  startOfflineWithPatient,
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';
import { waitUntil } from '../support/waitUntil';

function waitForStatus({ session }, status) {
  return waitUntil(() => session.store.getState().status === status);
}

/** Quits `client` and launches the app again after `member` has signed in on the same phone. */
async function signInOnSamePhone(client, member) {
  await client.stop();
  client.phone.setOnline(true);
  await storeSignIn(client.phone, member);
  const nextClient = await startClient(client.phone);
  await waitForFirstSync(nextClient);
  return nextClient;
}

/** Queues an edit, and launches the app again without its Firebase session. */
async function loseSessionWithUnsentEdit() {
  const { practice, patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await client.api.signOut();
  await client.stop();
  client.phone.setOnline(true);
  const signedOutClient = await startClient(client.phone);
  await waitForStatus(signedOutClient, 'signedOut');
  return { practice, patient, client: signedOutClient };
}

test("a second member on the same phone gets nothing of the first member's data", async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  const north = await practice.addLocation({ name: 'North' });
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await client.session.signOut();

  await signInOnSamePhone(
    client,
    await practice.addStaff({ locationIds: [north.id] }),
  );

  expect(
    JSON.stringify(client.phone.device.database.dumpRecords()),
  ).not.toContain(patient.id);
  expect(await readServerDocument('patients', patient.id)).toEqual(patient);
});

test('a lost Firebase session deletes the database', async () => {
  const { client } = await loseSessionWithUnsentEdit();

  expect(client.phone.device.database.dumpRecords()).toEqual([]);
});

test('unsent edits outlast a lost session and a colleague who signs in meanwhile', async () => {
  const { practice, patient, client } = await loseSessionWithUnsentEdit();
  const colleagueClient = await signInOnSamePhone(
    client,
    await practice.addStaff(),
  );
  await colleagueClient.session.signOut();

  await waitForEmptyQueue(
    await signInOnSamePhone(colleagueClient, practice.admin),
  );

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    notes: 'Called',
    updatedBy: practice.admin.id,
  });
});

test('signing out sends the unsent read logs first', async () => {
  const { practice, patient, client } = await startWithPatient();
  await client.sync.logRead(patient.id);
  await client.sync.logRead(patient.id);

  await client.session.signOut();

  expect(await practice.readCollection('audit')).toHaveLength(2);
  expect([...client.phone.device.secureStorage.items.keys()]).toEqual([]);
});

test("read logs outlast an offline sign-out and are sent at the member's next sign-in", async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  await client.sync.logRead(patient.id);
  await client.session.signOut();

  const nextClient = await signInOnSamePhone(client, practice.admin);
  await waitUntil(() => getRecords(nextClient, 'readLogs').length === 0);

  expect(await practice.readCollection('audit')).toMatchObject([
    { action: 'patient_read', memberId: practice.admin.id },
  ]);
});

test('a member who was disabled while offline sends nothing and loses the database', async () => {
  const { practice, patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await updateMemberOnServer(practice.admin, { status: 'disabled' });

  client.phone.setOnline(true);
  await waitForStatus(client, 'disabled');

  expect(client.phone.device.database.dumpRecords()).toEqual([]);
  expect(await readServerDocument('patients', patient.id)).toEqual(patient);
});

test('starting the session twice at once leaves one sync running', async () => {
  const { client } = await startOfflineWithPatient();
  await client.session.stop();
  await Promise.all([client.session.start(), client.session.start()]);
  const resetNetwork = jest.spyOn(client.api, 'resetNetwork');

  client.phone.setOnline(true);

  expect(resetNetwork).toHaveBeenCalledTimes(1);
});

test('start-up deletes an export that the last launch left behind', async () => {
  const phone = await createPhone();
  await phone.device.files.shareWorkbook({ fileName: 'list.xlsx', base64: '' });

  await startClient(phone);

  expect(phone.device.files.sharedFiles).toEqual([]);
});

test('start-up does not wait for the deletion of temporary files', async () => {
  const phone = await createPhone();
  phone.device.files.deleteTemporaryFiles = () => new Promise(() => {});

  const { session } = await startClient(phone);

  expect(session.store.getState().status).toBe('signedOut');
});

test.each([
  ['files', 'deleteTemporaryFiles'],
  ['notifications', 'cancelAll'],
])('signing out succeeds when %s.%s fails', async (adapterName, methodName) => {
  const { client } = await startOfflineWithPatient();
  const { device } = client.phone;
  jest
    .spyOn(device[adapterName], methodName)
    .mockRejectedValue(new Error('EIO'));
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  registerCleanup(() => warn.mockRestore());

  await client.session.signOut();

  expect(client.session.store.getState().status).toBe('signedOut');
  expect([...device.secureStorage.items.keys()]).toEqual([]);
});

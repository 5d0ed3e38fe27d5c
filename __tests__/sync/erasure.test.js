import { generateId } from '../../dev/seed/documentBuilders';
import { selectUnsentCount } from '../../src/store/syncSelectors';
import { findTextOnPhone, findTextOnServer } from '../support/findStoredText';
import { addAuditEntries, addUniquePatient } from '../support/privacyFixtures';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { startClient, startSyncedClient } from '../support/startClient';
import { waitUntil } from '../support/waitUntil';

/** Seeds a practice whose patient is on the phones of an admin and of a staff member. */
async function seedSyncedPractice() {
  const practice = await seedPractice({ name: `Practice ${generateId()}` });
  const staff = await practice.addStaff();
  await practice.addTherapist();
  const { patient, uniqueTexts } = await addUniquePatient(practice);
  await addAuditEntries(staff, [{ patientId: patient.id }]);
  const [adminClient, staffClient] = await Promise.all([
    startSyncedClient(practice.admin),
    startSyncedClient(staff),
  ]);
  return {
    patient,
    staffClient,
    patientTexts: uniqueTexts,
    practiceTexts: [
      ...uniqueTexts,
      practice.name,
      practice.admin.email,
      staff.email,
    ],
    practiceId: practice.id,
    deletePatient: () =>
      adminClient.api.callFunction('deletePatient', { patientId: patient.id }),
    deletePractice: () =>
      adminClient.api.callFunction('deletePractice', {
        confirmation: practice.name,
      }),
  };
}

/** Queues an edit that holds the patient's notes, runs `action` offline, and restarts online. */
async function runWhileOfflineWithEdit({ phone, sync, stop }, patient, action) {
  phone.setOnline(false);
  await sync.updateDocument('patients', patient, {
    notes: `${patient.notes} edited`,
  });
  await stop();
  await action();
  phone.setOnline(true);
  return startClient(phone);
}

function waitForPatientRemoval(client) {
  return waitUntil(() =>
    client.select(
      state =>
        state.tables.patients.size === 0 && selectUnsentCount(state) === 0,
    ),
  );
}

function waitForSignOut({ session }) {
  return waitUntil(() => session.store.getState().status === 'signedOut');
}

async function readDocumentsWithText(searchTexts) {
  const paths = await findTextOnServer(searchTexts);
  return Promise.all(
    paths.sort().map(path => readServerDocument(...path.split('/'))),
  );
}

test('the scans find the patient, prescription and contact before a deletion', async () => {
  const { staffClient, patientTexts } = await seedSyncedPractice();

  expect(await findTextOnServer(patientTexts)).toHaveLength(3);
  expect(findTextOnPhone(staffClient.phone, patientTexts)).toHaveLength(3);
});

test('a deleted patient is in no collection and not on a second phone', async () => {
  const { staffClient, patientTexts, deletePatient } =
    await seedSyncedPractice();

  await deletePatient();
  await waitForPatientRemoval(staffClient);

  expect(await findTextOnServer(patientTexts)).toEqual([]);
  expect(findTextOnPhone(staffClient.phone, patientTexts)).toEqual([]);
});

test('a deleted patient leaves a phone that was offline with an unsent edit', async () => {
  const { staffClient, patient, patientTexts, deletePatient } =
    await seedSyncedPractice();

  await waitForPatientRemoval(
    await runWhileOfflineWithEdit(staffClient, patient, deletePatient),
  );

  expect(await findTextOnServer(patientTexts)).toEqual([]);
  expect(findTextOnPhone(staffClient.phone, patientTexts)).toEqual([]);
});

test('a deleted practice is in no collection and not on a second phone', async () => {
  const { staffClient, practiceId, practiceTexts, deletePractice } =
    await seedSyncedPractice();
  const searchTexts = [...practiceTexts, practiceId];

  await deletePractice();
  await waitForSignOut(staffClient);

  // The marker holds only a time. The clean-up job deletes it after its final pass.
  expect(await findTextOnServer(searchTexts)).toEqual([
    `practiceDeletions/${practiceId}`,
  ]);
  expect(findTextOnPhone(staffClient.phone, searchTexts)).toEqual([]);
});

test('a deleted practice leaves a phone that was offline with an unsent edit', async () => {
  const { staffClient, patient, practiceTexts, deletePractice } =
    await seedSyncedPractice();

  await waitForSignOut(
    await runWhileOfflineWithEdit(staffClient, patient, deletePractice),
  );

  expect(await findTextOnServer(practiceTexts)).toEqual([]);
  expect(findTextOnPhone(staffClient.phone, practiceTexts)).toEqual([]);
});

test('deleting a practice changes no document of a neighbouring practice', async () => {
  const { deletePractice } = await seedSyncedPractice();
  const otherPractice = await seedPractice();
  await addUniquePatient(otherPractice);
  const searchTexts = [otherPractice.id, otherPractice.admin.email];
  const expectedDocuments = await readDocumentsWithText(searchTexts);

  await deletePractice();

  expect(expectedDocuments).toHaveLength(10);
  expect(await readDocumentsWithText(searchTexts)).toEqual(expectedDocuments);
});

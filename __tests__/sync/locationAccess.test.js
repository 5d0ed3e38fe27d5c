import isEqual from 'lodash/isEqual';
import { selectDocument } from '../../src/store/documentSelectors';
import { selectUnsentCount } from '../../src/store/syncSelectors';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { startSyncedClient } from '../support/startClient';
import { waitUntil } from '../support/waitUntil';

const NO_RECORDS = { patients: 0, prescriptions: 0, contacts: 0 };
const ALL_RECORDS = { patients: 1, prescriptions: 1, contacts: 2 };

let practice;
let north;
let patient;
let prescription;

beforeEach(async () => {
  practice = await seedPractice();
  north = await practice.addLocation({ name: 'North' });
  patient = await practice.addPatient();
  prescription = await practice.addPrescription(patient);
  await practice.addContact(patient);
  // Far behind the cursor, so only a full download delivers it.
  await practice.addContact(patient, { updatedAt: Date.UTC(2020, 0, 1) });
});

function countRecords(client) {
  const { patients, prescriptions, contacts } = client.select(
    state => state.tables,
  );
  return {
    patients: patients.size,
    prescriptions: prescriptions.size,
    contacts: contacts.size,
  };
}

function waitForRecordCounts(client, expectedCounts) {
  return waitUntil(() => isEqual(countRecords(client), expectedCounts));
}

test('a moved patient, with prescriptions and contacts, leaves one device and reaches another', async () => {
  const centreClient = await startSyncedClient(await practice.addStaff());
  const northClient = await startSyncedClient(
    await practice.addStaff({ locationIds: [north.id] }),
  );
  const adminClient = await startSyncedClient(practice.admin);
  expect(countRecords(centreClient)).toEqual(ALL_RECORDS);
  expect(countRecords(northClient)).toEqual(NO_RECORDS);

  await adminClient.sync.movePatient(patient, north.id);

  await waitForRecordCounts(centreClient, NO_RECORDS);
  await waitForRecordCounts(northClient, ALL_RECORDS);
});

test('a patient who is moved back returns complete', async () => {
  const centreClient = await startSyncedClient(await practice.addStaff());
  const { sync, select } = await startSyncedClient(practice.admin);
  await sync.movePatient(patient, north.id, { waitForServer: true });
  await waitForRecordCounts(centreClient, NO_RECORDS);

  await sync.movePatient(
    select(selectDocument, 'patients', patient.id),
    practice.location.id,
  );

  await waitForRecordCounts(centreClient, ALL_RECORDS);
});

test('a location that is removed and granted again returns complete', async () => {
  const staff = await practice.addStaff();
  const staffClient = await startSyncedClient(staff);
  const { api } = await startSyncedClient(practice.admin);
  const setLocations = locationIds =>
    api.callFunction('updateMember', {
      memberId: staff.id,
      role: 'staff',
      locationIds,
    });
  await runAndWaitForListeners(staffClient.phone, () =>
    setLocations([north.id]),
  );
  await waitForRecordCounts(staffClient, NO_RECORDS);

  await setLocations([north.id, practice.location.id]);

  await waitForRecordCounts(staffClient, ALL_RECORDS);
});

test('a queued edit of a prescription does not conflict with a move of its patient', async () => {
  const offlineClient = await startSyncedClient(await practice.addMember());
  const adminClient = await startSyncedClient(practice.admin);
  offlineClient.phone.setOnline(false);
  await offlineClient.sync.updateDocument('prescriptions', prescription, {
    sessions: 20,
  });
  await adminClient.sync.movePatient(patient, north.id, {
    waitForServer: true,
  });

  offlineClient.phone.setOnline(true);
  await waitUntil(() => offlineClient.select(selectUnsentCount) === 0);

  expect(
    await readServerDocument('prescriptions', prescription.id),
  ).toMatchObject({
    sessions: 20,
    locationId: north.id,
  });
});

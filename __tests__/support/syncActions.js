import omit from 'lodash/omit';
import {
  buildContact,
  buildPatient,
  buildPrescription,
  buildTherapist,
} from '../../dev/seed/documentBuilders';
import { selectDocument } from '../../src/store/documentSelectors';
import { selectUnsentCount } from '../../src/store/syncSelectors';
import { seedPractice } from './seedPractice';
import { startSyncedClient } from './startClient';
import { waitUntil } from './waitUntil';

const DOCUMENT_BUILDERS = {
  patients: memberId => buildPatient({ consentRecordedBy: memberId }),
  prescriptions: () => buildPrescription(),
  contacts: memberId => buildContact({ memberId }),
  therapists: () => buildTherapist(),
};

/** Queues a valid new document on `client` and returns it as the screens see it. */
export async function createOnClient(client, collectionName, fields, options) {
  const defaults = omit(
    DOCUMENT_BUILDERS[collectionName](client.select(state => state.memberId)),
    ['id', 'practiceId', 'updatedAt', 'updatedBy', 'lastMutationId'],
  );
  const { documentId } = await client.sync.createDocument(
    collectionName,
    { ...defaults, ...fields },
    options,
  );
  return client.select(selectDocument, collectionName, documentId);
}

export function createChildOnClient(client, collectionName, patient, fields) {
  return createOnClient(client, collectionName, {
    patientId: patient.id,
    locationId: patient.locationId,
    ...fields,
  });
}

/** Updates the client's current copy of a patient. */
export function updatePatientOnClient(client, { id }, fields, options) {
  const patient = client.select(selectDocument, 'patients', id);
  return client.sync.updateDocument('patients', patient, fields, options);
}

export function getRecords(client, tableName) {
  return client.select(state => [...state.tables[tableName].values()]);
}

export function waitForEmptyQueue(client) {
  return waitUntil(() => client.select(selectUnsentCount) === 0);
}

export function reconnectAndReplay(client) {
  client.phone.setOnline(true);
  return waitForEmptyQueue(client);
}

/** Seeds a practice with one patient, and returns it with a synced client of its admin. */
export async function startWithPatient(wrapApi) {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  return {
    practice,
    patient,
    client: await startSyncedClient(practice.admin, wrapApi),
  };
}

export async function startOfflineWithPatient(wrapApi) {
  const fixture = await startWithPatient(wrapApi);
  fixture.client.phone.setOnline(false);
  return fixture;
}

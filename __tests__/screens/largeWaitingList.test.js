import { generatePractice } from '../../benchmarks/generatePractice';
import { putSyncedDocuments } from '../../benchmarks/phone/putSyncedDocuments';
import { selectSortedPatients } from '../../src/store/patientSelectors';
import * as syncModule from '../../src/sync/startSync';
import * as patientText from '../../src/utils/patientText';
import { createSignedInPhone } from '../support/createPhone';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const documents = generatePractice({ seed: 1, patientCount: 5000 });
const startSync = jest.spyOn(syncModule, 'startSync');
// A row calls this once each time it renders.
const describePatient = jest.spyOn(patientText, 'describePatient');

let app;
let sync;
let waitingPatients;

function getRenderedPatientIds() {
  return describePatient.mock.calls.map(([, patient]) => patient.id);
}

async function renamePatient(patient, firstName) {
  await sync.updateDocument('patients', patient, { firstName });
  await app.findByText(`${firstName} ${patient.lastName}`);
}

beforeEach(async () => {
  const phone = await createSignedInPhone(documents.members[0]);
  phone.setOnline(false);
  startSync.mockClear();
  app = renderApp(phone);
  sync = await waitUntil(() => startSync.mock.results[0]?.value);
  await sync.updateLocalData(draft => putSyncedDocuments(draft, documents));
  waitingPatients = selectSortedPatients(
    sync.store.getState(),
    documents.locations[0].id,
    'waiting',
  );

  await app.press('Waiting list', 'tab');
  await app.findByLabelText('Search');
  await app.findAllByTestId('patient-row');
});

test('a practice of 5,000 patients mounts a bounded number of rows', async () => {
  await app.press('All', 'tab');
  await app.findByText(/^4,?\d{3} patients ·/);

  expect((await app.findAllByTestId('patient-row')).length).toBeLessThan(30);
});

// The dashboard also shows the first three patients, so these tests edit later ones.
test('editing a patient renders only that row again', async () => {
  describePatient.mockClear();

  await renamePatient(waitingPatients[4], 'Renamed');

  expect(getRenderedPatientIds()).toEqual([waitingPatients[4].id]);
});

test('a row with an unsent edit does not render again when another patient is edited', async () => {
  await renamePatient(waitingPatients[4], 'First');
  describePatient.mockClear();

  await renamePatient(waitingPatients[5], 'Second');

  expect(getRenderedPatientIds()).toEqual([waitingPatients[5].id]);
});

import { db } from '../../dev/services/adminSdk';
import { selectSyncProblem } from '../../src/store/syncSelectors';
import { readServerDocument } from '../support/seedPractice';
import {
  startWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';

/** Changes the patient on the server after each of the client's next `writeCount` reads of it. */
function addConcurrentWrites({ api }, patient, writeCount) {
  const { runTransaction } = api;
  let remainingCount = writeCount;

  async function readAndOverwrite(transaction, collectionName, id) {
    const document = await transaction.get(collectionName, id);
    if (id === patient.id && remainingCount > 0) {
      remainingCount -= 1;
      // updatedAt is unchanged, so the commit fails but the next attempt finds no conflict.
      await db
        .doc(`patients/${id}`)
        .update({ diagnosis: `${remainingCount} writes left` });
    }
    return document;
  }

  api.runTransaction = callback =>
    runTransaction(transaction =>
      callback({
        ...transaction,
        get: (...args) => readAndOverwrite(transaction, ...args),
      }),
    );
}

/** Sends one edit against `writeCount` concurrent writes, and collects what the status bar shows. */
async function editUnderContention(writeCount) {
  const { patient, client } = await startWithPatient();
  addConcurrentWrites(client, patient, writeCount);
  const problems = new Set();
  client.sync.store.subscribe(state => problems.add(selectSyncProblem(state)));

  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await waitForEmptyQueue(client);

  return {
    problems: [...problems].filter(Boolean),
    serverPatient: await readServerDocument('patients', patient.id),
  };
}

test('an edit that loses to concurrent writes is retried without a sync problem', async () => {
  const { problems, serverPatient } = await editUnderContention(2);

  expect(serverPatient).toMatchObject({
    notes: 'Called',
    diagnosis: '0 writes left',
  });
  expect(problems).toEqual([]);
});

test('an edit that loses every attempt stays queued and is not reported as offline', async () => {
  const { problems, serverPatient } = await editUnderContention(5);

  expect(serverPatient).toMatchObject({
    notes: 'Called',
    diagnosis: '0 writes left',
  });
  expect(problems).toEqual(['server']);
});

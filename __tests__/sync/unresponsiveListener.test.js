import { startListener } from '../../src/sync/startListener';
import { registerCleanup } from '../support/registerCleanup';
import { readServerDocument } from '../support/seedPractice';
import { startClient } from '../support/startClient';
import {
  startOfflineWithPatient,
  updatePatientOnClient,
  waitForEmptyQueue,
} from '../support/syncActions';

function listenWithoutResult() {
  return () => {};
}

test('a listener without a result does not block the queue', async () => {
  const { patient, client } = await startOfflineWithPatient();
  await updatePatientOnClient(client, patient, { notes: 'Called' });
  await client.stop();
  const api = {
    ...client.phone.createApi(),
    listenToChanges: listenWithoutResult,
  };
  const restartedClient = await startClient(client.phone, api);

  client.phone.setOnline(true);
  await waitForEmptyQueue(restartedClient);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    notes: 'Called',
  });
});

test('a listener without a result ends the connection after two minutes', () => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
  const connection = { signal: new AbortController().signal, fail: jest.fn() };

  startListener(connection, listenWithoutResult);
  jest.advanceTimersByTime(120000);

  expect(connection.fail).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'network' }),
  );
});

import { selectUnsentCount } from '../../src/store/syncSelectors';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { startClient, startSyncedClient } from '../support/startClient';
import { waitUntil } from '../support/waitUntil';

test('an offline edit survives a restart and reaches the server', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  const { phone, sync, stop } = await startSyncedClient(practice.admin);
  phone.setOnline(false);
  await sync.updateDocument('patients', patient, { priority: 'high' });
  await stop();

  const client = await startClient(phone);
  phone.setOnline(true);
  await waitUntil(() => client.select(selectUnsentCount) === 0);

  expect(await readServerDocument('patients', patient.id)).toMatchObject({
    priority: 'high',
  });
});

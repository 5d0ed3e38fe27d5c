import { renderApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import { updateOnServer } from '../support/serverChanges';
import { startSyncedClient } from '../support/startClient';
import {
  reconnectAndReplay,
  updatePatientOnClient,
} from '../support/syncActions';

test('the waiting list reports an offline change that was not applied', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const patient = await practice.addPatient();
  const client = await startSyncedClient(practice.admin);
  client.phone.setOnline(false);
  await updatePatientOnClient(client, patient, { priority: 'urgent' });
  await updateOnServer(staff, 'patients', patient, { priority: 'high' });
  await reconnectAndReplay(client);
  await client.stop();
  const app = renderApp(client.phone);

  await app.press('Waiting list', 'tab');
  await app.findByRole('heading', { name: 'Waiting list' });

  expect(
    await app.findByText('1 of your changes was not applied.'),
  ).toBeOnTheScreen();
});

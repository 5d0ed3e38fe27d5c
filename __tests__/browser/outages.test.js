// In Chromium, as on a phone, Firestore uses WebChannel. In Node it uses gRPC.
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { registerCleanup } from '../support/registerCleanup';
import { readServerDocument, seedPractice } from '../support/seedPractice';
import { updateOnServer } from '../support/serverChanges';
import { signInToPreview } from '../support/signInToPreview';
import { waitUntil } from '../support/waitUntil';

test('sending and listening resume after an outage that raises no connectivity event', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  const otherPatient = await practice.addPatient({ firstName: 'Ida' });
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const preview = await openPreview(browser);
  const { page, app, t, press, waitForText } = preview;
  await signInToPreview(preview, practice.admin);
  await press('Waiting list', 'tab');
  await press(/Mia Müller/);
  await press(t('patientForm.editTitle'));
  await press('Urgent', 'radio');

  await page.context().setOffline(true);
  await press(t('patientForm.save'));
  await waitForText('1 change to send');
  await updateOnServer(practice.admin, 'patients', otherPatient, {
    lastName: 'Lindqvist',
  });
  await page.context().setOffline(false);

  await waitUntil(
    async () =>
      (await readServerDocument('patients', patient.id)).priority === 'urgent',
  );
  await press('Back');
  await waitForText('Ida Lindqvist');
  expect(await app.getByText('Offline', { exact: true }).count()).toBe(0);
});

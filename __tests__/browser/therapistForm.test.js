import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';
import { waitUntil } from '../support/waitUntil';

const TEST_TIMEOUT_MS = 240000;

test(
  'deactivating a therapist scrolls the warning above the Save button',
  async () => {
    const practice = await seedPractice();
    const therapist = await practice.addTherapist();
    await practice.addPatient({
      state: 'place_found',
      therapistId: therapist.id,
    });
    const browser = await launchBrowser();
    registerCleanup(() => browser.close());
    const { app, signIn, press, findByRole } = await openPreview(browser);
    await signIn(practice.admin.email);
    await press('Therapists', 'tab');
    await press(/Lena Vogt/);
    await press('Edit therapist');
    const saveButton = await findByRole(
      'button',
      'Save therapist',
    ).boundingBox();

    await press('Active', 'switch');

    async function isWarningAboveButton() {
      const { y, height } = await app.getByText(/stays assigned/).boundingBox();
      return y + height < saveButton.y;
    }
    await expect(waitUntil(isWarningAboveButton)).resolves.toBe(true);
  },
  TEST_TIMEOUT_MS,
);

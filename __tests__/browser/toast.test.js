import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';

const TEST_TIMEOUT_MS = 240000;

test(
  'a toast appears below the Back button',
  async () => {
    const practice = await seedPractice();
    const browser = await launchBrowser();
    registerCleanup(() => browser.close());
    const { signIn, fill, press, findByRole } = await openPreview(browser);
    await signIn(practice.admin.email);
    await press('More', 'tab');
    await press('Locations');
    const backButton = await findByRole('button', 'Back').boundingBox();
    await press('Add location');
    await fill('Location name', 'South');

    const [toastTop] = await Promise.all([
      findByRole('button', 'Dismiss').evaluate(
        button => button.parentElement.getBoundingClientRect().top,
      ),
      press('Save'),
    ]);

    expect(toastTop).toBeGreaterThan(backButton.y + backButton.height);
  },
  TEST_TIMEOUT_MS,
);

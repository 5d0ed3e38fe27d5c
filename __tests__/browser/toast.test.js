import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';
import { signInToPreview } from '../support/signInToPreview';

const TEST_TIMEOUT_MS = 240000;

test(
  'a toast appears below the Back button',
  async () => {
    const practice = await seedPractice();
    const browser = await launchBrowser();
    registerCleanup(() => browser.close());
    const preview = await openPreview(browser);
    const { fill, press, findByRole } = preview;
    await signInToPreview(preview, practice.admin);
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

import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';
import { waitUntil } from '../support/waitUntil';

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 216;

// The preview has no keyboard. A shorter window shrinks the form's scroll area in the same way.
test('the focused field stays above Save when the keyboard shrinks the form', async () => {
  const practice = await seedPractice();
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const { page, signIn, press, findByRole } = await openPreview(
    browser,
    SMALL_PHONE,
  );
  await signIn(practice.admin.email);
  await press('Add patient');
  const field = findByRole('textbox', 'Diagnosis');
  await field.click();

  await page.setViewportSize({
    ...SMALL_PHONE,
    height: SMALL_PHONE.height - KEYBOARD_HEIGHT,
  });

  const isFieldAboveButton = await waitUntil(async () => {
    const fieldBox = await field.boundingBox();
    const buttonBox = await findByRole('button', 'Save patient').boundingBox();
    return fieldBox.y + fieldBox.height < buttonBox.y;
  });
  expect(isFieldAboveButton).toBe(true);
}, 240000);

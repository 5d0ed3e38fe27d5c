import { launchBrowser } from '../../dev/browser/launchBrowser';
import { PREVIEW_URL } from '../../dev/services/settings';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';
import { WAIT_TIMEOUT_MS } from '../support/waitUntil';

test('in a desktop window, the code beside the preview signs a member in', async () => {
  const { admin } = await seedPractice();
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  const page = await browser.newPage({
    locale: 'en',
    viewport: { width: 1440, height: 900 },
  });
  page.setDefaultTimeout(2 * WAIT_TIMEOUT_MS);
  await page.goto(PREVIEW_URL);
  const app = page.frameLocator('iframe');

  await app.getByLabel('Work e-mail').fill(admin.email);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  const code = await page
    .locator('#panel p', { hasText: admin.email })
    .locator('code')
    .textContent();
  await app.getByLabel('Six-digit code').fill(code);

  const card = await app
    .getByRole('button', { name: 'Waiting: 0' })
    .boundingBox();
  expect(card.width).toBe(173);
});

import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { generateId } from '../../dev/seed/documentBuilders';
import { registerCleanup } from '../support/registerCleanup';

const TEST_TIMEOUT_MS = 240000;

test(
  'a new user takes a patient from Waiting to In treatment with no console error',
  async () => {
    const browser = await launchBrowser();
    registerCleanup(() => browser.close());
    const { signIn, fill, press, waitForText, findByRole, consoleErrors } =
      await openPreview(browser);

    await signIn(`${generateId()}@nextword.test`);
    await fill('Practice name', 'Test Practice');
    await fill('First location', 'Centre');
    await fill('Your name', 'Anna Roth');
    await press('Create practice');

    await press('Therapists', 'tab');
    await press('Add therapist');
    await fill('Name', 'Lena Vogt');
    await fill('Weekly slots', '4');
    await press('Save therapist');
    await waitForText('4 free');

    await press('Dashboard', 'tab');
    await press('Add patient');
    await fill('First name', 'Mia');
    await fill('Last name', 'Müller');
    await press('Articulation', 'checkbox');
    await press(/agrees that we store/, 'checkbox');
    await press('Save patient');

    await press('Assign therapist');
    await press('Assign');
    await press('In treatment', 'radio');
    await findByRole('dialog')
      .getByRole('button', { name: 'Start treatment' })
      .click();
    await waitForText('Treatment started');
    await press('Back');

    await waitForText('1 of 4 weekly slots');
    expect(
      await findByRole('button', /^In treatment/).getAttribute('aria-label'),
    ).toBe('In treatment: 1');
    expect(consoleErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

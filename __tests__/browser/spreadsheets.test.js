import { readFile } from 'node:fs/promises';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { openPreview } from '../../dev/browser/openPreview';
import { pickFile } from '../../dev/browser/pickFile';
import { readWorkbook } from '../support/readWorkbook';
import { registerCleanup } from '../support/registerCleanup';
import { seedPractice } from '../support/seedPractice';
import { signInToPreview } from '../support/signInToPreview';
import { readFixture } from '../support/workbooks';

const TEST_TIMEOUT_MS = 240000;

test(
  'the preview imports a picked file and downloads an export',
  async () => {
    const practice = await seedPractice();
    const browser = await launchBrowser();
    registerCleanup(() => browser.close());
    const preview = await openPreview(browser);
    const { page, press } = preview;
    await signInToPreview(preview, practice.admin);

    await press('Import from Excel');
    await pickFile(preview, 'Choose file', {
      name: 'List.xlsx',
      buffer: readFixture('practice-list-german.xlsx'),
    });
    await press(/have agreed/, 'checkbox');
    await press('Add 3 patients');
    await preview.waitForText('3 patients added');
    await press('Back');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press('Export 3 patients'),
    ]);

    const { Waiting: rows } = await readWorkbook(
      await readFile(await download.path(), 'base64'),
    );
    expect(rows.map(([lastName]) => lastName)).toEqual([
      'Last name',
      'Brandt',
      'Müller',
      'Demir',
    ]);
    expect(preview.consoleErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

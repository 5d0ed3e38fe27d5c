import { buildWorkbook } from '../../dev/seed/buildWorkbook';
import { findListRows } from '../support/findListRows';
import { readWorkbook } from '../support/readWorkbook';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import {
  confirmImport,
  openImportExport,
  startImport,
  waitForSharedFile,
} from '../support/spreadsheetActions';

test('acceptance 8: of 3 rows, the one without a last name is listed and 2 patients are added', async () => {
  const practice = await seedPractice();
  const buffer = await buildWorkbook({
    List: [
      ['Last name', 'First name', 'Diagnosis'],
      ['Adler', 'Anton', 'Lisp'],
      [null, 'Berta', 'Stutter'],
      ['Conrad', 'Clara', 'Aphasia'],
    ],
  });
  const app = await renderSignedInApp(practice.admin);

  await startImport(app, buffer);
  expect(await app.findByLabelText('1 error')).toBeOnTheScreen();
  expect(app.getByText('Row 3 · Berta')).toBeOnTheScreen();
  expect(app.getByText('Skipped: the last name is missing.')).toBeOnTheScreen();
  await confirmImport(app);

  expect(await app.findByText('2 patients added')).toBeOnTheScreen();
  await app.press('Open waiting list');
  expect(await findListRows(app, 'patient-row')).toHaveLength(2);
});

test('acceptance 9: the export of 2 waiting patients has a header and 2 rows', async () => {
  const practice = await seedPractice();
  await practice.addPatient({ lastName: 'Adler', priority: 'high' });
  await practice.addPatient({ lastName: 'Brandt' });
  await practice.addPatient({ lastName: 'Conrad', state: 'in_treatment' });
  const app = await renderSignedInApp(practice.admin);

  await openImportExport(app);
  await app.press('Waiting', 'radio');
  await app.press('Export 2 patients');

  const { base64 } = await waitForSharedFile(app);
  const { Waiting: rows } = await readWorkbook(base64);
  expect(rows.map(([lastName]) => lastName)).toEqual([
    'Last name',
    'Adler',
    'Brandt',
  ]);
});

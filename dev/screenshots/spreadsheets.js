import { pickFile } from '../browser/pickFile.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { buildWorkbook } from '../seed/buildWorkbook.js';

const PRACTICE_LIST = [
  'Warteliste Logopädie',
  'Nachname;Vorname;geb.;Tel.;Störungsbild;Prio;Standort;Anmeldung;Kasse',
  'Albers;Jule;15.03.2021;0711 123456;SES;hoch;;03/04/2024;AOK',
  'Demirci;Ela;02.11.2019;0171 5550123 (Mutter);Stottern;;Filiale West;05/06/2024;TK',
  ';Jonas;09.01.2020;;Dyslalie',
  'Hohenzollern-Sigmaringen;Maximiliane;31.02.2018;;;bald;;07/06/2024',
  'Winter;Karl;02.11.58;;Aphasie;dringend;;08/07/2024',
  'ALBERS;Jule;15.03.2021',
].map(line => line.split(';'));

/** Captures the screen that shows while the call of `functionName` is pending. */
async function capturePendingCall(
  page,
  functionName,
  startCall,
  captureScreen,
) {
  const url = `**/${functionName}`;
  const pendingRoute = new Promise(resolve => page.route(url, resolve));
  await startCall();
  const route = await pendingRoute;
  await captureScreen();
  await route.continue();
  await page.unroute(url);
}

async function captureUnusualFiles(preview, capture) {
  const { page, t, press, waitForText } = preview;
  await pickFile(preview, t('import.chooseFile'), {
    name: 'Liste.csv',
    buffer: Buffer.from('Name;Vorname'),
  });
  await waitForText(t('importPreview.refused'));
  await capture('refused');
  const buffer = await buildWorkbook({
    Feuil1: [
      ['Nom', 'Prénom'],
      ['Martin', 'Léa'],
    ],
  });
  await page.route('**/previewImport', route => route.abort(), { times: 1 });
  await pickFile(preview, t('import.chooseAnotherFile'), {
    name: 'Liste.xlsx',
    buffer,
  });
  await waitForText(t('importPreview.notChecked'));
  await capture('retry');
  await press(t('common.retry'));
  await waitForText(t('importPreview.namesRequired'));
  await capture('unknown-headers');
  await press(/^Nom:/);
  await capture('field-sheet');
  await press(t('importColumns.ignore'), 'radio');
  await press(t('common.back'));
}

async function captureAmbiguousNames(preview, capture) {
  const { t, press, findByRole, waitForText } = preview;
  const buffer = await buildWorkbook({
    Liste: [
      ['Name', 'Name des Kindes', 'Anmeldung', 'Status'],
      ['Albers Sabine', 'Albers Jule', '15.03.2024', 'erledigt'],
    ],
  });
  await pickFile(preview, t('import.chooseFile'), {
    name: 'Liste.xlsx',
    buffer,
  });
  await waitForText(t('importColumns.otherNames'));
  await findByRole(
    'radio',
    t('importOrder.lastFirstName'),
  ).scrollIntoViewIfNeeded();
  await capture('ambiguous-names');
  await press(t('common.back'));
}

async function captureAdjacentLists(preview, capture) {
  const { t, press, waitForText } = preview;
  const buffer = await buildWorkbook({
    Liste: [
      ['Name', 'Diagnose', null, 'Name', 'Diagnose'],
      ['Kinder vormittags', null, null, 'Bad Cannstatt'],
      ['Jule Albers', 'SES', null, 'Karl Winter', 'Aphasie'],
    ],
  });
  await pickFile(preview, t('import.chooseFile'), {
    name: 'Liste.xlsx',
    buffer,
  });
  await waitForText(t('importPreview.adjacentLists'));
  await capture('adjacent-lists');
  await preview.page
    .getByText(t('importIssues.name_only'))
    .scrollIntoViewIfNeeded();
  await capture('heading-rows');
  await press(t('common.back'));
}

async function captureImport(preview, capture) {
  const { page, t, press, findByRole, waitForText } = preview;
  const buffer = await buildWorkbook({
    Liste: PRACTICE_LIST,
    Archiv: PRACTICE_LIST,
  });
  await capturePendingCall(
    page,
    'previewImport',
    () =>
      pickFile(preview, t('import.chooseFile'), {
        name: 'Warteliste 2026.xlsx',
        buffer,
      }),
    () => capture('loading'),
  );
  await waitForText(t('importColumns.mapToNotes'));
  await capture('preview');
  await press(t('importColumns.showAll', { columnCount: 9 }));
  await findByRole('button', /^Prio:/).scrollIntoViewIfNeeded();
  await capture('preview-columns');

  const submitLabel = t('importPreview.submit', { count: 4 });
  await press(submitLabel);
  await capture('preview-errors');
  await press(t('importRows.showAll'));
  await capture('rows');
  await press(t('common.back'));

  await press(/Filiale West.: /);
  await findByRole('dialog').getByRole('radio').last().click();
  await press(t('importPreview.consent'), 'checkbox');
  await findByRole(
    'radio',
    t('importOrder.day_first'),
  ).scrollIntoViewIfNeeded();
  await capture('preview-choices');
  await capturePendingCall(
    page,
    'importPatients',
    () => press(submitLabel),
    () => capture('progress'),
  );
  await waitForText(t('importSummary.title'));
  await capture('summary');
  await press(t('common.back'));
}

export async function runScenario(preview, capture) {
  const { page, t, press, waitForText } = preview;
  await signInToDemoPractice(preview);
  await press(t('titles.more'), 'tab');
  await press(t('titles.importExport'));
  await capture('home');
  await captureImport(preview, capture);
  await captureUnusualFiles(preview, capture);
  await captureAmbiguousNames(preview, capture);
  await captureAdjacentLists(preview, capture);
  await page.evaluate(() =>
    window.previewDevice.connectivity.setConnected(false),
  );
  await waitForText(t('import.offline'));
  await capture('offline');
}

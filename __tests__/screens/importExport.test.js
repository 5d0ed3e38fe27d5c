import { act } from '@testing-library/react-native';
import { buildPatientRows, buildWorkbook } from '../../dev/seed/buildWorkbook';
import { renderSignedInApp } from '../support/renderApp';
import { runAndWaitForListeners } from '../support/runAndWaitForListeners';
import { seedPractice } from '../support/seedPractice';
import {
  confirmImport,
  openImportExport,
  setPickedFile,
  startImport,
  waitForSharedFile,
} from '../support/spreadsheetActions';

let practice;
let north;
let app;

beforeEach(async () => {
  practice = await seedPractice();
  north = await practice.addLocation({ name: 'North' });
  app = await renderSignedInApp(practice.admin);
});

async function openPreview(rowsBySheetName) {
  await startImport(app, await buildWorkbook(rowsBySheetName));
  await app.findByText('List.xlsx');
}

async function chooseOption(chipLabel, optionLabel) {
  await app.press(chipLabel);
  await app.press(optionLabel, 'radio');
}

async function restoreConnection() {
  await act(async () => app.phone.setOnline(false));
  await runAndWaitForListeners(app.phone, () =>
    act(async () => app.phone.setOnline(true)),
  );
  await app.waitForTextRemoval(/^Offline/);
}

async function finishImport() {
  await confirmImport(app);
  await app.findByText('Import finished');
  return practice.readCollection('patients');
}

test('the preview announces lists side by side, and both are imported', async () => {
  await openPreview({
    List: [
      ['Name', 'Diagnose', null, 'Name', 'Diagnose'],
      ['Müller, Mia', null, null, 'Brandt, Karl'],
    ],
  });

  expect(
    await app.findByText(/^This sheet has lists side by side/),
  ).toBeOnTheScreen();
  expect(await finishImport()).toHaveLength(2);
});

test('the admin maps columns whose headers are unknown', async () => {
  await openPreview({
    List: [
      ['Nom', 'Prénom'],
      ['Martin', 'Léa'],
    ],
  });
  expect(app.getByText(/Choose which columns hold/)).toBeOnTheScreen();

  await chooseOption('Nom: Leave out', 'Last name');
  await chooseOption('Prénom: Leave out', 'First name');

  expect(await finishImport()).toMatchObject([
    { lastName: 'Martin', firstName: 'Léa' },
  ]);
});

test('unmapped columns are listed and can be kept in the notes', async () => {
  await openPreview({
    List: [
      ['Name', 'Vorname', 'Kasse'],
      ['Müller', 'Mia', 'AOK'],
    ],
  });
  expect(app.getByText('Left out: Kasse')).toBeOnTheScreen();

  await app.press('Keep in the notes');

  expect(await finishImport()).toMatchObject([{ notes: 'Kasse: AOK' }]);
});

test('the admin chooses another sheet', async () => {
  await openPreview({
    Children: buildPatientRows(1),
    Adults: buildPatientRows(2),
  });

  await chooseOption('Sheet: Children', 'Adults');

  expect(await app.findByLabelText('2 to add')).toBeOnTheScreen();
});

test('the admin says that a sheet has no header row', async () => {
  await openPreview({ List: [['Müller, Mia'], ['Demir, Elif']] });

  await chooseOption('Headings: Row 1', 'None');
  await chooseOption('Column A: Leave out', 'Last name, first name');

  expect(await app.findByLabelText('2 to add')).toBeOnTheScreen();
});

test('the admin chooses the order of an ambiguous date column', async () => {
  await openPreview({
    List: [
      ['Name', 'DOB'],
      ['Müller, Mia', '03/04/2020'],
    ],
  });

  await app.press('Month first', 'radio');

  expect(await finishImport()).toMatchObject([{ birthDate: '2020-03-04' }]);
});

test('the admin chooses the order of names that have no comma', async () => {
  await openPreview({
    List: [
      ['Name', 'Diagnosis'],
      ['Müller Mia', 'Lisp'],
    ],
  });

  await app.press('Last name', 'radio');

  expect(await finishImport()).toMatchObject([
    { lastName: 'Müller', firstName: 'Mia' },
  ]);
});

test.each([
  ['Name', /^Another column also holds names/],
  ['Status', /^Everyone is added as Waiting/],
])('a further column "%s" gives a notice', async (header, expectedNotice) => {
  await openPreview({
    List: [
      ['Name', 'Vorname', header],
      ['Müller', 'Mia', 'Other'],
    ],
  });

  expect(app.getByText(expectedNotice)).toBeOnTheScreen();
});

test('a blank location takes the one that is chosen in the preview', async () => {
  await openPreview({ List: buildPatientRows(1) });

  await chooseOption('No location given: Centre', 'North');

  expect(await finishImport()).toMatchObject([{ locationId: north.id }]);
});

test('a known location name needs no choice', async () => {
  await openPreview({
    List: [
      ['Name', 'Location'],
      ['Müller, Mia', 'NORTH'],
    ],
  });

  expect(await finishImport()).toMatchObject([{ locationId: north.id }]);
});

test.each([
  ['North', ['North', 'North']],
  ['All locations', ['Centre', 'North']],
])(
  'the waiting list opens at %s after an import to %j',
  async (expectedLocation, [firstLocation, secondLocation]) => {
    await openPreview({
      List: [
        ['Last name', 'First name', 'Location'],
        ['Brandt', 'Karl', firstLocation],
        ['Demir', 'Elif', secondLocation],
      ],
    });
    await finishImport();

    await app.press('Open waiting list');

    expect(
      await app.findByRole('button', { name: `Location: ${expectedLocation}` }),
    ).toBeOnTheScreen();
  },
);

test('an unknown location name must be mapped', async () => {
  await openPreview({
    List: [
      ['Name', 'Location'],
      ['Müller, Mia', 'Nord'],
    ],
  });

  await confirmImport(app);
  await app.findByText('Choose one of your locations for each entry.');
  await chooseOption('“Nord”: Choose', 'North');
  await app.press('Add 1 patient');

  await app.findByText('Import finished');
  expect(await practice.readCollection('patients')).toMatchObject([
    { locationId: north.id },
  ]);
});

test('nobody is imported until the admin confirms consent', async () => {
  await openPreview({ List: buildPatientRows(1) });

  await app.press('Add 1 patient');

  expect(
    await app.findByText('Patients cannot be imported without consent.'),
  ).toBeOnTheScreen();
  expect(await practice.readCollection('patients')).toEqual([]);
});

test('Show all lists the rows that the preview has no room for', async () => {
  const [headers, row] = buildPatientRows(1);
  await openPreview({ List: [headers, row, row, row, row, row] });

  await app.press('Show all');

  expect(await app.findByText('Row 6 · Mia Müller 1')).toBeOnTheScreen();
});

test('a failed import keeps the choices and can be repeated', async () => {
  await openPreview({ List: buildPatientRows(2) });
  app.phone.setServerReachable(false);
  await confirmImport(app);
  await app.findByText(/cannot be reached|needs a connection/);

  await restoreConnection();
  await app.press('Add 2 patients');

  expect(await app.findByText('2 patients added')).toBeOnTheScreen();
});

test('a preview that failed to reach the server can be retried', async () => {
  setPickedFile(app, await buildWorkbook({ List: buildPatientRows(1) }));
  await openImportExport(app);
  app.phone.setServerReachable(false);
  await app.press('Choose file');
  await app.findByText('The file could not be checked');

  await restoreConnection();
  await app.press('Retry');

  expect(await app.findByLabelText('1 to add')).toBeOnTheScreen();
});

test('a CSV file gets a message that says what to do, and another file can be chosen', async () => {
  await startImport(app, Buffer.from('Name;Vorname\nMüller;Mia'));
  await app.findByText(/^This is not an \.xlsx file\. Save it as \.xlsx\./);

  setPickedFile(app, await buildWorkbook({ List: buildPatientRows(1) }));
  await app.press('Choose another file');

  expect(await app.findByLabelText('1 to add')).toBeOnTheScreen();
});

test('the template can be shared', async () => {
  await openImportExport(app);

  await app.press('Share an empty template');

  expect(await waitForSharedFile(app)).toMatchObject({
    fileName: 'Waiting-list-Template.xlsx',
  });
});

test('offline, the screen says that it needs a connection', async () => {
  await openImportExport(app);

  await act(async () => app.phone.setOnline(false));

  expect(
    await app.findByText('Import and export need a connection.'),
  ).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

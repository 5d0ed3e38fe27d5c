import { openPatient } from '../../support/patientActions';
import { addAuditEntries } from '../../support/privacyFixtures';
import { renderApp, renderSignedInApp } from '../../support/renderApp';
import { seedPractice } from '../../support/seedPractice';
import { waitUntil } from '../../support/waitUntil';

async function renderPatientDetail({ patientFields, isStaff = false } = {}) {
  const practice = await seedPractice();
  const patient = await practice.addPatient(patientFields);
  const app = await renderSignedInApp(
    isStaff ? await practice.addStaff() : practice.admin,
  );
  await openPatient(app, 'Mia Müller');
  return { app, practice, patient };
}

function countQueuedReads({ device }) {
  return device.database
    .dumpRecords()
    .filter(record => record.table_name === 'readLogs').length;
}

async function waitForAuditEntries(app, practice, minimumCount) {
  await waitUntil(
    async () =>
      (await practice.readCollection('audit')).length >= minimumCount &&
      countQueuedReads(app) === 0,
  );
  return practice.readCollection('audit');
}

async function reopenPatient(app) {
  await app.press('Back');
  await openPatient(app, 'Mia Müller');
}

async function selectMenuAction(app, label) {
  await app.press('More actions');
  await app.press(label);
}

test('each opening of the detail is recorded once', async () => {
  const { app, practice, patient } = await renderPatientDetail();

  await reopenPatient(app);

  const entry = { action: 'patient_read', patientId: patient.id };
  expect(await waitForAuditEntries(app, practice, 2)).toMatchObject([
    entry,
    entry,
  ]);
});

test('editing the patient is not a second opening', async () => {
  const { app, practice } = await renderPatientDetail();

  await app.press('Edit patient');
  await app.fill('First name', 'Mila');
  await app.press('Save patient');
  await app.findByRole('heading', { name: 'Mila Müller' });

  expect(await waitForAuditEntries(app, practice, 1)).toHaveLength(1);
});

test('an offline opening is recorded after a restart, with its own time', async () => {
  const { app, practice } = await renderPatientDetail();
  await waitForAuditEntries(app, practice, 1);
  app.phone.setOnline(false);
  await reopenPatient(app);
  await waitUntil(() => countQueuedReads(app) === 1);
  await app.quit();
  const restartedAt = Date.now();

  app.phone.setOnline(true);
  const entries = await waitForAuditEntries(renderApp(app.phone), practice, 2);

  expect(entries.map(({ at }) => at <= restartedAt)).toEqual([true, true]);
});

test.each([
  [null, 'Recorded by Anna Roth on 10 Mar 2020, 10:00'],
  ['import-1', 'Confirmed at import by Anna Roth on 10 Mar 2020, 10:00'],
])(
  'with importId %s, the consent reads "%s"',
  async (importId, expectedText) => {
    const { app } = await renderPatientDetail({
      patientFields: { importId, consentAt: Date.parse('2020-03-10T09:00Z') },
    });

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('staff are offered no export, access history or deletion', async () => {
  const { app } = await renderPatientDetail({ isStaff: true });

  await app.press('More actions');
  await app.findByRole('button', { name: 'Close' });

  expect(
    app.queryByText(/Export patient data|Access history|Delete patient/),
  ).toBeNull();
});

test('the menu shares the patient export', async () => {
  const { app } = await renderPatientDetail();

  await selectMenuAction(app, 'Export patient data');

  const file = await waitUntil(() => app.device.files.sharedFiles[0]);
  expect(file.fileName).toMatch(/^Patient data .*\.xlsx$/);
});

test('the access history shows only this patient', async () => {
  const { app, practice } = await renderPatientDetail();
  await waitForAuditEntries(app, practice, 1);
  await addAuditEntries(practice.admin, [{ patientId: 'other-patient' }]);

  await selectMenuAction(app, 'Access history');

  expect(await app.findByText('1 entry')).toBeOnTheScreen();
});

test('a confirmed deletion returns to the list without the patient', async () => {
  const { app, practice } = await renderPatientDetail();

  await selectMenuAction(app, 'Delete patient');
  await app.press('Delete permanently');

  await app.findByText('No patients yet');
  expect(await practice.readCollection('patients')).toEqual([]);
});

test.each([
  ['in_treatment', 1],
  ['waiting', 0],
])(
  'deleting a patient in state %s shows %i retention warning',
  async (state, expectedCount) => {
    const { app } = await renderPatientDetail({ patientFields: { state } });

    await selectMenuAction(app, 'Delete patient');
    await app.findByText('Delete Mia Müller?');

    expect(app.queryAllByText(/legal retention period/)).toHaveLength(
      expectedCount,
    );
  },
);

test('deleting offline says that it needs a connection', async () => {
  const { app } = await renderPatientDetail();
  app.phone.setOnline(false);

  await selectMenuAction(app, 'Delete patient');
  await app.press('Delete permanently');

  expect(await app.findByText(/This needs a connection/)).toBeOnTheScreen();
});

import { sortPatients } from '@nextword/domain/waitingList';
import fc from 'fast-check';
import {
  buildPatientRows,
  buildWorkbook,
} from '../../../dev/seed/buildWorkbook';
import { db } from '../../../dev/services/adminSdk';
import { runWithImportLock } from '../../../functions/src/spreadsheets/importLock';
import { handleImportPatients } from '../../../functions/src/spreadsheets/importPatients';
import { handlePreviewImport } from '../../../functions/src/spreadsheets/previewImport';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { buildImportInput } from '../../support/importWorkbook';
import { seedPractice } from '../../support/seedPractice';
import { startSyncedClient } from '../../support/startClient';

async function prepareImport(rows = buildPatientRows(3)) {
  const practice = await seedPractice();
  const context = createHandlerContext(practice.admin);
  const base64 = (await buildWorkbook({ List: rows })).toString('base64');
  const input = await buildImportInput(context, base64, [practice.location]);
  return { practice, context, base64, input };
}

/** Runs an import whose first batch of patients is rejected. */
async function importWithFailingCommit(context, input) {
  const failingBatch = db.batch();
  failingBatch.commit = () => Promise.reject(new Error('Commit failed'));
  const lockBatch = db.batch();
  const batchSpy = jest
    .spyOn(db, 'batch')
    .mockReturnValueOnce(lockBatch)
    .mockReturnValueOnce(failingBatch);
  await expect(handleImportPatients(context, input)).rejects.toThrow(
    'Commit failed',
  );
  batchSpy.mockRestore();
}

test('an imported patient is waiting, with consent recorded and the added date at noon', async () => {
  const { practice, context, input } = await prepareImport(buildPatientRows(1));

  await handleImportPatients(context, input);

  expect(await practice.readCollection('patients')).toMatchObject([
    {
      lastName: 'Müller 1',
      state: 'waiting',
      diagnosisGroup: 'articulation',
      locationId: practice.location.id,
      addedAt: Date.parse('2024-01-01T12:00+01:00'),
      consent: true,
      consentAt: context.now,
      consentRecordedBy: practice.admin.id,
      importId: input.importId,
    },
  ]);
});

test('an import writes one audit entry', async () => {
  const { practice, context, input } = await prepareImport();

  await handleImportPatients(context, input);

  expect(await practice.readCollection('audit')).toMatchObject([
    {
      action: 'patients_imported',
      entityId: input.importId,
      memberId: practice.admin.id,
    },
  ]);
});

test('staff can change the state of every imported patient, whatever the cells held', async () => {
  const headers = [...buildPatientRows(0)[0], 'Guardian', 'Notes'];
  const anyCell = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.emailAddress(),
    fc.stringMatching(/^[\d +/.-]{1,50}$/),
    fc.integer(),
  );
  const cellRows = [
    [],
    Array(9).fill('ü😀'.repeat(4000)),
    ...fc.sample(fc.array(anyCell, { minLength: 9, maxLength: 9 }), {
      seed: 1,
      numRuns: 18,
    }),
  ];
  const { practice, context, input } = await prepareImport([
    headers,
    ...cellRows.map((cells, index) => [
      'ü'.repeat(120),
      `Mia ${index}`,
      ...cells,
    ]),
  ]);
  await handleImportPatients(context, input);
  const { sync } = await startSyncedClient(await practice.addStaff());

  const archiveFields = {
    state: 'archived',
    archivedAt: Date.now(),
    archiveReason: 'other',
  };
  for (const patient of await practice.readCollection('patients')) {
    await sync.updateDocument('patients', patient, archiveFields, {
      waitForServer: true,
    });
  }

  const patients = await practice.readCollection('patients');
  expect(patients.map(patient => patient.state)).toEqual(
    Array(20).fill('archived'),
  );
});

test('patients with no added date keep the order of the file', async () => {
  const lastNames = ['Weber', 'Adler', 'Müller', 'Demir', 'Klein', 'Brandt'];
  const { practice, context, input } = await prepareImport([
    ['Name', 'Vorname'],
    ...lastNames.map(lastName => [lastName, 'Mia']),
  ]);

  await handleImportPatients(context, input);

  const patients = sortPatients(
    await practice.readCollection('patients'),
    'priority',
    { today: '2027-01-08', timeZone: practice.timeZone },
  );
  expect(patients.map(patient => patient.lastName)).toEqual(lastNames);
});

test('the preview lists a stored patient as a duplicate, even an archived one', async () => {
  const { practice, context, base64 } = await prepareImport();
  await practice.addPatient({
    lastName: 'MÜLLER 1',
    birthDate: '2010-01-01',
    state: 'archived',
  });

  const { skippedRows } = await handlePreviewImport(context, { base64 });

  expect(skippedRows).toMatchObject([
    { rowNumber: 2, issues: [{ code: 'already_stored' }] },
  ]);
});

test('the preview skips a row that holds only the name of a location', async () => {
  const { practice, context, base64 } = await prepareImport([
    ['Name', 'Diagnose'],
    ['Bad Cannstatt'],
    ['Mia Müller', 'SES'],
  ]);
  await practice.addLocation({ name: 'Bad Cannstatt' });

  const { skippedRows } = await handlePreviewImport(context, { base64 });

  expect(skippedRows).toMatchObject([
    { rowNumber: 2, issues: [{ code: 'section_heading' }] },
  ]);
});

test('a patient of another practice is no duplicate', async () => {
  const { context, input } = await prepareImport();
  await handleImportPatients(context, input);

  const otherImport = await prepareImport();

  expect(
    await handleImportPatients(otherImport.context, otherImport.input),
  ).toEqual({ addedCount: 3 });
});

test('repeating an interrupted import adds only the missing patients', async () => {
  const { practice, context, input } = await prepareImport();
  await handleImportPatients(context, {
    ...input,
    patients: input.patients.slice(0, 2),
  });

  const result = await handleImportPatients(context, input);

  expect(result).toEqual({ addedCount: 3 });
  expect(await practice.readCollection('patients')).toHaveLength(3);
});

test('repeating an import whose commit failed adds only the missing patients', async () => {
  const { practice, context, input } = await prepareImport(
    buildPatientRows(250),
  );
  await importWithFailingCommit(context, input);

  const result = await handleImportPatients(context, input);

  expect(result).toEqual({ addedCount: 250 });
  expect(await practice.readCollection('patients')).toHaveLength(250);
});

test('after a failed commit, only the four pending batches are stored', async () => {
  const { practice, context, input } = await prepareImport(
    buildPatientRows(600),
  );

  await importWithFailingCommit(context, input);

  const patients = await practice.readCollection('patients');
  expect(patients.length).toBe(400);
});

test('two imports of one file at the same time add nobody twice', async () => {
  const { practice, context, input } = await prepareImport();

  await Promise.allSettled([
    handleImportPatients(context, input),
    handleImportPatients(context, { ...input, importId: 'second-import' }),
  ]);

  expect(await practice.readCollection('patients')).toHaveLength(3);
});

test.each([
  [299, 'import_running'],
  [301, null],
])(
  '%i seconds after another import took the lock, the rejection code is %s',
  async (elapsedSeconds, expectedCode) => {
    const { practice, context, input } = await prepareImport();

    const code = await runWithImportLock(
      { db, now: context.now - elapsedSeconds * 1000 },
      practice.id,
      () => getRejectionCode(handleImportPatients(context, input)),
    );

    expect(code).toBe(expectedCode);
  },
);

test('an import without consent is refused', async () => {
  const { context, input } = await prepareImport();

  expect(
    await getRejectionCode(
      handleImportPatients(context, { ...input, consent: false }),
    ),
  ).toBe('invalid_input');
});

test('an import of 5,001 patients is refused', async () => {
  const { context, input } = await prepareImport();
  const patients = Array(5001).fill(input.patients[0]);

  expect(
    await getRejectionCode(
      handleImportPatients(context, { ...input, patients }),
    ),
  ).toBe('invalid_input');
});

test.each([
  [
    'an invalid phone number',
    'invalid_input',
    async () => ({ phone: 'call me' }),
  ],
  [
    'a location of another practice',
    'not_found',
    async () => ({ locationId: (await seedPractice()).location.id }),
  ],
  [
    'an archived location',
    'location_archived',
    async practice => ({
      locationId: (await practice.addLocation({ archived: true })).id,
    }),
  ],
])(
  'a patient with %s gives %s, and nobody is added',
  async (description, expectedCode, buildFields) => {
    const { practice, context, input } = await prepareImport();
    Object.assign(input.patients[2], await buildFields(practice));

    expect(await getRejectionCode(handleImportPatients(context, input))).toBe(
      expectedCode,
    );
    expect(await practice.readCollection('patients')).toEqual([]);
  },
);

import { PATIENT_COLUMN_FIELDS } from '@nextword/domain/spreadsheets';
import { handleExportPatients } from '../../../functions/src/spreadsheets/exportPatients';
import { handleExportTemplate } from '../../../functions/src/spreadsheets/exportTemplate';
import { handlePreviewImport } from '../../../functions/src/spreadsheets/previewImport';
import { createHandlerContext } from '../../support/createHandlerContext';
import { importWorkbook } from '../../support/importWorkbook';
import { loadWorkbook, readWorkbook } from '../../support/readWorkbook';
import { seedPractice } from '../../support/seedPractice';

function exportPatients(admin, input) {
  return handleExportPatients(createHandlerContext(admin), {
    locationId: null,
    tab: 'all',
    ...input,
  });
}

async function exportRows(admin, input) {
  const { base64 } = await exportPatients(admin, input);
  return Object.values(await readWorkbook(base64))[0];
}

test('an export holds the chosen location and tab, in list order', async () => {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  await practice.addPatient({ lastName: 'Recent' });
  await practice.addPatient({
    lastName: 'Earlier',
    addedAt: Date.parse('2024-01-01'),
  });
  await practice.addPatient({ lastName: 'High', priority: 'high' });
  await practice.addPatient({ lastName: 'Placed', state: 'place_found' });
  await practice.addPatient({ lastName: 'North', locationId: north.id });

  const rows = await exportRows(practice.admin, {
    locationId: practice.location.id,
    tab: 'waiting',
  });

  expect(rows.map(([lastName]) => lastName)).toEqual([
    'Last name',
    'High',
    'Earlier',
    'Recent',
  ]);
});

test('a row has date cells, a text phone number and labels in the language of the member', async () => {
  const practice = await seedPractice();
  await practice.addPatient({
    phone: '01713920012',
    priority: 'high',
    state: 'archived',
    archiveReason: 'unreachable',
    addedAt: Date.parse('2024-06-01T00:30+02:00'),
    archivedAt: Date.parse('2024-06-11T10:00+02:00'),
  });

  const [, row] = await exportRows(
    await practice.addMember({ language: 'de' }),
    { tab: 'archived' },
  );

  expect(row).toEqual([
    'Müller',
    'Mia',
    new Date('2021-03-15'),
    '01713920012',
    null,
    'Articulation',
    'Hoch',
    'Centre',
    new Date('2024-06-01'),
    null,
    null,
    'Archiviert',
    null,
    10,
    'Nicht erreichbar',
  ]);
});

test('the header row is frozen and has filters', async () => {
  const practice = await seedPractice();
  await practice.addPatient();

  const { base64 } = await exportPatients(practice.admin);

  const [worksheet] = (await loadWorkbook(base64)).worksheets;
  expect(worksheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(worksheet.autoFilter).toBe('A1:N2');
});

test('long notes wrap within their column', async () => {
  const practice = await seedPractice();
  await practice.addPatient({ notes: 'Afternoons only. '.repeat(20) });

  const { base64 } = await exportPatients(practice.admin);

  const [worksheet] = (await loadWorkbook(base64)).worksheets;
  expect(worksheet.getCell('K2').alignment).toEqual({
    vertical: 'top',
    wrapText: true,
  });
});

test.each(['=SUM(A1:A9)', '@A1', '<b>&amp;</b>', '_x0041_'])(
  'the text %s stays text',
  async lastName => {
    const practice = await seedPractice();
    await practice.addPatient({ lastName });

    const [, row] = await exportRows(practice.admin);

    expect(row[0]).toBe(lastName);
  },
);

test('the file name has no path characters from the location name', async () => {
  const practice = await seedPractice();
  const location = await practice.addLocation({ name: '../Süd: 1/2' });

  const { fileName } = await exportPatients(practice.admin, {
    locationId: location.id,
  });

  expect(fileName).toMatch(/^Waiting-list-Süd-1-2-All-\d{4}-\d\d-\d\d\.xlsx$/);
});

test('an export writes an audit entry', async () => {
  const practice = await seedPractice();

  await exportPatients(practice.admin, { locationId: practice.location.id });

  expect(await practice.readCollection('audit')).toMatchObject([
    {
      action: 'patients_exported',
      entityId: practice.location.id,
      memberId: practice.admin.id,
    },
  ]);
});

describe.each(['en', 'de'])('in language %s', language => {
  async function seedTwoLocations() {
    const practice = await seedPractice();
    const north = await practice.addLocation({ name: 'Nord & Süd' });
    return {
      ...practice,
      north,
      admin: await practice.addMember({ language }),
    };
  }

  test('an export that is imported into an empty practice gives the same patient columns', async () => {
    const [source, target] = await Promise.all([
      seedTwoLocations(),
      seedTwoLocations(),
    ]);
    await source.addPatient({
      priority: 'high',
      email: 'mia@example.org',
      guardianName: 'Eva Müller',
      notes: 'One\nTwo',
    });
    await source.addPatient({
      lastName: "=O'Neil, Jr.",
      firstName: '007',
      birthDate: null,
      phone: null,
      diagnosis: '',
      addedAt: Date.parse('2024-03-04T23:30Z'),
    });
    await source.addPatient({
      lastName: 'Şahin',
      birthDate: '1900-01-02',
      phone: '+49 711 123456 0171 5550123',
      priority: 'urgent',
      diagnosis: '-',
      locationId: source.north.id,
    });
    const { base64 } = await exportPatients(source.admin);

    await importWorkbook(createHandlerContext(target.admin), base64, [
      target.location,
      target.north,
    ]);

    const getPatientColumns = rows =>
      rows.map(row => row.slice(0, PATIENT_COLUMN_FIELDS.length));
    const targetRows = await exportRows(target.admin);
    expect(targetRows).toHaveLength(4);
    expect(getPatientColumns(targetRows)).toEqual(
      getPatientColumns(await exportRows(source.admin)),
    );
  });

  test('the template has no patients, and each of its columns is recognised', async () => {
    const context = createHandlerContext((await seedTwoLocations()).admin);

    const { base64 } = await handleExportTemplate(context);

    const { columns, rowCount } = await handlePreviewImport(context, {
      base64,
    });
    expect(columns.map(column => column.field)).toEqual(PATIENT_COLUMN_FIELDS);
    expect(rowCount).toBe(0);
  });
});

import { handleExportReport } from '../../functions/src/reports/exportReport';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readWorkbook } from '../support/readWorkbook';
import { seedPractice } from '../support/seedPractice';

function exportReport(member, overrides) {
  return handleExportReport(
    createHandlerContext(member, { now: Date.parse('2026-12-09T23:30Z') }),
    {
      range: { startDate: '2026-09-01', endDate: '2026-11-30' },
      locationId: null,
      language: 'en',
      ...overrides,
    },
  );
}

async function readReport(member, overrides) {
  return readWorkbook((await exportReport(member, overrides)).base64);
}

async function seedTwoLocations() {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  await practice.addPatient({
    state: 'archived',
    priority: 'urgent',
    addedAt: Date.parse('2026-08-31T22:30Z'),
    placedAt: Date.parse('2026-09-21T10:00Z'),
    archivedAt: Date.parse('2026-11-20T10:00Z'),
    archiveReason: 'treatment_completed',
  });
  await practice.addPatient({
    locationId: north.id,
    addedAt: Date.parse('2026-10-31T23:30Z'),
  });
  return { practice, north };
}

test('the report holds every figure, in the time zone of the practice', async () => {
  const { practice } = await seedTwoLocations();

  expect(await readReport(practice.admin)).toEqual({
    Summary: [
      [
        'Location',
        'From',
        'To',
        'New entries',
        'Placements',
        'Average wait (days)',
        'Archived',
        'Report date',
        'Still waiting',
        'Average wait so far (days)',
      ],
      [
        'All locations',
        new Date('2026-09-01'),
        new Date('2026-11-30'),
        2,
        1,
        20,
        1,
        new Date('2026-12-10'),
        1,
        39,
      ],
    ],
    Months: [
      ['Month', 'New entries', 'Placements'],
      ['2026-09', 1, 1],
      ['2026-10', 0, 0],
      ['2026-11', 1, 0],
    ],
    'Priority mix': [
      ['Priority', 'Patients', 'Share (%)'],
      ['Urgent', 1, 50],
      ['High', 0, 0],
      ['Normal', 1, 50],
    ],
    'Archive reasons': [
      ['Archive reason', 'Patients', 'Share (%)'],
      ['Treatment completed', 1, 100],
      ['Placed elsewhere', 0, 0],
      ['Unreachable', 0, 0],
      ['Withdrew', 0, 0],
      ['Other', 0, 0],
    ],
  });
});

test('a report for one location omits the others', async () => {
  const { practice, north } = await seedTwoLocations();

  const { Summary } = await readReport(practice.admin, {
    locationId: north.id,
  });

  expect(Summary[1].slice(0, 6)).toEqual([
    'North',
    new Date('2026-09-01'),
    new Date('2026-11-30'),
    1,
    0,
    null,
  ]);
});

test('a German report has German file and sheet names', async () => {
  const practice = await seedPractice();

  const { fileName, base64 } = await exportReport(practice.admin, {
    language: 'de',
  });

  expect(fileName).toBe('Statistik-2026-09-01-2026-11-30.xlsx');
  expect(Object.keys(await readWorkbook(base64))).toEqual([
    'Übersicht',
    'Monate',
    'Prioritäten',
    'Archivierungsgründe',
  ]);
});

test('an export is written to the audit log', async () => {
  const practice = await seedPractice();

  await exportReport(practice.admin);

  expect(await practice.readCollection('audit')).toMatchObject([
    {
      action: 'report_exported',
      memberId: practice.admin.id,
      entityId: practice.id,
    },
  ]);
});

test('a signed-out caller is rejected', async () => {
  expect(await getRejectionCode(exportReport(null))).toBe('unauthenticated');
});

test('staff are rejected', async () => {
  const staff = await (await seedPractice()).addStaff();

  expect(await getRejectionCode(exportReport(staff))).toBe('admin_required');
});

test('a location of another practice is not found', async () => {
  const [practice, otherPractice] = await Promise.all([
    seedPractice(),
    seedPractice(),
  ]);

  const call = exportReport(practice.admin, {
    locationId: otherPractice.location.id,
  });

  expect(await getRejectionCode(call)).toBe('not_found');
});

test.each([
  { range: null },
  { range: { startDate: '2026-11-30', endDate: '2026-09-01' } },
  { range: { startDate: '1900-01-01', endDate: '9999-12-31' } },
  { locationId: 'a/b' },
  { language: 'fr' },
])('the input %j is rejected', async overrides => {
  const { admin } = await seedPractice();

  expect(await getRejectionCode(exportReport(admin, overrides))).toBe(
    'invalid_input',
  );
});

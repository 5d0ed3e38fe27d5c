import { addDays, getCalendarDate } from '@nextword/domain/dates';
import { waitFor } from '@testing-library/react-native';
import zipObject from 'lodash/zipObject';
import { buildDemoPractice } from '../../dev/seed/buildDemoPractice';
import { generateId } from '../../dev/seed/documentBuilders';
import { writeDocuments } from '../../dev/seed/writeDocuments';
import { readWorkbook } from '../support/readWorkbook';
import { renderSignedInApp } from '../support/renderApp';
import { enterDateRange, openStatistics } from '../support/statisticsActions';

// The location Centre has 34 patients waiting, 6 with a place found, 45 in treatment and 18
// archived, of whom 8 had been placed.
async function renderDemoPractice() {
  const documents = buildDemoPractice({
    logins: {
      admin: `${generateId()}@nextword.test`,
      staff: `${generateId()}@nextword.test`,
    },
  });
  await writeDocuments(documents);
  return renderSignedInApp(documents.members[0]);
}

async function expectLabels(app, expectedLabels) {
  for (const label of expectedLabels) {
    expect(await app.findByLabelText(label)).toBeOnTheScreen();
  }
}

async function readReportSummary(app) {
  await app.press('Share as Excel report');
  await waitFor(() => expect(app.device.files.sharedFiles.length).toBe(1));
  const { Summary } = await readWorkbook(
    app.device.files.sharedFiles[0].base64,
  );
  return zipObject(...Summary);
}

test('the dashboard, lists, capacity table, statistics and report agree on the demo practice', async () => {
  const app = await renderDemoPractice();
  await expectLabels(app, [
    'Waiting: 34',
    'Place found: 6',
    'In treatment: 45',
    'Utilisation: 83%',
  ]);
  expect(app.getByText('4 slots are free')).toBeOnTheScreen();

  await app.press('Waiting: 34');
  expect(await app.findByText(/^34 patients/)).toBeOnTheScreen();
  await app.press('Place found', 'tab');
  expect(await app.findByText(/^6 patients/)).toBeOnTheScreen();
  await app.press('In treatment', 'tab');
  expect(await app.findByText(/^45 patients/)).toBeOnTheScreen();

  await app.press('Therapists', 'tab');
  await app.press('Capacity planning', 'radio');
  await expectLabels(app, [
    'Lena Vogt: 22 slots, 20 assigned, 2 free',
    'Sara Haas: 14 slots, 12 assigned, 2 free',
    'Tim Berger: 18 slots, 19 assigned, 1 over',
    '34 needed',
    '4 free',
    '30 short',
  ]);

  const today = getCalendarDate(Date.now(), 'Europe/Berlin');
  await openStatistics(app);
  await enterDateRange(app, addDays(today, -500), today);
  await expectLabels(app, [
    'New entries: 103',
    'Placements: 59',
    'Archive reasons: 18',
  ]);

  const summary = await readReportSummary(app);
  expect(summary).toMatchObject({
    'New entries': 103,
    Placements: 59,
    Archived: 18,
    'Still waiting': 34,
  });
  await expectLabels(app, [
    `Average wait: ${summary['Average wait (days)']} days, 59 placed patients`,
    `Still waiting: ${summary['Average wait so far (days)']} days, 34 patients, on average`,
  ]);
});

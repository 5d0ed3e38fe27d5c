import { setConnected } from '../browser/setConnected.js';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';
import { writeDocuments } from '../seed/writeDocuments.js';

/** With another authUserId, the rules deny every listener although the member is active. */
async function captureServerProblem(preview, capture, { members: [admin] }) {
  await setConnected(preview, false);
  await writeDocuments({ members: [{ ...admin, authUserId: 'other-user' }] });
  await setConnected(preview, true);
  await preview.waitForText(preview.t('syncStatus.advice.server'));
  await capture('server-problem');
  await writeDocuments({ members: [admin] });
}

/** The preview keeps its database file in IndexedDB. */
function failDatabaseWrites({ page }) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('The disk is full');
    };
  });
}

async function captureFullDisk(preview, capture, { locations }) {
  await failDatabaseWrites(preview);
  await writeDocuments({ locations: [{ ...locations[1], archived: true }] });
  await preview.waitForText(preview.t('syncStatus.advice.storage'));
  await capture('storage-full');
}

/** Starts again without the database, and holds back the download of the patients. */
async function captureFirstSync(preview, capture) {
  const { page, t, waitForText } = preview;
  await page.evaluate(() => localStorage.removeItem('database'));
  await page.route(/:runQuery/, route =>
    route.request().postData()?.includes('patients')
      ? undefined
      : route.continue(),
  );
  await page.reload();
  await waitForText(t('firstSync.progress', { count: 0 }));
  await capture('first-sync');
  await setConnected(preview, false);
  await capture('first-sync-offline');
}

/** Without the practice document, the app shows PracticeLoadingScreen instead of the tabs. */
async function capturePracticeLoading(preview, capture, { members: [admin] }) {
  const { page, t, waitForText } = preview;
  await page.evaluate(() => localStorage.removeItem('database'));
  await page.route(/Listen\/channel/, () => {});
  await page.reload();
  await preview.app.getByRole('progressbar').first().waitFor();
  await capture('practice-loading');
  await setConnected(preview, false);
  await waitForText(t('firstSync.errorTitles.offline'));
  await capture('practice-offline');

  await page.unrouteAll();
  await writeDocuments({ members: [{ ...admin, authUserId: 'other-user' }] });
  await setConnected(preview, true);
  await waitForText(t('firstSync.errorTitles.server'));
  await capture('practice-server-problem');

  await failDatabaseWrites(preview);
  await writeDocuments({ members: [admin] });
  await waitForText(t('firstSync.errorTitles.storage'));
  await capture('practice-storage-full');
}

async function captureNoLocation(
  { t, waitForText },
  capture,
  { members: [admin] },
) {
  await writeDocuments({
    members: [{ ...admin, role: 'staff', locationIds: [] }],
  });
  await waitForText(t('firstSync.noLocationTitle'));
  await capture('no-location');
  await writeDocuments({ members: [admin] });
  await waitForText(t('dashboard.utilisation'));
}

async function captureStartupError({ page, t, press, waitForText }, capture) {
  await page.evaluate(() => localStorage.setItem('database', 'invalid JSON'));
  await page.reload();
  await waitForText(t('startupError.title'));
  await capture('startup-error');
  await press(t('common.signOut'));
  await capture('startup-sign-out');
}

export async function runScenario(preview, capture) {
  const documents = await signInToDemoPractice(preview);
  await captureServerProblem(preview, capture, documents);
  await captureNoLocation(preview, capture, documents);
  await captureFullDisk(preview, capture, documents);
  await captureFirstSync(preview, capture);
  await capturePracticeLoading(preview, capture, documents);
  await captureStartupError(preview, capture);
}

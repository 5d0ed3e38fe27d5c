import { waitUntil } from './waitUntil';

// A string, because Babel's output for a function cannot run in the page.
const HAS_SYNCED_SCRIPT = `(async () => {
  const database = await window.previewDevice.database.open();
  const rows = await database.query("SELECT id FROM records WHERE id = 'lastSyncedAt'");
  await database.close();
  return rows.length > 0;
})()`;

/** Signs `member` in and waits until the listeners are open. See runAndWaitForListeners. */
export async function signInToPreview({ page, signIn, findByRole }, member) {
  await signIn(member.email);
  // The database has no table before the first screen.
  await findByRole('tab', 'Dashboard').waitFor();
  await waitUntil(() => page.evaluate(HAS_SYNCED_SCRIPT));
}

import { waitUntil } from './waitUntil';

function readSyncRecord({ device }) {
  return device.database.dumpRecords().find(({ id }) => id === 'lastSyncedAt')
    ?.json;
}

/**
 * Runs `action`, which makes `phone` open a connection, and resolves with its result once that
 * connection's listeners are open. The emulator can omit a commit from a listener that is opening.
 */
export async function runAndWaitForListeners(phone, action) {
  const previousRecord = readSyncRecord(phone);
  const result = await action();
  await waitUntil(() => readSyncRecord(phone) !== previousRecord);
  return result;
}

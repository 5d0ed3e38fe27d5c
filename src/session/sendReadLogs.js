import { REQUEST_TIMEOUT_MS } from '../api/errors';

/**
 * Sends the table `readLogs` before a sign-out, and returns the entries that were not accepted.
 * It never rejects, because signing out must not depend on the server.
 */
export async function sendReadLogs(api, readLogs) {
  const unsentReadLogs = readLogs.copy();

  async function sendReadLog(readLog) {
    await api.callFunction('logRead', readLog, {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    unsentReadLogs.delete(readLog.id);
  }

  await Promise.allSettled([...readLogs.values()].map(sendReadLog));
  return unsentReadLogs;
}

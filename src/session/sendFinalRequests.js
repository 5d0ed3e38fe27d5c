import { REQUEST_TIMEOUT_MS } from '../api/errors';

/**
 * Clears the push token and sends the read logs before a sign-out. Returns the read logs that were
 * not accepted. It never rejects, because signing out must not depend on the server.
 */
export async function sendFinalRequests(api, { memberId, tables }) {
  const unsentReadLogs = new Map(tables.readLogs);

  async function sendReadLog(readLog) {
    await api.callFunction('logRead', readLog, {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    unsentReadLogs.delete(readLog.id);
  }

  await Promise.allSettled([
    // The next sign-in reuses a leftover token.
    api.updateDocument('members', memberId, { pushToken: null }),
    ...[...tables.readLogs.values()].map(sendReadLog),
  ]);
  return unsentReadLogs;
}

import { getFirstRecord, processQueue } from './processQueue';

/** Stores each opening of a patient detail and sends it to the audit log, apart from the edits. */
export function startReadLogQueue({ api, localData }) {
  const { store } = localData;
  const controller = new AbortController();
  // After a failure, sending resumes on the next clock tick or reconnection.
  let failedAt = null;

  function findItem(tables) {
    const { connectionStatus, now } = store.getState();
    if (connectionStatus !== 'online') {
      failedAt = null;
      return null;
    }
    return now === failedAt ? null : getFirstRecord(tables.readLogs);
  }

  async function processItem(readLog) {
    try {
      await api.callFunction('logRead', readLog);
      await localData.update(draft => draft.remove('readLogs', readLog.id));
    } catch {
      failedAt = store.getState().now;
    }
  }

  processQueue(
    { localData, signal: controller.signal },
    { findItem, processItem },
  );

  return {
    logRead: patientId =>
      localData.update(draft =>
        draft.put('readLogs', {
          id: api.generateId(),
          patientId,
          readAt: Date.now(),
        }),
      ),
    stop: () => controller.abort(),
  };
}

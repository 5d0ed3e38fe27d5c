import memoize from 'lodash/memoize';
import { removeInaccessibleDocuments } from './cache';
import { createSnapshotWriter } from './createSnapshotWriter';
import { createTaskQueue } from './createTaskQueue';
import { getFirstRecord, processQueue } from './processQueue';
import { pruneReviewItems } from './pruneReviewItems';
import { replayMutation } from './replayMutation';
import { sendHeartbeats } from './sendHeartbeats';
import { syncPractice } from './syncPractice';
import { verifyAccess } from './verifyAccess';

// Edits wait this long for the cache to catch up. It explains a rejection, but no write needs it.
const CATCH_UP_TIMEOUT_MS = 10000;

function waitForCatchUp(catchUp) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, CATCH_UP_TIMEOUT_MS);
    catchUp.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function processEdits(connection) {
  return Promise.all([
    processQueue(connection, {
      findItem: tables => getFirstRecord(tables.mutations),
      processItem: mutation => replayMutation(connection, mutation),
    }),
    pruneReviewItems(connection),
  ]);
}

function recordSyncTime({ writeSnapshot }) {
  return writeSnapshot(draft =>
    draft.put('preferences', { id: 'lastSyncedAt', value: Date.now() }),
  );
}

/**
 * Runs one connection until `signal` aborts: verifies access, opens the listeners, then replays
 * the queue. Any part ends the whole connection by throwing or by calling `fail`.
 */
export async function runConnection({
  api,
  localData,
  resultWaiters,
  memberId,
  signal,
  fail,
}) {
  await api.resetNetwork();
  const member = await verifyAccess({ api, memberId, signal });

  // Storing comes first, so that a phone with a full disk is never reported as online.
  const writeSnapshot = createSnapshotWriter(localData, signal);
  await writeSnapshot(draft => {
    draft.put('members', member);
    removeInaccessibleDocuments(draft, member);
  });
  if (signal.aborted) {
    return;
  }
  localData.store.setState({
    connectionStatus: 'online',
    connectionErrorCode: null,
  });

  const connection = {
    api,
    localData,
    resultWaiters,
    member,
    signal,
    fail,
    writeSnapshot,
    getPageQueue: memoize(createTaskQueue),
  };
  let hasCaughtUp = false;
  sendHeartbeats(
    connection,
    () => hasCaughtUp && recordSyncTime(connection),
  ).catch(fail);

  async function updateCache() {
    await syncPractice(connection);
    hasCaughtUp = true;
    await recordSyncTime(connection);
  }

  await waitForCatchUp(updateCache().catch(fail));
  await processEdits(connection);
}

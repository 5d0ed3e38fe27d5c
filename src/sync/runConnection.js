import { putIfChanged, removeInaccessibleDocuments } from './cache';
import { createSnapshotWriter } from './createSnapshotWriter';
import { getFirstRecord, processQueue } from './processQueue';
import { pruneReviewItems } from './pruneReviewItems';
import { replayMutation } from './replayMutation';
import { sendHeartbeats } from './sendHeartbeats';
import { syncPractice } from './syncPractice';
import { verifyAccess } from './verifyAccess';

async function syncAndReplay(connection) {
  await syncPractice(connection);
  await Promise.all([
    processQueue(connection, {
      findItem: tables => getFirstRecord(tables.mutations),
      processItem: mutation => replayMutation(connection, mutation),
    }),
    pruneReviewItems(connection),
  ]);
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
    putIfChanged(draft, 'members', member);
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
  };
  await Promise.all([syncAndReplay(connection), sendHeartbeats(connection)]);
}

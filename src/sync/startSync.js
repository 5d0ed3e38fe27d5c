import { createMutationQueue } from './createMutationQueue';
import { createResultWaiters } from './createResultWaiters';
import { createReviewActions } from './createReviewActions';
import { maintainConnection } from './maintainConnection';
import { startClock } from './startClock';
import { startReadLogQueue } from './startReadLogQueue';

/** Keeps a member's `localData` in sync with the server, and returns what the screens call. */
export function startSync({ api, device, localData, memberId, onAccessEnded }) {
  const { store } = localData;
  store.setState({ memberId });

  const resultWaiters = createResultWaiters();
  const connection = maintainConnection({
    api,
    localData,
    resultWaiters,
    memberId,
    device,
    onAccessEnded,
  });
  const readLogQueue = startReadLogQueue({ api, localData });
  const stopClock = startClock(store, device.appState);

  return {
    store,
    ...createMutationQueue({ api, localData, resultWaiters }),
    ...createReviewActions({ api, localData }),
    logRead: readLogQueue.logRead,
    reconnect: connection.reconnect,
    updateLocalData: localData.update,
    setPreference: (id, value) =>
      localData.update(draft => draft.put('preferences', { id, value })),

    async stop() {
      connection.stop();
      readLogQueue.stop();
      stopClock();
      await localData.close();
    },
  };
}

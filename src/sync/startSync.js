import { createMutationQueue } from './createMutationQueue';
import { createResultWaiters } from './createResultWaiters';
import { maintainConnection } from './maintainConnection';
import { openLocalData } from './openLocalData';
import { startClock } from './startClock';
import { startReadLogQueue } from './startReadLogQueue';

/** Loads a member's database and keeps it in sync. It waits for no network call. */
export async function startSync({
  api,
  device,
  database,
  memberId,
  onAccessEnded,
}) {
  const { connectivity, appState } = device;
  const localData = await openLocalData(database);
  const { store } = localData;
  store.setState({ memberId });

  const resultWaiters = createResultWaiters();
  const connection = maintainConnection({
    api,
    localData,
    resultWaiters,
    memberId,
    connectivity,
    onAccessEnded,
  });
  const readLogQueue = startReadLogQueue({ api, localData });
  const stopClock = startClock(store, appState);

  return {
    store,
    ...createMutationQueue({ api, localData, resultWaiters }),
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

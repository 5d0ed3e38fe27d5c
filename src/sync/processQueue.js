function waitForItem(store, signal, findItem) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    signal.addEventListener('abort', checkState);

    function checkState() {
      const item = signal.aborted ? null : findItem(store.getState().tables);
      if (item || signal.aborted) {
        unsubscribe();
        signal.removeEventListener('abort', checkState);
        resolve(item);
      }
    }
    checkState();
  });
}

export function getFirstRecord(table) {
  const [firstRecord] = table.values();
  return firstRecord;
}

/** Processes each result of `findItem(tables)`, one at a time, until the connection ends. */
export async function processQueue(
  { localData, signal },
  { findItem, processItem },
) {
  while (!signal.aborted) {
    const item = await waitForItem(localData.store, signal, findItem);
    if (item) {
      await processItem(item);
    }
  }
}

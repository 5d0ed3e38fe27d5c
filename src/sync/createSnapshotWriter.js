/**
 * Returns `writeSnapshot(editDraft)`, which stores the snapshots of one server commit in one local
 * transaction. A moved patient therefore leaves one location and enters the other at once.
 */
export function createSnapshotWriter(localData, signal) {
  let batch = null;

  async function commitBatch(edits) {
    await new Promise(resolve => setTimeout(resolve));
    batch = null;
    await localData.update(draft => {
      if (!signal.aborted) {
        edits.forEach(editDraft => editDraft(draft));
      }
    });
  }

  return function writeSnapshot(editDraft) {
    if (!batch) {
      const edits = [];
      batch = { edits, committed: commitBatch(edits) };
    }
    batch.edits.push(editDraft);
    return batch.committed;
  };
}

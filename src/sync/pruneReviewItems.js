import { dropOrphanedEdit, findOrphanReason } from './orphanedEdits';
import { processQueue } from './processQueue';
import { confirmAccess } from './verifyAccess';

/** Drops each review item whose document is deleted or becomes inaccessible. */
export function pruneReviewItems(connection) {
  const { localData, signal } = connection;
  // An item that was found intact is checked again only after another tombstone has arrived.
  const tombstonesAtLastCheck = new Map();

  function findItem(tables) {
    return [...tables.reviewItems.values()].find(
      ({ id, collectionName, documentId }) =>
        !tables[collectionName].has(documentId) &&
        tombstonesAtLastCheck.get(id) !== tables.tombstones,
    );
  }

  async function processItem(reviewItem) {
    tombstonesAtLastCheck.set(
      reviewItem.id,
      localData.store.getState().tables.tombstones,
    );
    const reason = await findOrphanReason(connection, reviewItem);
    if (!reason) {
      return;
    }
    await confirmAccess(connection);
    await localData.update(draft => {
      if (!signal.aborted && draft.tables.reviewItems.has(reviewItem.id)) {
        dropOrphanedEdit(draft, reviewItem, reason);
      }
    });
  }

  return processQueue(connection, { findItem, processItem });
}

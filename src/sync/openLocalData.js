import { createStore } from 'zustand/vanilla';
import { AppError } from '../utils/AppError';
import { createTaskQueue } from './createTaskQueue';
import { migrateDatabase } from './migrations';
import { createDraft, loadTables } from './recordStorage';

/** Loads the database into a store. `update` is the only way to change either one's tables. */
export async function openLocalData(database) {
  await migrateDatabase(database);
  const tables = await loadTables(database);
  const store = createStore(() => ({
    tables,
    now: Date.now(),
    connectionStatus: 'connecting',
    connectionErrorCode: null,
  }));
  const enqueueTask = createTaskQueue();

  async function commitDraft(editDraft) {
    const draft = createDraft(store.getState().tables);
    editDraft(draft);
    if (draft.statements.length === 0) {
      return;
    }
    try {
      await database.executeBatch(draft.statements);
    } catch (cause) {
      throw new AppError('storage_failed', 'The database write failed', {
        cause,
      });
    }
    store.setState({ tables: draft.tables });
  }

  /** Runs `editDraft(draft)` as one transaction. The store changes only after SQLite commits. */
  function update(editDraft) {
    return enqueueTask(() => commitDraft(editDraft));
  }

  return { store, update, close: () => enqueueTask(() => database.close()) };
}

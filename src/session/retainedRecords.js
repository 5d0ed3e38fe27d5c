// Unsent records that must outlast the member's database wait in secure storage, so that another
// member can use the phone in the meantime.
import { MIGRATIONS } from '../sync/migrations';
import { readSecureRecord, writeSecureRecord } from './secureRecords';

function getStorageKey(memberId) {
  return `retainedRecords.${memberId}`;
}

/** Keeps the records of `tables`, maps by table name, until the member's next sign-in. */
export async function retainRecords(secureStorage, memberId, tables) {
  const entries = Object.entries(tables).flatMap(([tableName, table]) =>
    [...table.values()].map(record => ({ tableName, record })),
  );
  if (entries.length > 0) {
    await writeSecureRecord(secureStorage, getStorageKey(memberId), {
      schemaVersion: MIGRATIONS.length,
      entries,
    });
  }
}

/** Moves the member's retained records into their database. */
export async function restoreRecords(secureStorage, memberId, localData) {
  const storageKey = getStorageKey(memberId);
  const retained = await readSecureRecord(secureStorage, storageKey);
  if (retained) {
    await localData.update(draft =>
      retained.entries.forEach(({ tableName, record }) =>
        draft.put(tableName, record),
      ),
    );
    await secureStorage.removeItem(storageKey);
  }
}

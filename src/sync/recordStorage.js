// The phone stores every record as JSON under a table name and an id. Queries run in memory.
import { CopyableMap } from '@nextword/domain/CopyableMap';

const TABLE_NAMES = [
  // Copies of server documents
  'practices',
  'locations',
  'members',
  'patients',
  'prescriptions',
  'contacts',
  'therapists',
  'tombstones',
  // State of this phone
  'cursors',
  'mutations',
  'reviewItems',
  'notices',
  'readLogs',
  'alerts',
  'preferences',
];

const UPSERT_SQL = `INSERT INTO records (table_name, id, json) VALUES (?, ?, ?)
  ON CONFLICT (table_name, id) DO UPDATE SET json = excluded.json`;
const DELETE_SQL = 'DELETE FROM records WHERE table_name = ? AND id = ?';

/** Returns one map from id to record per table, each in insertion order. */
export async function loadTables(database) {
  const tables = Object.fromEntries(
    TABLE_NAMES.map(tableName => [tableName, new CopyableMap()]),
  );
  for (const row of await database.query(
    'SELECT table_name, json FROM records ORDER BY sequence',
  )) {
    const record = JSON.parse(row.json);
    tables[row.table_name].set(record.id, record);
  }
  return tables;
}

/** Collects changes to `tables`, both as new maps and as the SQL statements that store them. */
export function createDraft(tables) {
  const draftTables = { ...tables };
  const statements = [];

  function getWritableTable(tableName) {
    if (draftTables[tableName] === tables[tableName]) {
      draftTables[tableName] = tables[tableName].copy();
    }
    return draftTables[tableName];
  }

  function put(tableName, record) {
    getWritableTable(tableName).set(record.id, record);
    statements.push([
      UPSERT_SQL,
      [tableName, record.id, JSON.stringify(record)],
    ]);
  }

  function remove(tableName, id) {
    if (draftTables[tableName].has(id)) {
      getWritableTable(tableName).delete(id);
      statements.push([DELETE_SQL, [tableName, id]]);
    }
  }

  function removeWhere(tableName, predicate) {
    for (const record of [...draftTables[tableName].values()].filter(
      predicate,
    )) {
      remove(tableName, record.id);
    }
  }

  return { tables: draftTables, statements, put, remove, removeWhere };
}

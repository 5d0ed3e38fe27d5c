// SQLite compiled to WebAssembly. The file is kept in IndexedDB, without encryption.
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

const STORAGE_KEY = 'nextword.sqlite';

export const browserDatabase = {
  async open() {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const sqlite = new Database(await get(STORAGE_KEY));
    return {
      async query(sql, parameters) {
        const rows = [];
        sqlite.each(sql, parameters, row => rows.push(row));
        return rows;
      },
      async executeBatch(statements) {
        sqlite.run('BEGIN');
        try {
          statements.forEach(([sql, parameters]) =>
            sqlite.run(sql, parameters),
          );
        } catch (error) {
          sqlite.run('ROLLBACK');
          throw error;
        }
        sqlite.run('COMMIT');
        await set(STORAGE_KEY, sqlite.export());
      },
      close: async () => sqlite.close(),
    };
  },
  delete: () => del(STORAGE_KEY),
};

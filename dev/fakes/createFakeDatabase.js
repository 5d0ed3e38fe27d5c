import Database from 'better-sqlite3';

/** Real SQLite in memory. Its contents outlast `close`, as a file's would. It does not encrypt. */
export function createFakeDatabase() {
  let sqlite = null;
  let storedKey = null;

  const database = {
    /** Set it to an Error to make every write fail. */
    writeError: null,

    async open(encryptionKey) {
      sqlite ??= new Database(':memory:');
      storedKey ??= encryptionKey;
      if (encryptionKey !== storedKey) {
        throw new Error(
          'encryptionKey does not match the key of the existing database',
        );
      }
      return createConnection(sqlite);
    },

    async delete() {
      sqlite = null;
      storedKey = null;
    },

    /** Returns everything that is stored, for tests that search it. */
    dumpRecords: () =>
      sqlite?.prepare('SELECT table_name, id, json FROM records').all() ?? [],
  };

  function createConnection(openedSqlite) {
    let isOpen = true;
    const runStatements = openedSqlite.transaction(statements => {
      statements.forEach(([sql, parameters]) =>
        openedSqlite.prepare(sql).run(...parameters),
      );
    });
    return {
      query: async (sql, parameters = []) =>
        openedSqlite.prepare(sql).all(...parameters),
      async executeBatch(statements) {
        if (!isOpen) {
          throw new Error('The database connection is closed');
        }
        if (database.writeError) {
          throw database.writeError;
        }
        runStatements(statements);
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return database;
}

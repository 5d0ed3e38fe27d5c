import { isSQLCipher, open } from '@op-engineering/op-sqlite';

// `location` is a subdirectory. ios/Nextword/LocalStorage.swift excludes it from backups.
const DATABASE_FILE = { name: 'nextword.sqlite', location: 'encrypted' };

export const database = {
  async open(encryptionKey) {
    // In both cases, op-sqlite would store plain text without an error.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher. Set "op-sqlite.sqlcipher" in package.json.',
      );
    }
    if (!encryptionKey) {
      throw new Error('encryptionKey is empty');
    }

    const connection = open({ ...DATABASE_FILE, encryptionKey });
    // Overwrites deleted rows, so that an erased patient does not remain in free pages.
    await connection.execute('PRAGMA secure_delete = ON');

    return {
      async query(sql, parameters) {
        const { rows } = await connection.execute(sql, parameters);
        return rows;
      },
      /** Runs `[sql, parameters]` pairs in one transaction. */
      executeBatch: statements => connection.executeBatch(statements),
      close: async () => connection.close(),
    };
  },

  /** Needs no key, because opening a database does not read it. */
  async delete() {
    open(DATABASE_FILE).delete();
  },
};

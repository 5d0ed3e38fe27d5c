// Entry N holds the statements that turn schema version N into N + 1. Append; never edit.
export const MIGRATIONS = [
  [
    `CREATE TABLE records (
      sequence INTEGER PRIMARY KEY,
      table_name TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL,
      UNIQUE (table_name, id)
    )`,
  ],
];

export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: schemaVersion }] = await database.query(
    'SELECT user_version FROM pragma_user_version',
  );
  if (schemaVersion > migrations.length) {
    throw new Error(
      `schemaVersion ${schemaVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (schemaVersion < migrations.length) {
    const statements = [
      ...migrations.slice(schemaVersion).flat(),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await database.executeBatch(statements.map(sql => [sql, []]));
  }
}

import { readFileSync } from 'node:fs';
import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { selectDocument } from '../../src/store/documentSelectors';
import { migrateDatabase, MIGRATIONS } from '../../src/sync/migrations';
import { openLocalData } from '../../src/sync/openLocalData';

const ADD_TABLE_MIGRATION = ['CREATE TABLE examples (id TEXT)'];

/** A fixture holds one statement per line, and is never edited after its release. */
async function openVersion1Database() {
  const database = await createFakeDatabase().open('key');
  const sql = readFileSync(`${__dirname}/fixtures/version1.sql`, 'utf8');
  await database.executeBatch(
    sql
      .trim()
      .split('\n')
      .map(line => [line, []]),
  );
  return database;
}

async function getSchemaVersion(database) {
  const [row] = await database.query('SELECT * FROM pragma_user_version');
  return row.user_version;
}

test('a new database gets the latest schema version', async () => {
  const database = await createFakeDatabase().open('key');

  await migrateDatabase(database);

  expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length);
});

test('a version 1 database opens with its queue in order', async () => {
  const { store } = await openLocalData(await openVersion1Database());

  expect(
    selectDocument(store.getState(), 'patients', 'patient-1'),
  ).toMatchObject({
    lastName: 'Müller',
    priority: 'urgent',
    unsentMutationIds: ['mutation-b', 'mutation-a'],
  });
  expect(store.getState().tables.reviewItems.get('mutation-d').fields).toEqual({
    notes: 'Called',
  });
});

test('a new migration runs once and keeps the records', async () => {
  const database = await openVersion1Database();
  const migrations = [...MIGRATIONS, ADD_TABLE_MIGRATION];

  await migrateDatabase(database, migrations);
  await migrateDatabase(database, migrations);

  expect(await getSchemaVersion(database)).toBe(migrations.length);
  expect(await database.query('SELECT id FROM records')).toHaveLength(6);
});

test('a failed migration changes nothing', async () => {
  const database = await openVersion1Database();

  const result = migrateDatabase(database, [
    ...MIGRATIONS,
    ['DELETE FROM records', 'INVALID SQL'],
  ]);

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await getSchemaVersion(database)).toBe(1);
  expect(await database.query('SELECT id FROM records')).toHaveLength(6);
});

test('a database of a newer release is refused', async () => {
  const database = await openVersion1Database();
  await migrateDatabase(database, [...MIGRATIONS, ADD_TABLE_MIGRATION]);

  await expect(migrateDatabase(database)).rejects.toThrow(
    'is newer than the supported version',
  );
});

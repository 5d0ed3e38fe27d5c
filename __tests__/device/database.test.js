import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { database } from '../../src/device/database';
import { migrateDatabase } from '../../src/sync/migrations';

jest.mock('@op-engineering/op-sqlite', () =>
  require('../support/createOpSqliteMock').createOpSqliteMock(),
);

const ENCRYPTION_KEY = '0123456789abcdef';
const INSERT_SQL =
  "INSERT INTO records (table_name, id, json) VALUES ('patients', ?, '{}')";
const SELECT_SQL = 'SELECT id FROM records';

async function openMigratedDatabase() {
  const connection = await database.open(ENCRYPTION_KEY);
  await migrateDatabase(connection);
  return connection;
}

async function storeRecord(id) {
  const connection = await openMigratedDatabase();
  await connection.executeBatch([[INSERT_SQL, [id]]]);
  await connection.close();
}

beforeEach(() => {
  open.mockClear();
});

test('open passes the key to SQLCipher, in the directory that iOS excludes from backups', async () => {
  await database.open(ENCRYPTION_KEY);

  expect(open).toHaveBeenCalledWith({
    name: 'nextword.sqlite',
    location: 'encrypted',
    encryptionKey: ENCRYPTION_KEY,
  });
});

test('open creates no file in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValueOnce(false);

  await expect(database.open(ENCRYPTION_KEY)).rejects.toThrow(
    'built without SQLCipher',
  );
  expect(open).not.toHaveBeenCalled();
});

test('open creates no file without a key', async () => {
  await expect(database.open('')).rejects.toThrow('encryptionKey is empty');
  expect(open).not.toHaveBeenCalled();
});

test('a connection overwrites deleted rows', async () => {
  const connection = await database.open(ENCRYPTION_KEY);

  expect(await connection.query('SELECT * FROM pragma_secure_delete')).toEqual([
    { secure_delete: 1 },
  ]);
});

test('a committed batch is present after reopening', async () => {
  await storeRecord('patient-1');

  const connection = await openMigratedDatabase();

  expect(await connection.query(SELECT_SQL)).toEqual([{ id: 'patient-1' }]);
});

test('a failed statement rolls back its whole batch', async () => {
  const connection = await openMigratedDatabase();
  const statement = [INSERT_SQL, ['patient-1']];

  await expect(
    connection.executeBatch([statement, statement]),
  ).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_UNIQUE',
  });
  expect(await connection.query(SELECT_SQL)).toEqual([]);
});

test('delete removes all records', async () => {
  await storeRecord('patient-1');

  await database.delete();

  const connection = await openMigratedDatabase();
  expect(await connection.query(SELECT_SQL)).toEqual([]);
});

test('delete succeeds if no database exists', async () => {
  await expect(database.delete()).resolves.toBeUndefined();
});

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns op-sqlite's Node build, with an empty directory for each test. It does not encrypt. */
export function createOpSqliteMock() {
  const { open } = jest.requireActual('@op-engineering/op-sqlite');
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'nextword-database-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  return {
    isSQLCipher: jest.fn(() => true),
    open: jest.fn(({ name, location }) =>
      open({ name, location: join(directory, location) }),
    ),
  };
}

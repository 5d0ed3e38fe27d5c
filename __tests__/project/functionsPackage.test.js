// A deploy uploads functions/ alone, so it cannot use a package that only the workspace installs.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'lodash';

const PACKAGE_IMPORT_PATTERN =
  /(?<=(from |import\(?\s*)')(?!node:)(@[\w-]+\/)?[\w-]+/g;

const LOCKFILE_PATH = 'functions/package-lock.json';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns `name@version` for each package that is installed from a registry. */
function listLockedVersions(lockfilePath) {
  return Object.entries(readJson(lockfilePath).packages)
    .filter(([, { integrity }]) => integrity)
    .map(
      ([path, { version }]) =>
        `${path.split('node_modules/').at(-1)}@${version}`,
    );
}

function listImportedPackages(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(sourceDirectory, path), 'utf8'))
    .flatMap(source => source.match(PACKAGE_IMPORT_PATTERN) ?? []);
}

test.each(['functions', 'functions/domain'])(
  '%s/package.json declares every imported package',
  directory => {
    const { dependencies } = readJson(`${directory}/package.json`);

    const packageNames = listImportedPackages(`${directory}/src`);

    expect(packageNames).toContain('zod');
    expect(packageNames.filter(name => !dependencies[name])).toEqual([]);
  },
);

describe('the lockfile that `npm run lock:functions` writes', () => {
  test.each([
    ['functions/package.json', ''],
    ['functions/domain/package.json', 'domain'],
  ])('has the dependencies of %s', (manifestPath, packageKey) => {
    expect(readJson(LOCKFILE_PATH).packages[packageKey].dependencies).toEqual(
      readJson(manifestPath).dependencies,
    );
  });

  test('has only versions that the workspace installs', () => {
    const deployedVersions = listLockedVersions(LOCKFILE_PATH);
    const workspaceVersions = listLockedVersions('package-lock.json');

    expect(deployedVersions).not.toEqual([]);
    expect(difference(deployedVersions, workspaceVersions)).toEqual([]);
  });
});

test.each(['package-lock.json', LOCKFILE_PATH])(
  '%s names no registry host',
  lockfilePath => {
    const registryUrls = Object.values(readJson(lockfilePath).packages)
      .map(({ resolved }) => resolved)
      .filter(resolved => resolved?.includes('://'));

    expect(registryUrls).toEqual([]);
  },
);

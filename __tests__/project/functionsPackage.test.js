// A deploy uploads functions/ alone, so it cannot use a package that only the workspace installs.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE_IMPORT_PATTERN =
  /(?<=(from |import\(?\s*)')(?!node:)(@[\w-]+\/)?[\w-]+/g;

function listImportedPackages(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(sourceDirectory, path), 'utf8'))
    .flatMap(source => source.match(PACKAGE_IMPORT_PATTERN) ?? []);
}

test.each(['functions', 'functions/domain'])(
  '%s/package.json declares every imported package',
  directory => {
    const { dependencies } = JSON.parse(
      readFileSync(`${directory}/package.json`, 'utf8'),
    );

    const packageNames = listImportedPackages(`${directory}/src`);

    expect(packageNames).toContain('zod');
    expect(packageNames.filter(name => !dependencies[name])).toEqual([]);
  },
);

// Builds both release bundles and compiles them to Hermes bytecode. It needs no native SDK.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const path = require('node:path');
const { isEmpty } = require('lodash');
const {
  readAppEnvironment,
  requireReleaseEnvironment,
} = require('./appEnvironment');
const { findBundleProblems } = require('./findBundleProblems');

const PLATFORMS = ['android', 'ios'];

const EXAMPLE_ENVIRONMENT = {
  FIREBASE_PROJECT_ID: 'nextword-example',
  FIREBASE_API_KEY: 'example-api-key',
};

const HERMES_COMPILERS = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
};

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native builds: Hermes does not need minified input.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

function verifyBundle(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = findBundleProblems({
    code: readFileSync(bundlePath, 'utf8'),
    // Modules that Metro generates have a name instead of a path.
    sourcePaths: sources
      .filter(path.isAbsolute)
      .map(source => path.relative('.', source)),
  });
  if (problems.length > 0) {
    throw new Error(
      `${bundlePath} must not be released: ${problems.join('; ')}.`,
    );
  }
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(HERMES_COMPILERS[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function printFileSize(filePath) {
  console.log(`${filePath}: ${(statSync(filePath).size / 1e6).toFixed(1)} MB`);
}

function buildReleaseBundles() {
  if (isEmpty(readAppEnvironment('production'))) {
    console.log(
      'No Firebase project is configured in .env. Using example values: these bundles cannot sign in.',
    );
    Object.assign(process.env, EXAMPLE_ENVIRONMENT);
  }
  requireReleaseEnvironment(readAppEnvironment('production'));

  for (const platform of PLATFORMS) {
    console.log(`Bundling for ${platform}...`);
    const bundlePath = buildBundle(platform);
    verifyBundle(bundlePath);
    printFileSize(bundlePath);
    printFileSize(compileBundle(bundlePath));
  }
}

try {
  buildReleaseBundles();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

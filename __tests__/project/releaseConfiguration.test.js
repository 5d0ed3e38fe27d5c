// Compiles src/config/firebaseConfig.js as Metro does, in a directory that has its own .env files.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { registerCleanup } from '../support/registerCleanup';

const VALID_ENV_FILE =
  'FIREBASE_PROJECT_ID=practice-app\nFIREBASE_API_KEY=key-1';

const COMPILE_SCRIPT = `
  const [babelPath, cwd] = process.argv.slice(1);
  const { code } = require(babelPath).transformFileSync(cwd + '/src/config/firebaseConfig.js', { cwd });
  const compiledModule = {};
  new Function('exports', code)(compiledModule);
  console.log(JSON.stringify(compiledModule.firebaseConfig));
`;

function compileConfiguration(envFiles, variables = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'nextword-configuration-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  for (const [fileName, contents] of Object.entries(envFiles)) {
    writeFileSync(join(directory, fileName), contents);
  }
  return spawnSync(
    process.execPath,
    ['--eval', COMPILE_SCRIPT, require.resolve('@babel/core'), resolve('.')],
    {
      cwd: directory,
      env: { BABEL_ENV: 'production', ...variables },
      encoding: 'utf8',
    },
  );
}

test('a release build uses the project of .env and no emulator', () => {
  const { stdout } = compileConfiguration({ '.env': VALID_ENV_FILE });

  expect(JSON.parse(stdout)).toEqual({
    options: { projectId: 'practice-app', apiKey: 'key-1' },
    emulator: null,
  });
});

test.each([
  [
    'no configuration',
    {},
    'FIREBASE_PROJECT_ID is not set; FIREBASE_API_KEY is not set',
  ],
  [
    'an unedited .env.example',
    { '.env': readFileSync('.env.example') },
    'FIREBASE_PROJECT_ID is not set',
  ],
  [
    'an emulator host',
    { '.env': VALID_ENV_FILE, '.env.local': 'EMULATOR_HOST=127.0.0.1' },
    'EMULATOR_HOST must not be set',
  ],
  [
    'an emulator project',
    {
      '.env': VALID_ENV_FILE,
      '.env.production': 'FIREBASE_PROJECT_ID=demo-nextword',
    },
    'FIREBASE_PROJECT_ID "demo-nextword" is an emulator project',
  ],
])(
  'a release build with %s fails',
  (description, envFiles, expectedMessage) => {
    const { status, stderr } = compileConfiguration(envFiles);

    expect(status).toBe(1);
    expect(stderr).toContain(
      `Invalid release configuration: ${expectedMessage}`,
    );
  },
);

test("a debug build prefers Metro's emulator variables to .env", () => {
  const { stdout } = compileConfiguration(
    { '.env': VALID_ENV_FILE },
    {
      BABEL_ENV: 'development',
      FIREBASE_PROJECT_ID: 'demo-nextword',
      EMULATOR_HOST: '127.0.0.1',
      EMULATOR_AUTH_PORT: '8082',
      EMULATOR_FIRESTORE_PORT: '8080',
      EMULATOR_FUNCTIONS_PORT: '8083',
    },
  );

  expect(JSON.parse(stdout)).toMatchObject({
    options: { projectId: 'demo-nextword' },
    emulator: {
      host: '127.0.0.1',
      authPort: 8082,
      firestorePort: 8080,
      functionsPort: 8083,
    },
  });
});

import { execFileSync } from 'node:child_process';

const PRINT_CACHE_DIRECTORY =
  "import('./dev/preview/vite.config.js').then(module => console.log(module.default.cacheDir))";

function readCacheDirectory(portOffset) {
  return execFileSync(process.execPath, ['--eval', PRINT_CACHE_DIRECTORY], {
    env: { ...process.env, PORT_OFFSET: String(portOffset) },
    encoding: 'utf8',
  });
}

test('previews with different port offsets have separate cache directories', () => {
  expect(readCacheDirectory(100)).not.toBe(readCacheDirectory(0));
});

import { once } from 'node:events';
import { SetupError } from './prerequisites.js';

const INTERRUPTED_EXIT_CODE = 130;

function waitForInterrupt() {
  return new Promise(resolve => {
    // The listeners stay registered: npm forwards Ctrl-C, so the signal arrives twice.
    process.on('SIGINT', () => resolve(INTERRUPTED_EXIT_CODE));
    process.on('SIGTERM', () => resolve(INTERRUPTED_EXIT_CODE));
    process.on('SIGHUP', () => resolve(INTERRUPTED_EXIT_CODE));
  });
}

export async function waitForExitCode(childProcess) {
  const [exitCode] = await once(childProcess, 'exit');
  return exitCode ?? 1;
}

/**
 * Runs `main(onStop)` and exits with the code that it returns. The callbacks passed to `onStop`
 * run in reverse order when `main` ends, fails or is interrupted.
 */
export async function runCommand(main) {
  const stopCallbacks = [];
  let exitCode = 1;
  try {
    exitCode = await Promise.race([
      main(callback => stopCallbacks.unshift(callback)),
      waitForInterrupt(),
    ]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  for (const stop of stopCallbacks) {
    await stop();
  }
  process.exit(exitCode);
}

// Usage: npm run test:soak -- [--seed 1] [--rounds 20] [--operations 250]
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { SetupError } from '../services/prerequisites.js';
import { runCommand, waitForExitCode } from '../services/runCommand.js';
import { runWithoutTriggers } from '../services/runWithoutTriggers.js';
import { startBackend } from '../services/startBackend.js';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      rounds: { type: 'string', default: '20' },
      operations: { type: 'string', default: '250' },
    },
  });
  for (const [name, value] of Object.entries(values)) {
    if (!/^[1-9]\d*$/.test(value)) {
      throw new SetupError(
        `--${name} must be a positive integer, not "${value}"`,
      );
    }
  }
  return values;
}

function runConvergenceTest({ seed, rounds, operations }, onStop) {
  console.log(
    `Running ${rounds} rounds of ${operations} operations. The results follow at the end.`,
  );
  const child = spawn('jest', ['--runInBand', '__tests__/sync/convergence'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      SOAK_FIRST_SEED: seed,
      SOAK_ROUND_COUNT: rounds,
      SOAK_OPERATION_COUNT: operations,
    },
  });
  onStop(() => child.kill());
  return waitForExitCode(child);
}

runCommand(async onStop => {
  const options = parseOptions();
  const backend = await startBackend(onStop);
  // Triggers write no synced document, and the emulator would run one for most edits.
  return Promise.race([
    runWithoutTriggers(() => runConvergenceTest(options, onStop)),
    backend.failure,
  ]);
});

import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { SetupError } from './prerequisites.js';
import { waitForExitCode } from './runCommand.js';
import { PORT_OFFSET } from './settings.js';

const LOG_DIRECTORY = `build/logs/${PORT_OFFSET}`;

/**
 * Starts a server process that logs to LOG_DIRECTORY/<name>.log, and waits until its output matches
 * `readyPattern`. The returned `failure` promise rejects when the process exits by itself.
 */
export async function startProcess(
  { name, command, args, environment, readyPattern },
  onStop,
) {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const log = createWriteStream(logPath);
  // Detached, so that it receives one SIGINT. A second one makes the Firebase CLI skip its cleanup.
  const child = spawn(command, args, {
    detached: true,
    env: { ...process.env, ...environment },
  });
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = waitForExitCode(child);
  onStop(() => {
    child.kill('SIGINT');
    return exited;
  });
  const failure = exited.then(exitCode => {
    throw new SetupError(
      `Process "${name}" exited with code ${exitCode}. See ${logPath}.`,
    );
  });
  const ready = new Promise(resolve => {
    createInterface(child.stdout).on(
      'line',
      line => readyPattern.test(line) && resolve(),
    );
  });
  await Promise.race([ready, failure]);
  return { failure };
}

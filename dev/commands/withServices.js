// Runs the command given as arguments while the backend and the preview are up, then checks
// that the queries which it ran have their indexes.
import { spawn } from 'node:child_process';
import { requireDeclaredIndexes } from '../indexes/requireDeclaredIndexes.js';
import { runCommand, waitForExitCode } from '../services/runCommand.js';
import { startBackend } from '../services/startBackend.js';
import { startPreview } from '../services/startPreview.js';

const [command, ...args] = process.argv.slice(2);

runCommand(async onStop => {
  const backend = await startBackend(onStop);
  const preview = await startPreview(onStop);
  const child = spawn(command, args, { stdio: 'inherit' });
  onStop(() => child.kill());
  const exitCode = await Promise.race([
    waitForExitCode(child),
    backend.failure,
    preview.failure,
  ]);
  await requireDeclaredIndexes();
  return exitCode;
});

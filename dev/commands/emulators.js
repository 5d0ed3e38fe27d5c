// Keeps the backend and the preview running, so that `npx jest <path>` starts at once.
import { runCommand } from '../services/runCommand.js';
import { startBackend } from '../services/startBackend.js';
import { startPreview } from '../services/startPreview.js';

runCommand(async onStop => {
  const backend = await startBackend(onStop);
  const preview = await startPreview(onStop);
  console.log('The emulators are ready. Press Ctrl-C to stop them.');
  await Promise.race([backend.failure, preview.failure]);
});

import { buildDemoPractice } from '../seed/buildDemoPractice.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { writeDocuments } from '../seed/writeDocuments.js';
import { requireFreePorts } from '../services/prerequisites.js';
import { runCommand } from '../services/runCommand.js';
import { runWithoutTriggers } from '../services/runWithoutTriggers.js';
import { PREVIEW_URL } from '../services/settings.js';
import { startBackend } from '../services/startBackend.js';
import { startMetro } from '../services/startMetro.js';
import { startPreview } from '../services/startPreview.js';
import { startScheduledJobs } from '../services/startScheduledJobs.js';

function printMessage({ to, code, link }) {
  console.log(
    code ? `Sign-in code for ${to}: ${code}` : `Invite for ${to}: ${link}`,
  );
}

runCommand(async onStop => {
  await requireFreePorts(['metro', 'preview']);
  const backend = await startBackend(onStop, { onMessage: printMessage });
  const [metro, preview] = await Promise.all([
    startMetro(onStop),
    startPreview(onStop),
  ]);
  await runWithoutTriggers(() =>
    writeDocuments(buildDemoPractice({ logins: TEST_LOGINS })),
  );
  startScheduledJobs(onStop);

  console.log(`
Nextword is running. Press Ctrl-C to stop it.

  Preview      ${PREVIEW_URL}
  Admin login  ${TEST_LOGINS.admin}
  Staff login  ${TEST_LOGINS.staff}
  On a phone   npm run android, or npm run ios, in a second terminal

Sign-in codes appear here and beside the preview.
`);
  await Promise.race([backend.failure, metro.failure, preview.failure]);
});

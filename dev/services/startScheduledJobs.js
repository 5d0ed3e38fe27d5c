import { createPushGateway } from '../../functions/src/notifications/createPushGateway.js';
import { sendDueNotifications } from '../../functions/src/notifications/sendDueNotifications.js';
import { db } from './adminSdk.js';

const JOB_INTERVAL_MS = 10000;

async function runJobs() {
  const context = { db, now: Date.now() };
  await sendDueNotifications({
    ...context,
    pushGateway: createPushGateway(context),
  });
}

/** The emulator does not fire `onSchedule`, so this runs the same jobs on a timer. */
export function startScheduledJobs(onStop) {
  const startRun = () => runJobs().catch(console.error);
  const timer = setInterval(startRun, JOB_INTERVAL_MS);
  onStop(() => clearInterval(timer));
  startRun();
}

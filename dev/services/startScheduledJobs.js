import { removeExpiredInvites } from '../../functions/src/members/removeInvites.js';
import { createPushGateway } from '../../functions/src/notifications/createPushGateway.js';
import { sendDueNotifications } from '../../functions/src/notifications/sendDueNotifications.js';
import { runDataCleanup } from '../../functions/src/privacy/dataCleanup.js';
import { auth, db } from './adminSdk.js';

const JOBS = [sendDueNotifications, runDataCleanup, removeExpiredInvites];
const JOB_INTERVAL_MS = 10000;

function runJobs() {
  const context = { db, auth, now: Date.now() };
  const pushGateway = createPushGateway(context);
  for (const runJob of JOBS) {
    runJob({ ...context, pushGateway }).catch(console.error);
  }
}

/** The emulator does not fire `onSchedule`, so this runs the same jobs on a timer. */
export function startScheduledJobs(onStop) {
  const timer = setInterval(runJobs, JOB_INTERVAL_MS);
  onStop(() => clearInterval(timer));
  runJobs();
}

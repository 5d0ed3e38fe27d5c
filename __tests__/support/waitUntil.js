import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = Number(process.env.WAIT_TIMEOUT_MS ?? 45000);
const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy result of `condition`. */
export async function waitUntil(condition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `condition was not met within ${WAIT_TIMEOUT_MS} ms: ${condition}`,
  );
}

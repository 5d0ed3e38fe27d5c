import { MINUTE_MS } from '@nextword/domain/dates';
import { readDocument, serializeDocument } from './documents.js';
import { createRejection } from './errors.js';

/** Counts one request for `key`, and rejects it if the current window already has `maxRequests`. */
export async function enforceRateLimit(
  { db, now },
  key,
  { maxRequests, windowMs },
) {
  const reference = db.doc(`rateLimits/${key}`);
  await db.runTransaction(async transaction => {
    const stored = await readDocument(reference, transaction);
    const { requestCount, expiresAt } =
      stored?.expiresAt > now
        ? stored
        : { requestCount: 0, expiresAt: now + windowMs };
    if (requestCount >= maxRequests) {
      throw createRejection(
        'resource-exhausted',
        'rate_limited',
        `requestCount reached maxRequests (${maxRequests})`,
        {
          count: Math.ceil((expiresAt - now) / MINUTE_MS),
        },
      );
    }
    transaction.set(
      reference,
      serializeDocument({ requestCount: requestCount + 1, expiresAt }),
    );
  });
}

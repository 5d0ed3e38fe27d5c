// A `pushDeliveries` record makes a send happen once. It stays until its patient or member is deleted.
import { MINUTE_MS } from '@nextword/domain/dates';
import { buildNotification } from '@nextword/domain/notificationEvents';
import { redactError } from '@nextword/domain/redactError';
import * as logger from 'firebase-functions/logger';
import { readDocument, serializeDocument } from '../common/documents.js';
import { TokenRefusedError } from './createPushGateway.js';
import { clearPushToken } from './pushTokens.js';

const MAX_ATTEMPT_COUNT = 10;

/**
 * Reserves the next attempt for this run, and returns `{ isClaimed, retryAt }`. `retryAt` is stored
 * before the send, so it is both the backoff and a lease against a concurrent run.
 */
function claimAttempt({ db, now }, reference, data) {
  return db.runTransaction(async transaction => {
    const { isSent, attemptCount, retryAt } = (await readDocument(
      reference,
      transaction,
    )) ?? { isSent: false, attemptCount: 0, retryAt: now };
    if (isSent || attemptCount >= MAX_ATTEMPT_COUNT) {
      return { isClaimed: false, retryAt: null };
    }
    if (retryAt > now) {
      return { isClaimed: false, retryAt };
    }
    const delivery = {
      ...data,
      isSent,
      attemptCount: attemptCount + 1,
      retryAt: now + 2 ** attemptCount * MINUTE_MS,
    };
    transaction.set(reference, serializeDocument(delivery));
    return { isClaimed: true, retryAt: delivery.retryAt };
  });
}

/** Sends `event` to `member` unless that has happened. Returns the time of a retry, or null. */
export async function deliverEvent(context, event, member) {
  const { db, pushGateway } = context;
  const { title, body, dueAt, ...ids } = buildNotification(event, member);
  const data = { ...ids, practiceId: member.practiceId, memberId: member.id };
  const reference = db.doc(`pushDeliveries/${data.id}`);

  const { isClaimed, retryAt } = await claimAttempt(context, reference, data);
  if (!isClaimed) {
    return retryAt;
  }
  try {
    await pushGateway.send(member.pushToken, title, body, data);
  } catch (error) {
    logger.warn(`Sending notification ${data.id} failed`, redactError(error));
    if (error instanceof TokenRefusedError) {
      await clearPushToken(db, member);
    }
    return retryAt;
  }
  await reference.update({ isSent: true, retryAt: null });
  return null;
}

import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@nextword/domain/dates';
import { createRejection } from '../common/errors.js';

/** The key is a secret, so a copy of the database is not enough to enumerate the codes. */
export function computeKeyedHash(context, value) {
  return createHmac('sha256', context.getSignInCodeKey())
    .update(value)
    .digest('hex');
}

export function computeCodeHash(context, email, code) {
  return computeKeyedHash(context, `${email}:${code}`);
}

export function getSignInCodeReference(context, email) {
  return context.db.doc(`signInCodes/${computeKeyedHash(context, email)}`);
}

export function requireUnlocked(signInCode, now) {
  const remainingMs = (signInCode?.unlocksAt ?? 0) - now;
  if (remainingMs > 0) {
    const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);
    throw createRejection(
      'resource-exhausted',
      'email_locked',
      `email is locked for ${remainingMinutes} minutes`,
      {
        count: remainingMinutes,
      },
    );
  }
}

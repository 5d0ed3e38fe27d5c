import { timingSafeEqual } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@nextword/domain/dates';
import { codeSchema, signInSchema } from '@nextword/domain/signInSchemas';
import { readDocument, serializeDocument } from '../common/documents.js';
import { createRejection, parseInput } from '../common/errors.js';
import { findOrCreateAccount } from './accounts.js';
import { issueCredentials } from './credentials.js';
import {
  computeCodeHash,
  getSignInCodeReference,
  requireUnlocked,
} from './signInCodes.js';

const MAX_FAILURES = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

const inputSchema = signInSchema.extend({ code: codeSchema });

/** Returns 'code_incorrect' or 'code_expired', or null for a valid code. */
function getFailureCode(signInCode, codeHash, now) {
  const isMatch =
    signInCode?.codeHash &&
    timingSafeEqual(Buffer.from(signInCode.codeHash), Buffer.from(codeHash));
  if (!isMatch) {
    return 'code_incorrect';
  }
  return now < signInCode.codeExpiresAt ? null : 'code_expired';
}

function buildFailureUpdate(signInCode, now) {
  const failureCount = (signInCode.failureCount ?? 0) + 1;
  if (failureCount < MAX_FAILURES) {
    return { failureCount };
  }
  return {
    failureCount: 0,
    codeHash: null,
    unlocksAt: now + LOCK_DURATION_MS,
    expiresAt: now + DAY_MS,
  };
}

async function consumeCode(context, email, code) {
  const { db, now } = context;
  const reference = getSignInCodeReference(context, email);
  // The transaction returns a failure instead of throwing it, which would roll back failureCount.
  const failure = await db.runTransaction(async transaction => {
    const signInCode = await readDocument(reference, transaction);
    requireUnlocked(signInCode, now);
    const failureCode = getFailureCode(
      signInCode,
      computeCodeHash(context, email, code),
      now,
    );
    if (!failureCode) {
      transaction.delete(reference);
      return null;
    }
    const update = signInCode && buildFailureUpdate(signInCode, now);
    if (update) {
      transaction.update(reference, serializeDocument(update));
    }
    return { code: failureCode, update };
  });
  if (failure) {
    requireUnlocked(failure.update, now);
    throw createRejection(
      'permission-denied',
      failure.code,
      `Verification failed with ${failure.code}`,
    );
  }
}

export async function handleVerifyCode(context, input) {
  const { email, code } = parseInput(inputSchema, input);
  await consumeCode(context, email, code);
  return issueCredentials(context, await findOrCreateAccount(context, email));
}

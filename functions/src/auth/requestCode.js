import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nextword/domain/dates';
import { languageSchema } from '@nextword/domain/fieldSchemas';
import { CODE_LENGTH, signInSchema } from '@nextword/domain/signInSchemas';
import { readDocument, serializeDocument } from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { enforceRateLimit } from '../common/rateLimit.js';
import { sendEmail } from '../mail/sendEmail.js';
import { buildCodeEmail } from './codeEmail.js';
import {
  computeCodeHash,
  computeKeyedHash,
  getSignInCodeReference,
  requireUnlocked,
} from './signInCodes.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const EMAIL_RATE_LIMIT = { maxRequests: 5, windowMs: 15 * MINUTE_MS };
const IP_RATE_LIMIT = { maxRequests: 60, windowMs: HOUR_MS };

const inputSchema = signInSchema.extend({
  language: languageSchema.default('en'),
});

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Sends a sign-in code. It reads no account, so its result cannot reveal whether one exists. */
export async function handleRequestCode(context, input) {
  const { now, clientIp } = context;
  const { email, language } = parseInput(inputSchema, input);
  const reference = getSignInCodeReference(context, email);

  requireUnlocked(await readDocument(reference), now);
  if (clientIp) {
    await enforceRateLimit(
      context,
      `code_${computeKeyedHash(context, clientIp)}`,
      IP_RATE_LIMIT,
    );
  }
  await enforceRateLimit(context, `code_${reference.id}`, EMAIL_RATE_LIMIT);

  const code = generateCode();
  // Merged, so that a new code keeps failureCount. The document outlives the code for the same reason.
  await reference.set(
    serializeDocument({
      codeHash: computeCodeHash(context, email, code),
      codeExpiresAt: now + CODE_LIFETIME_MS,
      expiresAt: now + DAY_MS,
    }),
    { merge: true },
  );
  await sendEmail(context, buildCodeEmail({ email, language, code }));
}

import { DEFAULT_NOTIFICATION_SETTINGS } from '@nextword/domain/constants';
import { HOUR_MS } from '@nextword/domain/dates';
import { newInviteSchema } from '@nextword/domain/memberSchemas';
import { computeKeyedHash } from '../auth/signInCodes.js';
import { requireAdmin, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import {
  queryPractice,
  readDocuments,
  readPractice,
  serializeDocument,
} from '../common/documents.js';
import { createRejection, parseInput } from '../common/errors.js';
import { enforceRateLimit } from '../common/rateLimit.js';
import { requireActiveLocations } from '../locations/activeLocation.js';
import { sendEmail } from '../mail/sendEmail.js';
import { buildInviteEmail } from './inviteEmail.js';
import {
  memberInputSchema,
  requireStatus,
  runMemberTransaction,
} from './memberTransaction.js';

const PRACTICE_RATE_LIMIT = { maxRequests: 50, windowMs: HOUR_MS };
const RECIPIENT_RATE_LIMIT = { maxRequests: 5, windowMs: HOUR_MS };

async function enforceInviteRateLimits(context, practiceId, email) {
  // Counted per practice, so that one practice can neither block nor detect another's invites.
  const recipientHash = computeKeyedHash(context, `${practiceId}:${email}`);
  await enforceRateLimit(
    context,
    `invite_${recipientHash}`,
    RECIPIENT_RATE_LIMIT,
  );
  await enforceRateLimit(context, `invite_${practiceId}`, PRACTICE_RATE_LIMIT);
}

/** The invite is stored first, so a delivery failure has its own code that says so. */
async function sendInviteEmail(context, inviter, member) {
  const practice = await readPractice(context.db, inviter.practiceId);
  const email = buildInviteEmail({
    inviter,
    practice,
    member,
    pageUrl: process.env.INVITE_PAGE_URL,
  });
  try {
    await sendEmail(context, email);
  } catch (error) {
    throw createRejection('unavailable', 'invite_mail_failed', error.message);
  }
}

/** `name` is set to `email` until the invite is accepted. */
function buildNewMember(db, inviter, email) {
  return {
    id: db.collection('members').doc().id,
    practiceId: inviter.practiceId,
    authUserId: null,
    email,
    name: email,
    language: inviter.language,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    pushToken: null,
  };
}

/** An address has one member document per practice, so a returning member keeps their history. */
function storeInvite(context, { email, role, locationIds }) {
  const { db, now } = context;
  return db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    await requireActiveLocations(db, admin, locationIds, transaction);
    const [existingMember] = await readDocuments(
      queryPractice(db, 'members', admin.practiceId).where(
        'email',
        '==',
        email,
      ),
      transaction,
    );
    if (existingMember?.status === 'active') {
      throw createRejection(
        'already-exists',
        'already_a_member',
        `email belongs to the active memberId ${existingMember.id}`,
      );
    }
    const member = {
      ...(existingMember ?? buildNewMember(db, admin, email)),
      role,
      locationIds,
      status: 'invited',
      invitedAt: now,
    };
    transaction.set(db.doc(`members/${member.id}`), serializeDocument(member));
    writeAuditEntry(context, transaction, {
      member: admin,
      action: 'member_invited',
      entityId: member.id,
    });
    return member;
  });
}

/**
 * Invites an address, replacing its earlier invite, and returns `{ memberId }`. It reads no
 * account, so its result cannot reveal whether the address belongs to another practice.
 */
export async function handleInviteMember(context, input) {
  const admin = await requireAdmin(context);
  const values = parseInput(newInviteSchema, input);
  await enforceInviteRateLimits(context, admin.practiceId, values.email);
  const member = await storeInvite(context, values);
  await sendInviteEmail(context, admin, member);
  return { memberId: member.id };
}

export async function handleResendInvite(context, input) {
  const admin = await requireAdmin(context);
  const { memberId } = parseInput(memberInputSchema, input);
  const { email } = await requireDocument(
    admin,
    context.db.doc(`members/${memberId}`),
  );
  await enforceInviteRateLimits(context, admin.practiceId, email);
  const updatedMember = await runMemberTransaction(
    context,
    { input, action: 'member_invited' },
    ({ transaction, member, reference }) => {
      requireStatus(member, 'invited');
      const fields = { invitedAt: context.now };
      transaction.update(reference, serializeDocument(fields));
      return { ...member, ...fields };
    },
  );
  await sendInviteEmail(context, admin, updatedMember);
}

import { languageSchema } from '@nextword/domain/fieldSchemas';
import { getInviteStatus, inviteLinkSchema } from '@nextword/domain/invites';
import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { requireAccount, requireNoActiveMembership } from '../auth/accounts.js';
import { issueCredentials } from '../auth/credentials.js';
import { writeAuditEntry } from '../common/audit.js';
import { createRejection, parseInput } from '../common/errors.js';
import { readInvitedMember } from './readInvites.js';

const inputSchema = inviteLinkSchema.extend({
  memberName: newPracticeSchema.shape.memberName,
  language: languageSchema,
});

/** Makes the caller an active member and returns their credentials. */
export async function handleAcceptInvite(context, input) {
  const { db, now } = context;
  const updatedAccount = await db.runTransaction(async transaction => {
    const account = await requireAccount(context, transaction);
    const { memberName, language, ...link } = parseInput(inputSchema, input);
    const member = await readInvitedMember(db, link, transaction);
    const status = getInviteStatus(member, {
      inviteId: link.inviteId,
      email: account.email,
      now,
    });
    // The response to an earlier attempt was lost.
    if (status === 'accepted') {
      return account;
    }
    if (status !== 'valid') {
      throw createRejection(
        'failed-precondition',
        `invite_${status}`,
        `inviteId ${link.inviteId} has status ${status}`,
      );
    }
    await requireNoActiveMembership(context, account, transaction);

    transaction.update(db.doc(`members/${member.id}`), {
      authUserId: account.id,
      name: memberName,
      language,
      status: 'active',
    });
    transaction.update(db.doc(`accounts/${account.id}`), {
      memberId: member.id,
    });
    writeAuditEntry(context, transaction, {
      member,
      action: 'invite_accepted',
      entityId: member.id,
    });
    return { ...account, memberId: member.id };
  });
  return issueCredentials(context, updatedAccount);
}

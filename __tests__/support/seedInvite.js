import {
  buildInviteUrl,
  getInviteId,
  INVITE_APP_URL,
} from '@nextword/domain/invites';
import { generateId } from '../../dev/seed/documentBuilders';
import { findOrCreateAccount } from '../../functions/src/auth/accounts';
import { handleInviteMember } from '../../functions/src/members/sendInvite';
import { createHandlerContext } from './createHandlerContext';

export function generateEmail() {
  return `${generateId()}@nextword.test`;
}

/** Lets an admin invite an address, by default as staff of the practice's first location. */
export async function seedInvite(
  practice,
  {
    inviter = practice.admin,
    email = generateEmail(),
    now = Date.now(),
    ...access
  } = {},
) {
  const context = createHandlerContext(inviter, { now });
  const { memberId } = await handleInviteMember(context, {
    email,
    role: 'staff',
    locationIds: [practice.location.id],
    ...access,
  });
  const link = {
    practiceId: practice.id,
    inviteId: getInviteId({ id: memberId, invitedAt: now }),
  };
  return {
    memberId,
    email,
    link,
    appUrl: buildInviteUrl(INVITE_APP_URL, link),
    message: context.mailer.messages[0],
  };
}

/** Returns the handler context of someone who has signed in with `email` and has no claims. */
export async function createAccountContext(email = generateEmail()) {
  const account = await findOrCreateAccount(createHandlerContext(), email);
  return createHandlerContext(null, {
    caller: { uid: account.id, memberId: null },
  });
}

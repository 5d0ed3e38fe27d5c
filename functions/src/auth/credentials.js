import { buildClaims } from '@nextword/domain/access';
import { readAccountMember } from './accounts.js';

/**
 * Returns what the app needs to start a session: `{ token, email, memberStatus, memberId }`.
 * Only an active member has a memberId and claims in the custom token.
 */
export async function issueCredentials(context, account) {
  const member = await readAccountMember(context, account);
  const isActive = member?.status === 'active';
  return {
    token: await context.auth.createCustomToken(
      account.id,
      isActive ? buildClaims(member) : {},
    ),
    email: account.email,
    memberStatus: member?.status ?? null,
    memberId: isActive ? member.id : null,
  };
}

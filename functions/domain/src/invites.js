// An invite is a member document with status 'invited'.
import { z } from 'zod';
import { DAY_MS } from './dates.js';
import { documentIdSchema } from './fieldSchemas.js';

export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_APP_URL = 'nextword://invite';

export const inviteLinkSchema = z.object({
  practiceId: documentIdSchema,
  inviteId: documentIdSchema.regex(/^.+_\d+$/),
});

/** Sending an invite again sets a new invitedAt, so the id identifies one e-mail. */
export function getInviteId(member) {
  return `${member.id}_${member.invitedAt}`;
}

export function getInvitedMemberId(inviteId) {
  return inviteId.slice(0, inviteId.lastIndexOf('_'));
}

export function getInviteExpiry(member) {
  return member.invitedAt + INVITE_LIFETIME_DAYS * DAY_MS;
}

export function isInviteExpired(member, now) {
  return now >= getInviteExpiry(member);
}

/**
 * Returns 'valid', 'revoked', 'wrong_address', 'accepted', 'replaced' or 'expired'.
 *
 * @param {object|null} member The member document that `inviteId` refers to.
 * @param {object} request `email` is the signed-in address, and is undefined before sign-in.
 */
export function getInviteStatus(member, { inviteId, email, now }) {
  if (!member || member.status === 'disabled') {
    return 'revoked';
  }
  if (email && email !== member.email) {
    return 'wrong_address';
  }
  if (member.status === 'active') {
    return 'accepted';
  }
  if (inviteId !== getInviteId(member)) {
    return 'replaced';
  }
  return isInviteExpired(member, now) ? 'expired' : 'valid';
}

/** `baseUrl` is the address of the invite page or INVITE_APP_URL. The ids need no encoding. */
export function buildInviteUrl(baseUrl, { practiceId, inviteId }) {
  return `${baseUrl}?practiceId=${practiceId}&inviteId=${inviteId}`;
}

/** Returns `{ practiceId, inviteId }`, or null if `url` is not an invite link of the app. */
export function parseInviteUrl(url) {
  const [baseUrl, query = ''] = url.split(/\/?\?|#/);
  const { data } = inviteLinkSchema.safeParse(
    Object.fromEntries(query.split('&').map(pair => pair.split('='))),
  );
  return baseUrl === INVITE_APP_URL && data ? data : null;
}

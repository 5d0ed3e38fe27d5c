import { buildClaims } from '@nextword/domain/access';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { AppError } from '../utils/AppError';

function createAccessChangedError(memberId) {
  return new AppError(
    'access_changed',
    `The access of memberId ${memberId} changed`,
  );
}

function requireActiveStatus(member) {
  if (!member) {
    throw new AppError('member_removed', 'The member document does not exist');
  }
  if (member.status !== 'active') {
    throw new AppError(
      'member_disabled',
      `The member has status ${member.status}`,
    );
  }
}

/** Throws unless `liveMember` has the access with which the connection was opened. */
export function requireUnchangedAccess(member, liveMember) {
  requireActiveStatus(liveMember);
  if (!isEqual(buildClaims(member), buildClaims(liveMember))) {
    throw createAccessChangedError(member.id);
  }
}

/** Asks the server whether the access is unchanged. */
export async function confirmAccess({ api, member }) {
  requireUnchangedAccess(member, await api.getDocument('members', member.id));
}

/** Returns the live member document, after renewing the token if its claims are out of date. */
export async function verifyAccess({ api, memberId, signal }) {
  const tokenClaims = await api.getClaims();
  if (tokenClaims.memberId !== memberId) {
    throw new AppError(
      'unauthenticated',
      `The ID token does not belong to memberId ${memberId}`,
    );
  }
  const member = await api.getDocument('members', memberId);
  requireActiveStatus(member);

  const expectedClaims = buildClaims(member);
  if (
    !isEqual(pick(tokenClaims, Object.keys(expectedClaims)), expectedClaims)
  ) {
    const credentials = await api.callFunction('renewToken');
    if (credentials.memberId !== memberId || signal.aborted) {
      throw createAccessChangedError(memberId);
    }
    await api.signIn(credentials.token);
  }
  return member;
}

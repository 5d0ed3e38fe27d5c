import { hasLocationAccess, isAdmin } from '@nextword/domain/access';
import { readDocument } from './documents.js';
import { createRejection } from './errors.js';

export function requireSignedIn({ caller }) {
  if (!caller) {
    throw createRejection(
      'unauthenticated',
      'unauthenticated',
      'The request has no ID token',
    );
  }
  return caller;
}

/**
 * Returns the caller's live member document. Claims can be stale, so they only locate it.
 * `transaction` is optional.
 */
export async function requireActiveMember(context, transaction) {
  const { uid, memberId } = requireSignedIn(context);
  const member =
    memberId &&
    (await readDocument(context.db.doc(`members/${memberId}`), transaction));
  if (member?.status !== 'active' || member.authUserId !== uid) {
    throw createRejection(
      'permission-denied',
      'not_a_member',
      `uid ${uid} has no active membership`,
    );
  }
  return member;
}

export async function requireAdmin(context, transaction) {
  const member = await requireActiveMember(context, transaction);
  if (!isAdmin(member)) {
    throw createRejection(
      'permission-denied',
      'admin_required',
      `memberId ${member.id} does not have role admin`,
    );
  }
  return member;
}

/**
 * Returns a document that `member` may read. One of another practice or of an inaccessible location
 * gives the same error as a missing one. `transaction` is optional.
 */
export async function requireDocument(member, reference, transaction) {
  const document = await readDocument(reference, transaction);
  const isAccessible =
    document?.practiceId === member.practiceId &&
    (!document.locationId || hasLocationAccess(member, document.locationId));
  if (!isAccessible) {
    throw createRejection(
      'not-found',
      'not_found',
      `Document ${reference.path} was not found`,
    );
  }
  return document;
}

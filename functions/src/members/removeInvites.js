import { DAY_MS } from '@nextword/domain/dates';
import { INVITE_LIFETIME_DAYS } from '@nextword/domain/invites';
import { Timestamp } from 'firebase-admin/firestore';
import { readDocument, readDocuments } from '../common/documents.js';
import { requireStatus, runMemberTransaction } from './memberTransaction.js';

// Until then, admins see the expired invite and can send it again.
const EXPIRED_INVITE_RETENTION_DAYS = 30;

/** A former member's document stays, because their contacts and audit entries refer to it. */
function removeInvite(transaction, reference, member) {
  if (member.authUserId) {
    transaction.update(reference, { status: 'disabled' });
  } else {
    transaction.delete(reference);
  }
}

export function handleRevokeInvite(context, input) {
  return runMemberTransaction(
    context,
    { input, action: 'invite_revoked' },
    ({ transaction, member, reference }) => {
      requireStatus(member, 'invited');
      removeInvite(transaction, reference, member);
    },
  );
}

export async function removeExpiredInvites({ db, now }) {
  const cutoff =
    now - (INVITE_LIFETIME_DAYS + EXPIRED_INVITE_RETENTION_DAYS) * DAY_MS;
  const expiredInvites = await readDocuments(
    db
      .collection('members')
      .where('status', '==', 'invited')
      .where('invitedAt', '<', Timestamp.fromMillis(cutoff)),
  );
  for (const { id } of expiredInvites) {
    const reference = db.doc(`members/${id}`);
    await db.runTransaction(async transaction => {
      // An admin can have revoked or resent the invite since the query.
      const member = await readDocument(reference, transaction);
      if (member?.status === 'invited' && member.invitedAt < cutoff) {
        removeInvite(transaction, reference, member);
      }
    });
  }
}

import {
  getInvitedMemberId,
  getInviteId,
  getInviteStatus,
  inviteLinkSchema,
  isInviteExpired,
} from '@nextword/domain/invites';
import { sortByName } from '@nextword/domain/text';
import sortBy from 'lodash/sortBy.js';
import { readAccountMember, requireAccount } from '../auth/accounts.js';
import {
  queryPractice,
  readDocument,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import { parseInput } from '../common/errors.js';

/** Returns the member document that a link refers to, or null. `transaction` is optional. */
export async function readInvitedMember(
  db,
  { practiceId, inviteId },
  transaction,
) {
  const member = await readDocument(
    db.doc(`members/${getInvitedMemberId(inviteId)}`),
    transaction,
  );
  return member?.practiceId === practiceId ? member : null;
}

async function readPracticeName(db, { practiceId }) {
  const practice = await readPractice(db, practiceId);
  return practice?.name ?? null;
}

/** Returns `{ status, practiceName }` of a link. It needs no sign-in, and names nobody. */
export async function handleGetInvite({ db, now, caller }, input) {
  const link = parseInput(inviteLinkSchema, input);
  const member = await readInvitedMember(db, link);
  const account =
    caller && (await readDocument(db.doc(`accounts/${caller.uid}`)));
  const status = getInviteStatus(member, {
    inviteId: link.inviteId,
    email: account?.email,
    now,
  });
  return {
    status,
    practiceName:
      status === 'valid' ? await readPracticeName(db, member) : null,
  };
}

async function describeInvite({ db, now }, member) {
  const locations = await readDocuments(
    queryPractice(db, 'locations', member.practiceId),
  );
  return {
    practiceId: member.practiceId,
    inviteId: getInviteId(member),
    practiceName: await readPracticeName(db, member),
    role: member.role,
    locationNames: sortByName(locations)
      .filter(
        ({ id, archived }) => !archived && member.locationIds.includes(id),
      )
      .map(location => location.name),
    isExpired: isInviteExpired(member, now),
  };
}

/**
 * Returns `{ invites, hasActiveMembership }` for the caller's address. The second is true once a
 * disabled caller has been enabled, or has joined a practice on another device.
 */
export async function handleListInvites(context) {
  const account = await requireAccount(context);
  const currentMember = await readAccountMember(context, account);
  const invitedMembers = await readDocuments(
    context.db
      .collection('members')
      .where('email', '==', account.email)
      .where('status', '==', 'invited'),
  );
  const invites = await Promise.all(
    invitedMembers.map(member => describeInvite(context, member)),
  );
  return {
    invites: sortBy(invites, ['isExpired', 'practiceName']),
    hasActiveMembership: currentMember?.status === 'active',
  };
}

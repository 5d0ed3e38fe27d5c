import { requireAccount } from '../auth/accounts.js';
import { writeAuditEntry } from '../common/audit.js';
import {
  buildSyncFields,
  queryMemberRecords,
  readDocuments,
  readReferences,
} from '../common/documents.js';
import { requireNotLastAdmin } from '../members/lastAdmin.js';
import { writeAccountDeletion } from './accountDeletion.js';
import { PUSH_COLLECTIONS } from './documentDeletion.js';

function readMemberReferences(db, transaction, members, collectionNames) {
  const queries = members.flatMap(member =>
    collectionNames.map(collectionName =>
      queryMemberRecords(db, collectionName, member),
    ),
  );
  return readReferences(queries, transaction);
}

/**
 * Deletes the caller's account with every membership, disabled ones included. The patients and
 * contacts that they entered belong to the practice, and stay.
 */
export async function handleDeleteAccount(context) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const account = await requireAccount(context, transaction);
    const members = await readDocuments(
      db.collection('members').where('authUserId', '==', account.id),
      transaction,
    );
    for (const member of members) {
      await requireNotLastAdmin(context, member, transaction);
    }
    const [pushReferences, therapistReferences] = await Promise.all([
      readMemberReferences(db, transaction, members, PUSH_COLLECTIONS),
      readMemberReferences(db, transaction, members, ['therapists']),
    ]);

    pushReferences.forEach(reference => transaction.delete(reference));
    for (const reference of therapistReferences) {
      transaction.update(reference, {
        memberId: null,
        ...buildSyncFields(account.memberId),
      });
    }
    for (const member of members) {
      transaction.delete(db.doc(`members/${member.id}`));
      writeAuditEntry(context, transaction, {
        member,
        action: 'account_deleted',
        entityId: member.id,
      });
    }
    writeAccountDeletion(context, transaction, account.id);
  });
}

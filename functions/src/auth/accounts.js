// An account maps an e-mail address to the opaque uid that Firebase Authentication knows, and to
// the address's current member document.
import { requireSignedIn } from '../common/access.js';
import {
  readDocument,
  readDocuments,
  serializeDocument,
} from '../common/documents.js';
import { createRejection } from '../common/errors.js';

export function findOrCreateAccount({ db, now }, email) {
  const accounts = db.collection('accounts');
  return db.runTransaction(async transaction => {
    const [existingAccount] = await readDocuments(
      accounts.where('email', '==', email).limit(1),
      transaction,
    );
    if (existingAccount) {
      return existingAccount;
    }
    const reference = accounts.doc();
    const account = { id: reference.id, email, memberId: null, createdAt: now };
    transaction.create(reference, serializeDocument(account));
    return account;
  });
}

/** Returns the caller's account. `transaction` is optional. */
export async function requireAccount(context, transaction) {
  const { uid } = requireSignedIn(context);
  const account = await readDocument(
    context.db.doc(`accounts/${uid}`),
    transaction,
  );
  if (!account) {
    throw createRejection(
      'unauthenticated',
      'unauthenticated',
      `uid ${uid} has no account`,
    );
  }
  return account;
}

/** Returns the account's member document in any status, or null. `transaction` is optional. */
export async function readAccountMember({ db }, account, transaction) {
  return (
    account.memberId &&
    readDocument(db.doc(`members/${account.memberId}`), transaction)
  );
}

/** An address is active in one practice at a time. */
export async function requireNoActiveMembership(context, account, transaction) {
  const member = await readAccountMember(context, account, transaction);
  if (member?.status === 'active') {
    throw createRejection(
      'failed-precondition',
      'already_in_practice',
      `uid ${account.id} already has an active membership`,
    );
  }
}

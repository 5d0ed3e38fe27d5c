import { queryPractice, readDocuments } from '../common/documents.js';
import { createRejection } from '../common/errors.js';

/**
 * Rejects with `last_admin` if `member` is the only active admin of their practice. Call it in the
 * transaction that demotes, disables or deletes them: the query locks every active admin, so two
 * concurrent changes cannot both pass.
 */
export async function requireNotLastAdmin({ db }, member, transaction) {
  const activeAdmins = await readDocuments(
    queryPractice(db, 'members', member.practiceId)
      .where('role', '==', 'admin')
      .where('status', '==', 'active'),
    transaction,
  );
  if (activeAdmins.length === 1 && activeAdmins[0].id === member.id) {
    throw createRejection(
      'failed-precondition',
      'last_admin',
      'At least one admin is required',
    );
  }
}

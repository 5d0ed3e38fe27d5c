import { writeAuditEntry } from '../common/audit.js';
import { writeTombstone } from '../common/tombstones.js';

/** Adds the deletion of a prescription or contact, its tombstone and its audit entry to `transaction`. */
export function writeChildDeletion(
  context,
  transaction,
  { member, collectionName, document, action },
) {
  const { db } = context;
  transaction.delete(db.doc(`${collectionName}/${document.id}`));
  writeTombstone(db, transaction, collectionName, document);
  writeAuditEntry(context, transaction, {
    member,
    action,
    entityId: document.id,
    patientId: document.patientId,
  });
}

import { serializeDocument } from './documents.js';

/**
 * Adds an audit entry to a transaction or batch. An entry holds ids and no personal data.
 *
 * @param {object} entry `member` performed `action` on `entityId`. `patientId` is set when the
 *   action concerns one patient. A given `id` makes the write idempotent.
 */
export function writeAuditEntry(
  { db, now },
  writer,
  { id, member, action, entityId, patientId = null, at = now },
) {
  const auditEntries = db.collection('audit');
  writer.set(
    id ? auditEntries.doc(id) : auditEntries.doc(),
    serializeDocument({
      practiceId: member.practiceId,
      memberId: member.id,
      action,
      entityId,
      patientId,
      at,
    }),
  );
}

/** Stores the audit entry of an action that has no other write, such as an export. */
export async function saveAuditEntry(context, entry) {
  const batch = context.db.batch();
  writeAuditEntry(context, batch, entry);
  await batch.commit();
}

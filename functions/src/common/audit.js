import { GrpcStatus } from 'firebase-admin/firestore';
import { serializeDocument } from './documents.js';

/**
 * Adds an audit entry to a transaction or batch. An entry holds ids and no personal data.
 *
 * @param {object} entry `member` performed `action` on `entityId`. `patientId` is set when the
 *   action concerns one patient. `id` is optional. An entry is never overwritten: the commit
 *   fails if `id` exists.
 */
export function writeAuditEntry(
  { db, now },
  writer,
  { id, member, action, entityId, patientId = null, at = now },
) {
  const auditEntries = db.collection('audit');
  writer.create(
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

/**
 * Stores the audit entry of an action that has no other write, such as an export. Repeating the
 * call with the same `entry.id` changes nothing.
 */
export async function saveAuditEntry(context, entry) {
  const batch = context.db.batch();
  writeAuditEntry(context, batch, entry);
  try {
    await batch.commit();
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
}

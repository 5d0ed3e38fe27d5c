import { GrpcStatus } from 'firebase-admin/firestore';
import { serializeDocument } from './documents.js';

function getEntryReference({ db }, { id }) {
  const auditEntries = db.collection('audit');
  return id ? auditEntries.doc(id) : auditEntries.doc();
}

function serializeEntry(
  { now },
  { member, action, entityId, patientId = null, at = now },
) {
  return serializeDocument({
    practiceId: member.practiceId,
    memberId: member.id,
    action,
    entityId,
    patientId,
    at,
  });
}

/**
 * Adds an audit entry to a transaction or batch. An entry holds ids and no personal data.
 *
 * @param {object} entry `member` performed `action` on `entityId`. `patientId` is set when the
 *   action concerns one patient. Writes with the same `id` leave one entry, the last.
 */
export function writeAuditEntry(context, writer, entry) {
  writer.set(getEntryReference(context, entry), serializeEntry(context, entry));
}

/**
 * Stores the audit entry of an action that has no other write, such as a read or an export. An
 * existing entry with the same `id` stays unchanged.
 */
export async function saveAuditEntry(context, entry) {
  try {
    await getEntryReference(context, entry).create(
      serializeEntry(context, entry),
    );
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
}

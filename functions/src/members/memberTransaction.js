import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import { createRejection, parseInput } from '../common/errors.js';

export const memberInputSchema = z.object({ memberId: documentIdSchema });

/**
 * Runs an admin's change to the member `input.memberId` in one transaction with the access check
 * and the audit entry for `action`. Returns the result of `applyChange`.
 */
export function runMemberTransaction(
  context,
  { input, schema = memberInputSchema, action },
  applyChange,
) {
  return context.db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    const values = parseInput(schema, input);
    const reference = context.db.doc(`members/${values.memberId}`);
    const member = await requireDocument(admin, reference, transaction);
    const result = await applyChange({
      transaction,
      admin,
      member,
      reference,
      values,
    });
    writeAuditEntry(context, transaction, {
      member: admin,
      action,
      entityId: member.id,
    });
    return result;
  });
}

export function requireStatus(member, expectedStatus) {
  if (member.status !== expectedStatus) {
    throw createRejection(
      'failed-precondition',
      'member_status_changed',
      `memberId ${member.id} has status ${member.status}, expected ${expectedStatus}`,
    );
  }
}

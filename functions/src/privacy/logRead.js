import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireActiveMember } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import { parseInput } from '../common/errors.js';

const inputSchema = z.object({
  id: documentIdSchema,
  patientId: documentIdSchema,
  readAt: z.int().positive(),
});

/** The patient is not looked up: an offline read can arrive after a move or a deletion. */
export async function handleLogRead(context, input) {
  const member = await requireActiveMember(context);
  const { id, patientId, readAt } = parseInput(inputSchema, input);
  await saveAuditEntry(context, {
    id: `${member.id}_${id}`,
    member,
    action: 'patient_read',
    entityId: patientId,
    patientId,
    at: Math.min(readAt, context.now),
  });
}

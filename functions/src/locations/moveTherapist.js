import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { isAssigned } from '@nextword/domain/patientStates';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import { queryPractice, readDocuments } from '../common/documents.js';
import { createRejection, parseInput } from '../common/errors.js';
import { writeTombstone } from '../common/tombstones.js';
import { requireActiveLocation } from './activeLocation.js';
import { moveDocument } from './moveDocument.js';

const inputSchema = z.object({
  therapistId: documentIdSchema,
  locationId: documentIdSchema,
});

async function requireNoAssignedPatients(db, therapist, transaction) {
  const patients = await readDocuments(
    queryPractice(db, 'patients', therapist.practiceId)
      .where('therapistId', '==', therapist.id)
      .select('state'),
    transaction,
  );
  const assignedCount = patients.filter(isAssigned).length;
  if (assignedCount > 0) {
    throw createRejection(
      'failed-precondition',
      'therapist_has_patients',
      `therapistId ${therapist.id} has assignedCount ${assignedCount}`,
      { count: assignedCount },
    );
  }
}

export async function handleMoveTherapist(context, input) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    const { therapistId, locationId } = parseInput(inputSchema, input);
    const reference = db.doc(`therapists/${therapistId}`);
    const therapist = await requireDocument(admin, reference, transaction);
    if (therapist.locationId === locationId) {
      return;
    }
    await requireActiveLocation(
      admin,
      db.doc(`locations/${locationId}`),
      transaction,
    );
    await requireNoAssignedPatients(db, therapist, transaction);

    moveDocument(transaction, reference, locationId);
    writeTombstone(db, transaction, 'therapists', therapist);
    writeAuditEntry(context, transaction, {
      member: admin,
      action: 'therapist_moved',
      entityId: therapistId,
    });
  });
}

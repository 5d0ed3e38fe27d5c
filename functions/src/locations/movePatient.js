import { classifyMutation } from '@nextword/domain/conflicts';
import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { canChangeLocation } from '@nextword/domain/patientStates';
import { PATIENT_CHILD_COLLECTIONS } from '@nextword/domain/tombstones';
import { z } from 'zod';
import { requireActiveMember, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import {
  buildSyncFields,
  queryPatientRecords,
  readReferences,
} from '../common/documents.js';
import { createRejection, parseInput } from '../common/errors.js';
import { writeTombstone } from '../common/tombstones.js';
import { requireActiveLocation } from './activeLocation.js';
import { moveDocument } from './moveDocument.js';

const inputSchema = z.object({
  mutationId: documentIdSchema,
  patientId: documentIdSchema,
  locationId: documentIdSchema,
  baseUpdatedAt: z.number().nonnegative(),
  previousMutationIds: z.array(z.string()),
});

/** Replays a queued move. Returns `{ status }`: 'committed' or 'conflict'. */
export function handleMovePatient(context, input) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const member = await requireActiveMember(context, transaction);
    const { mutationId, patientId, locationId, ...base } = parseInput(
      inputSchema,
      input,
    );
    const reference = db.doc(`patients/${patientId}`);
    const patient = await requireDocument(member, reference, transaction);
    const classification = classifyMutation(
      { id: mutationId, fields: { locationId }, ...base },
      patient,
    );
    if (classification !== 'writable') {
      return { status: classification };
    }
    if (!canChangeLocation(patient)) {
      throw createRejection(
        'failed-precondition',
        'patient_assigned',
        `patientId ${patientId} has state ${patient.state}`,
      );
    }
    await requireActiveLocation(
      member,
      db.doc(`locations/${locationId}`),
      transaction,
    );
    const childReferences = await readReferences(
      PATIENT_CHILD_COLLECTIONS.map(collectionName =>
        queryPatientRecords(db, collectionName, patient),
      ),
      transaction,
    );

    transaction.update(reference, {
      locationId,
      ...buildSyncFields(member.id, mutationId),
    });
    for (const childReference of childReferences) {
      moveDocument(transaction, childReference, locationId);
    }
    writeTombstone(db, transaction, 'patients', patient);
    writeAuditEntry(context, transaction, {
      member,
      action: 'patient_moved',
      entityId: patientId,
      patientId,
    });
    return { status: 'committed' };
  });
}

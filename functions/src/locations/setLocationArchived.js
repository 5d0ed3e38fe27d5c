import { PATIENT_STATES } from '@nextword/domain/constants';
import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import { buildSyncFields, queryPractice } from '../common/documents.js';
import { createRejection, parseInput } from '../common/errors.js';
import { readOtherLocations } from './otherLocations.js';

const UNARCHIVED_STATES = PATIENT_STATES.filter(state => state !== 'archived');

const inputSchema = z.object({
  locationId: documentIdSchema,
  archived: z.boolean(),
});

function queryLocation(db, collectionName, { id, practiceId }) {
  return queryPractice(db, collectionName, practiceId).where(
    'locationId',
    '==',
    id,
  );
}

async function requireArchivable(db, location, transaction) {
  const otherLocations = await readOtherLocations(db, location, transaction);
  if (otherLocations.every(({ archived }) => archived)) {
    throw createRejection(
      'failed-precondition',
      'last_location',
      `locationId ${location.id} is the only active location`,
    );
  }
  const snapshot = await transaction.get(
    queryLocation(db, 'patients', location)
      .where('state', 'in', UNARCHIVED_STATES)
      .count(),
  );
  const { count } = snapshot.data();
  if (count > 0) {
    throw createRejection(
      'failed-precondition',
      'location_has_patients',
      `locationId ${location.id} has ${count} patients that are not archived`,
      { count },
    );
  }
}

/** Their weekly slots would otherwise still count in the figures for all locations. */
async function deactivateTherapists(db, admin, location, transaction) {
  const snapshot = await transaction.get(
    queryLocation(db, 'therapists', location).where('active', '==', true),
  );
  for (const therapist of snapshot.docs) {
    transaction.update(therapist.ref, {
      active: false,
      ...buildSyncFields(admin.id),
    });
  }
}

/** Members keep an archived location in locationIds, so restoring it restores their access. */
export async function handleSetLocationArchived(context, input) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    const { locationId, archived } = parseInput(inputSchema, input);
    const reference = db.doc(`locations/${locationId}`);
    const location = await requireDocument(admin, reference, transaction);
    if (location.archived === archived) {
      return;
    }
    if (archived) {
      await requireArchivable(db, location, transaction);
      await deactivateTherapists(db, admin, location, transaction);
    }
    transaction.update(reference, { archived });
    writeAuditEntry(context, transaction, {
      member: admin,
      action: archived ? 'location_archived' : 'location_restored',
      entityId: locationId,
    });
  });
}

import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import {
  isLocationNameUnique,
  locationNameSchema,
} from '@nextword/domain/locationSchema';
import { z } from 'zod';
import { requireAdmin, requireDocument } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import { createRejection, parseInput } from '../common/errors.js';
import { readOtherLocations } from './otherLocations.js';

const addInputSchema = z.object({ name: locationNameSchema });
const renameInputSchema = addInputSchema.extend({
  locationId: documentIdSchema,
});

async function requireUniqueName(db, location, transaction) {
  const otherLocations = await readOtherLocations(db, location, transaction);
  if (!isLocationNameUnique(location.name, otherLocations)) {
    throw createRejection(
      'already-exists',
      'location_name_taken',
      `name is not unique in practiceId ${location.practiceId}`,
    );
  }
}

/** Returns `{ locationId }`. */
export function handleAddLocation(context, input) {
  const { db } = context;
  const reference = db.collection('locations').doc();
  return db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    const { name } = parseInput(addInputSchema, input);
    const fields = { practiceId: admin.practiceId, name, archived: false };
    await requireUniqueName(db, { id: reference.id, ...fields }, transaction);

    transaction.create(reference, fields);
    writeAuditEntry(context, transaction, {
      member: admin,
      action: 'location_added',
      entityId: reference.id,
    });
    return { locationId: reference.id };
  });
}

export async function handleRenameLocation(context, input) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const admin = await requireAdmin(context, transaction);
    const { locationId, name } = parseInput(renameInputSchema, input);
    const reference = db.doc(`locations/${locationId}`);
    const location = await requireDocument(admin, reference, transaction);
    await requireUniqueName(db, { ...location, name }, transaction);

    transaction.update(reference, { name });
    writeAuditEntry(context, transaction, {
      member: admin,
      action: 'location_renamed',
      entityId: locationId,
    });
  });
}

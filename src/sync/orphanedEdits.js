// An edit is orphaned when its document was deleted or is no longer accessible to the member.
import { hasLocationAccess } from '@nextword/domain/access';
import { getTombstoneId } from '@nextword/domain/tombstones';
import { AppError } from '../utils/AppError';
import { isPatientChild } from './mutations';

async function hasServerTombstone(api, tombstoneId) {
  try {
    return Boolean(await api.getDocument('tombstones', tombstoneId));
  } catch (error) {
    // The rules allow reading a missing document, so a denied one exists.
    if (error.code === 'permission_denied') {
      return true;
    }
    throw error;
  }
}

/** Checks every location, because a document can have been moved before it was deleted. */
async function hasAnyServerTombstone({ api, localData }, entityId) {
  const locationIds = [...localData.store.getState().tables.locations.keys()];
  const results = await Promise.all(
    locationIds.map(locationId =>
      hasServerTombstone(api, getTombstoneId(entityId, locationId)),
    ),
  );
  return results.includes(true);
}

async function findRemovalReason(
  connection,
  { collectionName, id, locationId },
) {
  const { api, member } = connection;
  try {
    if (await api.getDocument(collectionName, id)) {
      return null;
    }
  } catch (error) {
    if (error.code === 'permission_denied') {
      return 'access_lost';
    }
    throw error;
  }
  if (await hasAnyServerTombstone(connection, id)) {
    return 'deleted';
  }
  // The document was never created. Only a patient's child follows its patient to another location.
  return isPatientChild({ collectionName }) ||
    hasLocationAccess(member, locationId)
    ? null
    : 'access_lost';
}

/** Asks the server about the edit's target. Returns 'deleted', 'access_lost' or null. */
export async function findOrphanReason(
  connection,
  { collectionName, documentId, patientId, locationId },
) {
  const patientReason = isPatientChild({ collectionName })
    ? await findRemovalReason(connection, {
        collectionName: 'patients',
        id: patientId,
        locationId,
      })
    : null;
  return (
    patientReason ??
    findRemovalReason(connection, {
      collectionName,
      id: documentId,
      locationId,
    })
  );
}

/**
 * Keeps a retried create from restoring a deleted prescription or contact. The rules look for its
 * tombstone only at the patient's current location, which is not enough after a move.
 */
export async function requireUndeletedChild(connection, mutation) {
  const { type, collectionName, documentId, patientId } = mutation;
  if (type !== 'create' || !isPatientChild(mutation)) {
    return;
  }
  const { tombstones } = connection.localData.store.getState().tables;
  const hasPatientMoved = [...tombstones.values()].some(
    tombstone => tombstone.entityId === patientId,
  );
  if (
    hasPatientMoved &&
    (await findOrphanReason(connection, mutation)) === 'deleted'
  ) {
    throw new AppError(
      'not_found',
      `Document ${collectionName}/${documentId} was deleted`,
    );
  }
}

/** Removes the edit and leaves a notice that holds none of its content. */
export function dropOrphanedEdit(
  draft,
  { id, collectionName, createdAt },
  reason,
) {
  draft.remove('mutations', id);
  draft.remove('reviewItems', id);
  draft.put('notices', { id, collectionName, reason, createdAt });
}

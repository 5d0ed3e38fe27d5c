// An edit is orphaned when its document was deleted or is no longer accessible to the member.
import { hasLocationAccess } from '@nextword/domain/access';
import { getTombstoneId } from '@nextword/domain/tombstones';

async function findRemovalReason(
  { api, member },
  { collectionName, id, locationId },
) {
  try {
    if (await api.getDocument(collectionName, id)) {
      return null;
    }
    if (await api.getDocument('tombstones', getTombstoneId(id, locationId))) {
      return 'deleted';
    }
  } catch (error) {
    if (error.code === 'permission_denied') {
      return 'access_lost';
    }
    throw error;
  }
  // The document was never created. Only a patient's child follows its patient to another location.
  const isBoundToLocation =
    collectionName === 'patients' || collectionName === 'therapists';
  return isBoundToLocation && !hasLocationAccess(member, locationId)
    ? 'access_lost'
    : null;
}

/** Asks the server about the edit's target. Returns 'deleted', 'access_lost' or null. */
export async function findOrphanReason(
  connection,
  { collectionName, documentId, patientId, locationId },
) {
  const isPatientChild = patientId !== null && patientId !== documentId;
  const patientReason = isPatientChild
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

/** Removes the edit and leaves a notice that holds none of its content. */
export function dropOrphanedEdit(draft, { id, collectionName }, reason) {
  draft.remove('mutations', id);
  draft.remove('reviewItems', id);
  draft.put('notices', { id, collectionName, reason, createdAt: Date.now() });
}

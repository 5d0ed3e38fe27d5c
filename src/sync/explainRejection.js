import { isAdmin } from '@nextword/domain/access';
import { isTransitionAllowed } from '@nextword/domain/patientStates';

/** Security rules give no reason for a denial. Returns the error code that the cache suggests. */
export function explainRejection(
  { collectionName, documentId, locationId, type, fields },
  tables,
  member,
) {
  const document = tables[collectionName].get(documentId);
  const currentLocationId = document?.locationId ?? locationId;

  if (collectionName === 'therapists' && !isAdmin(member)) {
    return 'admin_required';
  }
  if (
    (type === 'create' || fields.state) &&
    tables.locations.get(currentLocationId)?.archived
  ) {
    return 'location_archived';
  }
  if (
    fields.therapistId &&
    tables.therapists.get(fields.therapistId)?.locationId !== currentLocationId
  ) {
    return 'therapist_unavailable';
  }
  if (
    document &&
    fields.state &&
    !isTransitionAllowed(document.state, fields.state)
  ) {
    return 'state_changed';
  }
  return 'permission_denied';
}

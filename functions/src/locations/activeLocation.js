import { hasLocationAccess } from '@nextword/domain/access';
import { requireDocument } from '../common/access.js';
import { createRejection } from '../common/errors.js';

/** Returns a location that is not archived and to which `member` has access. */
export async function requireActiveLocation(member, reference, transaction) {
  const location = await requireDocument(member, reference, transaction);
  if (!hasLocationAccess(member, location.id)) {
    throw createRejection(
      'permission-denied',
      'location_not_granted',
      `memberId ${member.id} has no access to locationId ${location.id}`,
    );
  }
  if (location.archived) {
    throw createRejection(
      'failed-precondition',
      'location_archived',
      `locationId ${location.id} is archived`,
    );
  }
  return location;
}

export function requireActiveLocations(db, member, locationIds, transaction) {
  return Promise.all(
    locationIds.map(locationId =>
      requireActiveLocation(
        member,
        db.doc(`locations/${locationId}`),
        transaction,
      ),
    ),
  );
}

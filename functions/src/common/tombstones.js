import { getTombstoneId } from '@nextword/domain/tombstones';
import { FieldValue } from 'firebase-admin/firestore';

/**
 * Adds the tombstone that removes `document` from the phones that sync its current location.
 * A patient's tombstone also removes the patient's prescriptions and contacts.
 */
export function writeTombstone(db, writer, collectionName, document) {
  writer.set(
    db.doc(`tombstones/${getTombstoneId(document.id, document.locationId)}`),
    {
      practiceId: document.practiceId,
      locationId: document.locationId,
      collectionName,
      entityId: document.id,
      updatedAt: FieldValue.serverTimestamp(),
    },
  );
}

import { FieldValue } from 'firebase-admin/firestore';

/**
 * Keeps lastMutationId and updatedBy: the content is unchanged, so a queued edit of the document
 * must not conflict with the move.
 */
export function moveDocument(transaction, reference, locationId) {
  transaction.update(reference, {
    locationId,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

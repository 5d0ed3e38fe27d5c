const BATCH_SIZE = 500;

/** Their documents have `practiceId`, `memberId` and `patientId`. */
export const PUSH_COLLECTIONS = ['pushMessages', 'pushDeliveries'];

/** Deletes any number of documents, in batches. */
export async function deleteQueryResults(query) {
  let snapshot;
  do {
    snapshot = await query.select().limit(BATCH_SIZE).get();
    const batch = query.firestore.batch();
    snapshot.forEach(document => batch.delete(document.ref));
    await batch.commit();
  } while (snapshot.size === BATCH_SIZE);
}

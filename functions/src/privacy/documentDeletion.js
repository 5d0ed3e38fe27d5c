const BATCH_SIZE = 500;

/** Their documents have `practiceId`, `memberId` and `patientId`. */
export const PUSH_COLLECTIONS = ['pushMessages', 'pushDeliveries'];

/** Returns the references of the documents that match any of `queries`. */
export async function readReferences(queries, transaction) {
  const snapshots = await Promise.all(
    queries.map(query => transaction.get(query.select())),
  );
  return snapshots.flatMap(({ docs }) => docs.map(document => document.ref));
}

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

import { queryPractice, readDocuments } from '../common/documents.js';

/** Returns the locations of the same practice as `location`, archived ones included. */
export async function readOtherLocations(db, location, transaction) {
  const locations = await readDocuments(
    queryPractice(db, 'locations', location.practiceId),
    transaction,
  );
  return locations.filter(({ id }) => id !== location.id);
}

import { db } from '../../dev/services/adminSdk';

function containsAny(text, searchTexts) {
  return searchTexts.some(searchText => text.includes(searchText));
}

/** Scans every collection. Returns the paths of the documents that hold any of `searchTexts`. */
export async function findTextOnServer(searchTexts) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  return snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document =>
      containsAny(document.id + JSON.stringify(document.data()), searchTexts),
    )
    .map(document => document.ref.path);
}

/** Scans the phone's database and secure storage. Returns the records that hold any of `searchTexts`. */
export function findTextOnPhone({ device }, searchTexts) {
  return [
    ...device.database.dumpRecords().map(record => record.json),
    ...device.secureStorage.items.values(),
  ].filter(json => containsAny(json, searchTexts));
}

import { HOST, PORTS } from '../services/settings.js';

/**
 * Returns the index of each multi-field query that the Firestore emulator has run for `projectId`,
 * in the format of firestore.indexes.json. The report is undocumented:
 * https://github.com/firebase/firebase-tools/issues/2027
 */
export async function fetchUsedIndexes(projectId) {
  const response = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`indexUsage failed with status ${response.status}`);
  }
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    // The name ends in collectionGroups/<collection>/indexes/_.
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import { doc, onSnapshot } from 'firebase/firestore';
import { buildQuery } from './buildQuery';
import { convertError } from './errors';

/** Ignores fromCache snapshots: they are empty or incomplete while offline. */
function listenToServer(source, { onServerSnapshot, onDisconnect, onError }) {
  let isConnected = false;
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    snapshot => {
      const wasConnected = isConnected;
      isConnected = !snapshot.metadata.fromCache;
      if (isConnected) {
        onServerSnapshot(snapshot, { wasConnected });
      } else if (wasConnected) {
        onDisconnect?.();
      }
    },
    error => onError(convertError(error)),
  );
}

function getChangedSnapshots(querySnapshot) {
  return querySnapshot
    .docChanges()
    .filter(change => change.type !== 'removed')
    .map(change => change.doc);
}

/**
 * Each function takes the callbacks `onData`, `onError` and an optional `onDisconnect`, and returns
 * a function that stops the listener. A listener that reported an error has ended.
 */
export function createListenerApi(firestore) {
  return {
    listenToDocument: (collectionName, id, { onData, ...callbacks }) =>
      listenToServer(doc(firestore, collectionName, id), {
        ...callbacks,
        onServerSnapshot: snapshot => onData(deserializeSnapshot(snapshot)),
      }),

    /** Reports the whole result of the query on each change. */
    listenToQuery: (querySpec, { onData, ...callbacks }) =>
      listenToServer(buildQuery(firestore, querySpec), {
        ...callbacks,
        onServerSnapshot: snapshot =>
          onData(snapshot.docs.map(deserializeSnapshot)),
      }),

    /** Reports the documents that were added or modified. */
    listenToChanges: (querySpec, { onData, ...callbacks }) =>
      listenToServer(buildQuery(firestore, querySpec), {
        ...callbacks,
        onServerSnapshot(snapshot, { wasConnected }) {
          // docChanges() omits whatever arrived in an ignored snapshot.
          const snapshots = wasConnected
            ? getChangedSnapshots(snapshot)
            : snapshot.docs;
          onData(snapshots.map(deserializeSnapshot));
        },
      }),
  };
}

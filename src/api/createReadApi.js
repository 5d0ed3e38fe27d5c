import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import { doc, getDocFromServer } from 'firebase/firestore';
import {
  documentId,
  getDocs,
  limit,
  orderBy,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import { buildLiteQuery } from './buildQuery';
import { sendRequest } from './errors';

// The token keeps the timestamp's full precision: a batch gives many documents the same one.
function buildPageToken(snapshot, timestampField) {
  const { seconds, nanoseconds } = snapshot.get(timestampField);
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Pages use Firestore Lite: the full SDK indexes and caches each result, which is much slower. */
export function createReadApi(firestore, liteFirestore) {
  /** Returns the server's copy of a document, or null. getDoc can return an outdated copy. */
  async function getDocument(collectionName, id) {
    return deserializeSnapshot(
      await sendRequest(() =>
        getDocFromServer(doc(firestore, collectionName, id)),
      ),
    );
  }

  /** Returns `{ documents, nextPageToken }` in the order of `timestampField`. See buildQuery. */
  async function getPage(
    querySpec,
    { timestampField, direction = 'asc', pageSize, pageToken },
  ) {
    const constraints = [
      orderBy(timestampField, direction),
      orderBy(documentId(), direction),
      limit(pageSize),
    ];
    if (pageToken) {
      constraints.push(
        startAfter(
          new Timestamp(pageToken.seconds, pageToken.nanoseconds),
          pageToken.id,
        ),
      );
    }
    const { docs } = await sendRequest(() =>
      getDocs(buildLiteQuery(liteFirestore, querySpec, ...constraints)),
    );
    return {
      documents: docs.map(deserializeSnapshot),
      nextPageToken:
        docs.length === pageSize
          ? buildPageToken(docs.at(-1), timestampField)
          : null,
    };
  }

  return { getDocument, getPage };
}

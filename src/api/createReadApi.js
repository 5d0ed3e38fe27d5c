import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import {
  doc,
  documentId,
  getDoc,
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

/**
 * Reads use Firestore Lite, which always asks the server. The full SDK can answer from an open
 * listener, and it indexes and caches each result, which is much slower.
 */
export function createReadApi(liteFirestore, auth) {
  /** Unlike the full SDK, Lite would keep sending an ID token that the server has refused. */
  async function refreshRefusedToken(error) {
    if (error.code === 'unauthenticated') {
      await auth.currentUser?.getIdToken(true);
    }
    throw error;
  }

  /** Returns the document, or null if it does not exist. */
  async function getDocument(collectionName, id) {
    return deserializeSnapshot(
      await sendRequest(() =>
        getDoc(doc(liteFirestore, collectionName, id)).catch(
          refreshRefusedToken,
        ),
      ),
    );
  }

  /** Returns `{ documents, nextPageToken }` in the order of `timestampField`. See buildQuery. */
  async function getPage(
    querySpec,
    { timestampField, direction = 'asc', pageSize, pageToken, timeoutMs },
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
    const { docs } = await sendRequest(
      () =>
        getDocs(buildLiteQuery(liteFirestore, querySpec, ...constraints)).catch(
          refreshRefusedToken,
        ),
      timeoutMs,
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

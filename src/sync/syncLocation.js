import { MINUTE_MS } from '@nextword/domain/dates';
import { LOCATION_COLLECTIONS, putIfChanged, upsertDocuments } from './cache';
import { startListener } from './startListener';

const PAGE_SIZE = 1000;

// A page can be 2 MB. The heartbeat detects a connection that hangs sooner than this.
const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

// Commits can arrive out of timestamp order, by up to this much.
const CURSOR_OVERLAP_MS = MINUTE_MS;

function getCursor(tables, { locationId, collectionName }) {
  const id = `${locationId}/${collectionName}`;
  return (
    tables.cursors.get(id) ?? {
      id,
      locationId,
      updatedAt: 0,
      // A server time before the start of the last query that returned every document.
      queriedAt: 0,
      pageToken: null,
      isDownloaded: false,
    }
  );
}

export function isLocationDownloaded(tables, locationId) {
  return LOCATION_COLLECTIONS.every(
    collectionName =>
      getCursor(tables, { locationId, collectionName }).isDownloaded,
  );
}

function storeDocuments(draft, source, documents, cursorFields) {
  const cursor = getCursor(draft.tables, source);
  const updatedAt = documents.reduce(
    (latest, document) => Math.max(latest, document.updatedAt),
    cursor.updatedAt,
  );
  upsertDocuments(draft, source.collectionName, documents);
  putIfChanged(draft, 'cursors', { ...cursor, ...cursorFields, updatedAt });
}

/** Once a query has covered the overlap, it is not read again. It can hold a whole import. */
function getListenerStart({ updatedAt, queriedAt }) {
  return queriedAt > updatedAt + CURSOR_OVERLAP_MS
    ? updatedAt + 1
    : updatedAt - CURSOR_OVERLAP_MS;
}

async function syncCollection(connection, source, queriedAt) {
  const { api, localData, member, signal, writeSnapshot } = connection;
  const { locationId, collectionName } = source;
  const filters = [
    ['practiceId', '==', member.practiceId],
    ['locationId', '==', locationId],
  ];
  const readCursor = () => getCursor(localData.store.getState().tables, source);
  // The locations share a queue: all at once, their requests could all time out on a slow link.
  const enqueueRequest = connection.getPageQueue(collectionName);

  while (!readCursor().isDownloaded && !signal.aborted) {
    const { pageToken } = readCursor();
    const { documents, nextPageToken } = await enqueueRequest(() =>
      api.getPage(
        { collectionName, filters },
        {
          timestampField: 'updatedAt',
          pageSize: PAGE_SIZE,
          pageToken,
          timeoutMs: PAGE_TIMEOUT_MS,
        },
      ),
    );
    await writeSnapshot(draft =>
      storeDocuments(draft, source, documents, {
        ...(pageToken === null && { queriedAt }),
        pageToken: nextPageToken,
        isDownloaded: !nextPageToken,
      }),
    );
  }

  const cursorFilter = ['updatedAt', '>=', getListenerStart(readCursor())];
  await startListener(
    connection,
    callbacks =>
      api.listenToChanges(
        { collectionName, filters: [...filters, cursorFilter] },
        callbacks,
      ),
    (draft, documents) =>
      storeDocuments(draft, source, documents, { queriedAt }),
  );
}

/**
 * Downloads a location page by page the first time, and then listens to its changes.
 * `queriedAt` is a server time that has passed.
 */
export function syncLocation(connection, locationId, queriedAt) {
  return Promise.all(
    LOCATION_COLLECTIONS.map(collectionName =>
      syncCollection(connection, { locationId, collectionName }, queriedAt),
    ),
  );
}

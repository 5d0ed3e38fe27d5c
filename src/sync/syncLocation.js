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

function buildLocationFilters({ member }, { locationId }) {
  return [
    ['practiceId', '==', member.practiceId],
    ['locationId', '==', locationId],
  ];
}

function readCursor({ localData }, source) {
  return getCursor(localData.store.getState().tables, source);
}

/** Resolves with null if the connection has ended before the request leaves its queue. */
function fetchPage(connection, source, pageToken) {
  const { collectionName } = source;
  // The locations share a queue: all at once, their requests could all time out on a slow link.
  const enqueueRequest = connection.getPageQueue(collectionName);
  return enqueueRequest(async () => {
    if (connection.signal.aborted) {
      return null;
    }
    const page = await connection.api.getPage(
      { collectionName, filters: buildLocationFilters(connection, source) },
      {
        timestampField: 'updatedAt',
        pageSize: PAGE_SIZE,
        pageToken,
        timeoutMs: PAGE_TIMEOUT_MS,
      },
    );
    return { ...page, isFirst: pageToken === null };
  });
}

/** Continues after the last stored page. Requests each page while the previous one is stored. */
async function downloadCollection(connection, source, queriedAt) {
  const storePage = ({ documents, nextPageToken, isFirst }) =>
    connection.writeSnapshot(draft =>
      storeDocuments(draft, source, documents, {
        ...(isFirst && { queriedAt }),
        pageToken: nextPageToken,
        isDownloaded: !nextPageToken,
      }),
    );

  const { pageToken } = readCursor(connection, source);
  let page = await fetchPage(connection, source, pageToken);
  while (page) {
    [page] = await Promise.all([
      page.nextPageToken && fetchPage(connection, source, page.nextPageToken),
      storePage(page),
    ]);
  }
}

async function syncCollection(connection, source, queriedAt) {
  if (!readCursor(connection, source).isDownloaded) {
    await downloadCollection(connection, source, queriedAt);
  }

  const filters = [
    ...buildLocationFilters(connection, source),
    ['updatedAt', '>=', getListenerStart(readCursor(connection, source))],
  ];
  await startListener(
    connection,
    callbacks =>
      connection.api.listenToChanges(
        { collectionName: source.collectionName, filters },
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

import { MINUTE_MS } from '@nextword/domain/dates';
import { LOCATION_COLLECTIONS, putIfChanged, upsertDocuments } from './cache';
import { startListener } from './startListener';

const PAGE_SIZE = 200;

// Commits can arrive out of timestamp order, so a listener starts this far before its cursor.
const CURSOR_OVERLAP_MS = MINUTE_MS;

function getCursor(tables, { locationId, collectionName }) {
  const id = `${locationId}/${collectionName}`;
  return (
    tables.cursors.get(id) ?? {
      id,
      locationId,
      updatedAt: 0,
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

async function syncCollection(connection, source) {
  const { api, localData, member, signal, writeSnapshot } = connection;
  const { locationId, collectionName } = source;
  const filters = [
    ['practiceId', '==', member.practiceId],
    ['locationId', '==', locationId],
  ];
  const readCursor = () => getCursor(localData.store.getState().tables, source);

  while (!readCursor().isDownloaded && !signal.aborted) {
    const { documents, nextPageToken } = await api.getPage(
      { collectionName, filters },
      {
        timestampField: 'updatedAt',
        pageSize: PAGE_SIZE,
        pageToken: readCursor().pageToken,
      },
    );
    await writeSnapshot(draft =>
      storeDocuments(draft, source, documents, {
        pageToken: nextPageToken,
        isDownloaded: !nextPageToken,
      }),
    );
  }

  const cursorFilter = [
    'updatedAt',
    '>=',
    readCursor().updatedAt - CURSOR_OVERLAP_MS,
  ];
  await startListener(
    connection,
    callbacks =>
      api.listenToChanges(
        { collectionName, filters: [...filters, cursorFilter] },
        callbacks,
      ),
    (draft, documents) => storeDocuments(draft, source, documents),
  );
}

/** Downloads a location page by page the first time, and then listens to its changes. */
export function syncLocation(connection, locationId) {
  return Promise.all(
    LOCATION_COLLECTIONS.map(collectionName =>
      syncCollection(connection, { locationId, collectionName }),
    ),
  );
}

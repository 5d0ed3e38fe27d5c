import { hasLocationAccess } from '@nextword/domain/access';
import {
  getTombstoneId,
  PATIENT_CHILD_COLLECTIONS,
} from '@nextword/domain/tombstones';
import isEqual from 'lodash/isEqual';

/** The collections that are synced per location. */
export const LOCATION_COLLECTIONS = [
  'patients',
  'therapists',
  'prescriptions',
  'contacts',
  'tombstones',
];

/** A tombstone removes a document, or its patient's children, at its location unless it is newer. */
function hasTombstone(tables, document) {
  return [document.id, document.patientId].some(entityId => {
    const tombstone =
      entityId &&
      tables.tombstones.get(getTombstoneId(entityId, document.locationId));
    return tombstone && tombstone.updatedAt >= document.updatedAt;
  });
}

function isNewerThanCache(tables, collectionName, document) {
  const cached = tables[collectionName].get(document.id);
  return !cached || document.updatedAt > cached.updatedAt;
}

function applyTombstones(draft, tombstones) {
  const entityIds = new Set(tombstones.map(tombstone => tombstone.entityId));
  const isRemoved = document =>
    (entityIds.has(document.id) || entityIds.has(document.patientId)) &&
    hasTombstone(draft.tables, document);
  for (const collectionName of [
    'patients',
    'therapists',
    ...PATIENT_CHILD_COLLECTIONS,
  ]) {
    draft.removeWhere(collectionName, isRemoved);
  }
}

/** Stores server documents of one of LOCATION_COLLECTIONS, in whatever order they arrive. */
export function upsertDocuments(draft, collectionName, documents) {
  const newDocuments = documents.filter(
    document =>
      isNewerThanCache(draft.tables, collectionName, document) &&
      !hasTombstone(draft.tables, document),
  );
  newDocuments.forEach(document => draft.put(collectionName, document));
  if (collectionName === 'tombstones' && newDocuments.length > 0) {
    applyTombstones(draft, newDocuments);
  }
}

/** Stores a record unless it is unchanged, so that selectors keep their results. */
export function putIfChanged(draft, tableName, record) {
  if (!isEqual(draft.tables[tableName].get(record.id), record)) {
    draft.put(tableName, record);
  }
}

/** Replaces the cached copy of a collection that is listened to whole. */
export function replaceDocuments(draft, collectionName, documents) {
  const ids = new Set(documents.map(document => document.id));
  draft.removeWhere(collectionName, cached => !ids.has(cached.id));
  documents.forEach(document => putIfChanged(draft, collectionName, document));
}

/** Cursors are removed with their documents, so a location that is granted again returns whole. */
export function removeInaccessibleDocuments(draft, member) {
  for (const tableName of [...LOCATION_COLLECTIONS, 'cursors']) {
    draft.removeWhere(
      tableName,
      record => !hasLocationAccess(member, record.locationId),
    );
  }
}

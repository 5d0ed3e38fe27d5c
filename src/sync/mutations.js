// A mutation is one queued edit. Its `type` is 'create', 'update' or 'move'.
import { PATIENT_CHILD_COLLECTIONS } from '@nextword/domain/tombstones';
import { weakMapMemoize } from 'reselect';

/** Returns the ids of the last write and of the unsent ones in this copy of a document. */
export function getMutationIds({ lastMutationId, unsentMutationIds = [] }) {
  return [lastMutationId, ...unsentMutationIds].filter(Boolean);
}

/**
 * `document` is the one that the user saw when they began the edit, with its unsent changes.
 * `laterMutations` are their own edits of it since then.
 */
export function buildMutation({
  id,
  type,
  collectionName,
  document,
  fields,
  laterMutations = [],
}) {
  return {
    id,
    type,
    collectionName,
    documentId: document.id,
    patientId:
      collectionName === 'patients'
        ? document.id
        : (document.patientId ?? null),
    locationId: document.locationId,
    fields,
    baseUpdatedAt: document.updatedAt ?? 0,
    previousMutationIds: [
      ...getMutationIds(document),
      ...laterMutations.map(mutation => mutation.id),
    ],
    createdAt: Date.now(),
  };
}

// Memoized, so that the row of an unsent document does not render again on each other edit.
const applyMutation = weakMapMemoize(
  ({ id, documentId, fields }, document) => ({
    ...document,
    ...fields,
    id: documentId,
    unsentMutationIds: [...(document?.unsentMutationIds ?? []), id],
  }),
);

/** Returns the cached `documents` of a collection with its queued `mutations` applied. */
export function applyMutations(documents, mutations) {
  if (mutations.length === 0) {
    return documents;
  }
  const result = documents.copy();
  for (const mutation of mutations) {
    const document = result.get(mutation.documentId);
    if (document || mutation.type === 'create') {
      result.set(mutation.documentId, applyMutation(mutation, document));
    }
  }
  return result;
}

export function isPatientChild({ collectionName }) {
  return PATIENT_CHILD_COLLECTIONS.includes(collectionName);
}

/** Returns the edits that cannot succeed without the rejected create `reviewItem`, in order. */
export function findDependentEdits({ reviewItems, mutations }, reviewItem) {
  if (reviewItem.type !== 'create') {
    return [];
  }
  return [...reviewItems.values(), ...mutations.values()].filter(
    edit =>
      edit.id !== reviewItem.id &&
      [edit.documentId, edit.patientId].includes(reviewItem.documentId),
  );
}

export function hasUnsentChanges(document) {
  return document.unsentMutationIds !== undefined;
}

// A mutation is one queued edit. Its `type` is 'create', 'update' or 'move'.

/** `document` is the one that the user saw when they began the edit, with its unsent changes. */
export function buildMutation({ id, type, collectionName, document, fields }) {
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
      document.lastMutationId,
      ...(document.unsentMutationIds ?? []),
    ].filter(Boolean),
    createdAt: Date.now(),
  };
}

/** Returns the cached `documents` of a collection with its queued `mutations` applied. */
export function applyMutations(documents, mutations) {
  if (mutations.length === 0) {
    return documents;
  }
  const result = new Map(documents);
  for (const { id, type, documentId, fields } of mutations) {
    const document = result.get(documentId);
    if (document || type === 'create') {
      const unsentMutationIds = [...(document?.unsentMutationIds ?? []), id];
      result.set(documentId, {
        ...document,
        ...fields,
        id: documentId,
        unsentMutationIds,
      });
    }
  }
  return result;
}

export function hasUnsentChanges(document) {
  return document.unsentMutationIds !== undefined;
}

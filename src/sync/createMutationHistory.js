import { getMutationIds } from './mutations';

/**
 * Records the mutations of this launch. A form that is saved twice, or an Undo button, holds a copy
 * of the document from before the member's own edit, and must not conflict with that edit.
 */
export function createMutationHistory() {
  const mutationsByDocumentId = new Map();

  function addMutation(mutation) {
    if (mutation.type !== 'create') {
      const mutations = mutationsByDocumentId.get(mutation.documentId) ?? [];
      mutationsByDocumentId.set(mutation.documentId, [...mutations, mutation]);
    }
  }

  /** Returns the mutations that build on this copy of a document and on nobody else's write. */
  function findLaterMutations(document) {
    const knownIds = new Set(getMutationIds(document));
    const laterMutations = [];
    for (const mutation of mutationsByDocumentId.get(document.id) ?? []) {
      if (
        !knownIds.has(mutation.id) &&
        mutation.previousMutationIds.every(id => knownIds.has(id))
      ) {
        knownIds.add(mutation.id);
        laterMutations.push(mutation);
      }
    }
    return laterMutations;
  }

  return { addMutation, findLaterMutations };
}

import { completeStateFields } from '@nextword/domain/conflicts';
import { AppError } from '../utils/AppError';
import {
  applyMutations,
  buildMutation,
  findDependentEdits,
  isPatientChild,
} from './mutations';

/** Selectors cannot read a draft: they memoize on tables that the draft changes in place. */
function requireCurrentDocument({ tables }, collectionName, id) {
  const mutations = [...tables.mutations.values()].filter(
    mutation => mutation.documentId === id,
  );
  const document = applyMutations(tables[collectionName], mutations).get(id);
  if (!document) {
    throw new AppError(
      'not_found',
      `Document ${collectionName}/${id} is not cached`,
    );
  }
  return document;
}

/** Returns the `document` and `fields` with which `edit` applies to the current data. */
function rebaseEdit(draft, edit) {
  const { type, collectionName, documentId, patientId } = edit;
  if (type !== 'create') {
    return {
      document: requireCurrentDocument(draft, collectionName, documentId),
      fields: completeStateFields(edit.fields),
    };
  }
  const { locationId } = isPatientChild(edit)
    ? requireCurrentDocument(draft, 'patients', patientId)
    : edit.fields;
  const fields = { ...edit.fields, locationId };
  return { document: { ...fields, id: documentId }, fields };
}

/** Removes a review item and the edits that depend on it, and returns them in order. */
function takeEdits(draft, reviewItemId) {
  const reviewItem = draft.tables.reviewItems.get(reviewItemId);
  const edits = reviewItem
    ? [reviewItem, ...findDependentEdits(draft.tables, reviewItem)]
    : [];
  for (const { id } of edits) {
    draft.remove('reviewItems', id);
    draft.remove('mutations', id);
  }
  return edits;
}

/** The actions of the review list. A rejected create takes its dependent edits along. */
export function createReviewActions({ api, localData }) {
  function requeueEdit(draft, edit) {
    const { type, collectionName } = edit;
    draft.put(
      'mutations',
      buildMutation({
        id: api.generateId(),
        type,
        collectionName,
        ...rebaseEdit(draft, edit),
      }),
    );
  }

  /** Queues a review item again, on top of the current document. */
  function reapplyReviewItem(reviewItemId, correctedFields = {}) {
    return localData.update(draft => {
      const [reviewItem, ...dependentEdits] = takeEdits(draft, reviewItemId);
      if (reviewItem) {
        const fields = { ...reviewItem.fields, ...correctedFields };
        requeueEdit(draft, { ...reviewItem, fields });
        dependentEdits.forEach(edit => requeueEdit(draft, edit));
      }
    });
  }

  function discardReviewItem(reviewItemId) {
    return localData.update(draft => takeEdits(draft, reviewItemId));
  }

  function dismissNotices(noticeIds) {
    return localData.update(draft =>
      noticeIds.forEach(id => draft.remove('notices', id)),
    );
  }

  return { reapplyReviewItem, discardReviewItem, dismissNotices };
}

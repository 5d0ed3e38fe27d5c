import { getChangedFields } from '@nextword/domain/conflicts';
import isEmpty from 'lodash/isEmpty';
import { selectDocument } from '../store/documentSelectors';
import { AppError } from '../utils/AppError';
import { buildMutation } from './mutations';

/**
 * The write path of patients, prescriptions, contacts and therapists, online and offline.
 *
 * Each function stores its mutation and resolves with `{ documentId, status }`. The status is
 * 'queued' unless the option `waitForServer` is set and the server answers within SAVE_TIMEOUT_MS:
 * then it is 'committed' or 'conflict', or the promise rejects with the server's reason.
 */
export function createMutationQueue({ api, localData, resultWaiters }) {
  const { store } = localData;

  async function enqueueMutation(edit, { waitForServer = false } = {}) {
    const mutation = buildMutation({ ...edit, id: api.generateId() });
    await localData.update(draft => draft.put('mutations', mutation));

    const shouldWait =
      waitForServer && store.getState().connectionStatus !== 'offline';
    const { status, error } = shouldWait
      ? await resultWaiters.waitForResult(mutation.id)
      : { status: 'queued' };
    if (error) {
      throw error;
    }
    return { documentId: mutation.documentId, status };
  }

  /** `fields` holds every field except practiceId, updatedAt, updatedBy and lastMutationId. */
  function createDocument(collectionName, fields, options) {
    const document = { ...fields, id: api.generateId() };
    return enqueueMutation(
      { type: 'create', collectionName, document, fields },
      options,
    );
  }

  /** `document` is the copy that the user saw: a form passes the one that it opened with. */
  async function updateDocument(collectionName, document, values, options) {
    const fields = getChangedFields(document, values);
    if (isEmpty(fields)) {
      return { documentId: document.id, status: 'committed' };
    }
    return enqueueMutation(
      { type: 'update', collectionName, document, fields },
      options,
    );
  }

  function movePatient(patient, locationId, options) {
    return enqueueMutation(
      {
        type: 'move',
        collectionName: 'patients',
        document: patient,
        fields: { locationId },
      },
      options,
    );
  }

  /** Queues a review item again, on top of the current document. */
  function reapplyReviewItem(reviewItemId, correctedFields = {}) {
    return localData.update(draft => {
      const reviewItem = draft.tables.reviewItems.get(reviewItemId);
      if (!reviewItem) {
        return;
      }
      const { type, collectionName, documentId } = reviewItem;
      const fields = { ...reviewItem.fields, ...correctedFields };
      const document =
        type === 'create'
          ? { ...fields, id: documentId }
          : selectDocument(store.getState(), collectionName, documentId);
      if (!document) {
        throw new AppError(
          'not_found',
          `Document ${collectionName}/${documentId} is not cached`,
        );
      }
      draft.remove('reviewItems', reviewItemId);
      draft.put(
        'mutations',
        buildMutation({
          id: api.generateId(),
          type,
          collectionName,
          document,
          fields,
        }),
      );
    });
  }

  function discardReviewItem(reviewItemId) {
    return localData.update(draft => draft.remove('reviewItems', reviewItemId));
  }

  return {
    createDocument,
    updateDocument,
    movePatient,
    reapplyReviewItem,
    discardReviewItem,
  };
}

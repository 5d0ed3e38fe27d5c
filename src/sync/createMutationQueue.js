import { getChangedFields } from '@nextword/domain/conflicts';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { createMutationHistory } from './createMutationHistory';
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
  const history = createMutationHistory();

  async function enqueueMutation(edit, { waitForServer = false } = {}) {
    const mutation = buildMutation({
      ...edit,
      id: api.generateId(),
      laterMutations: history.findLaterMutations(edit.document),
    });
    history.addMutation(mutation);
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
    // `document` is outdated in these fields, so an equal value can still be a change.
    const outdatedFieldNames = history
      .findLaterMutations(document)
      .flatMap(mutation => Object.keys(mutation.fields));
    const fields = {
      ...pick(values, outdatedFieldNames),
      ...getChangedFields(document, values),
    };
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

  return { createDocument, updateDocument, movePatient };
}

import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { WAITING_STATE_FIELDS } from './patientStates.js';

/** Returns the entries of `fields` whose values differ from those of `document`. */
export function getChangedFields(document, fields) {
  return pickBy(
    fields,
    (value, fieldName) => !isEqual(value, document[fieldName]),
  );
}

/**
 * Compares a queued update with the server's copy of its document.
 *
 * @returns {string} 'committed' when there is nothing left to write, 'conflict' when another
 *   writer changed the document after `mutation.baseUpdatedAt`, otherwise 'writable'.
 */
export function classifyMutation(mutation, serverDocument) {
  const { lastMutationId, updatedAt } = serverDocument;
  const changedFields = getChangedFields(serverDocument, mutation.fields);
  if (
    lastMutationId === mutation.id ||
    Object.keys(changedFields).length === 0
  ) {
    return 'committed';
  }
  // previousMutationIds lists the writes that the user saw, their own unsent ones included.
  const isKnownWrite = mutation.previousMutationIds.includes(lastMutationId);
  return updatedAt > mutation.baseUpdatedAt && !isKnownWrite
    ? 'conflict'
    : 'writable';
}

/**
 * An update holds only the fields that differed from the copy that the user saw. Adds the fields
 * that its state change clears, so that it is also valid on top of another version of the patient.
 */
export function completeStateFields(fields) {
  return ['waiting', 'place_found'].includes(fields.state)
    ? { ...WAITING_STATE_FIELDS, ...fields }
    : fields;
}

import { classifyMutation } from '@nextword/domain/conflicts';
import { AppError } from '../utils/AppError';

async function requireDocument(transaction, collectionName, id) {
  const document = await transaction.get(collectionName, id);
  if (!document) {
    throw new AppError(
      'not_found',
      `Document ${collectionName}/${id} does not exist`,
    );
  }
  return document;
}

async function createDocument(
  transaction,
  { collectionName, documentId },
  fields,
) {
  // The id was generated for this mutation, so an existing document is an earlier attempt's.
  if (await transaction.get(collectionName, documentId)) {
    return 'committed';
  }
  // The patient can have moved since a prescription or contact was queued.
  const { locationId } = fields.patientId
    ? await requireDocument(transaction, 'patients', fields.patientId)
    : fields;
  transaction.create(collectionName, documentId, { ...fields, locationId });
  return 'committed';
}

async function updateDocument(transaction, mutation, fields) {
  const { collectionName, documentId } = mutation;
  const classification = classifyMutation(
    mutation,
    await requireDocument(transaction, collectionName, documentId),
  );
  if (classification !== 'writable') {
    return classification;
  }
  transaction.update(collectionName, documentId, fields);
  return 'committed';
}

async function movePatient(
  api,
  { id, documentId, fields, baseUpdatedAt, previousMutationIds },
) {
  const { status } = await api.callFunction('movePatient', {
    mutationId: id,
    patientId: documentId,
    locationId: fields.locationId,
    baseUpdatedAt,
    previousMutationIds,
  });
  return status;
}

/** Sends one mutation and returns 'committed' or 'conflict'. Sending it again is harmless. */
export function sendMutation(api, member, mutation) {
  if (mutation.type === 'move') {
    return movePatient(api, mutation);
  }
  const writeDocument =
    mutation.type === 'create' ? createDocument : updateDocument;
  const fields = {
    ...mutation.fields,
    practiceId: member.practiceId,
    updatedBy: member.id,
    lastMutationId: mutation.id,
  };
  return api.runTransaction(transaction =>
    writeDocument(transaction, mutation, fields),
  );
}

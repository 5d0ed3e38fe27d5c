import { generateId } from '../../dev/seed/documentBuilders';
import { db } from '../../dev/services/adminSdk';
import {
  buildSyncFields,
  serializeDocument,
} from '../../functions/src/common/documents';
import { handleMovePatient } from '../../functions/src/locations/movePatient';
import { handleDeletePatient } from '../../functions/src/privacy/deletePatient';
import { createHandlerContext } from './createHandlerContext';
import { readServerDocument } from './seedPractice';

/** Changes a synced document as another phone of `member` would. */
export function updateOnServer(member, collectionName, { id }, fields) {
  return db
    .doc(`${collectionName}/${id}`)
    .update({ ...serializeDocument(fields), ...buildSyncFields(member.id) });
}

export function deletePatientOnServer(practice, patient) {
  return handleDeletePatient(createHandlerContext(practice.admin), {
    patientId: patient.id,
  });
}

export async function movePatientOnServer(practice, patient, location) {
  const { updatedAt } = await readServerDocument('patients', patient.id);
  await handleMovePatient(createHandlerContext(practice.admin), {
    mutationId: generateId(),
    patientId: patient.id,
    locationId: location.id,
    baseUpdatedAt: updatedAt,
    previousMutationIds: [],
  });
}

export function updateMemberOnServer(member, fields) {
  return db.doc(`members/${member.id}`).update(fields);
}

export function archiveLocationOnServer(location) {
  return db.doc(`locations/${location.id}`).update({ archived: true });
}

import { hasLocationAccess, isAdmin } from '@nextword/domain/access';
import {
  canChangeLocation,
  isArchived,
  isAssigned,
  isTransitionAllowed,
} from '@nextword/domain/patientStates';
import { isPatientChild } from './mutations';

function checkLocation(locationId, tables, member) {
  if (!hasLocationAccess(member, locationId)) {
    return 'location_not_granted';
  }
  return tables.locations.get(locationId)?.archived
    ? 'location_archived'
    : null;
}

function checkPatientUpdate(patient, fields, tables, member) {
  const updatedPatient = { ...patient, ...fields };
  const isStateChange = updatedPatient.state !== patient.state;
  if (
    (isStateChange && !isTransitionAllowed(patient.state, fields.state)) ||
    ((fields.therapistId || fields.assignedSlot) && !isAssigned(updatedPatient))
  ) {
    return 'state_changed';
  }
  if (
    fields.therapistId &&
    tables.therapists.get(fields.therapistId)?.locationId !== patient.locationId
  ) {
    return 'therapist_unavailable';
  }
  return isStateChange && isArchived(patient)
    ? checkLocation(patient.locationId, tables, member)
    : null;
}

/** Returns the error code with which the server would reject `mutation` given `tables`, or null. */
export function predictRejection(mutation, tables, member) {
  const { type, collectionName, documentId, patientId, fields } = mutation;
  if (collectionName === 'therapists' && !isAdmin(member)) {
    return 'admin_required';
  }
  if (type === 'create' && isPatientChild(mutation)) {
    return tables.patients.has(patientId) ? null : 'not_found';
  }
  if (type === 'create') {
    return checkLocation(fields.locationId, tables, member);
  }

  const document = tables[collectionName].get(documentId);
  if (!document) {
    return 'not_found';
  }
  if (type === 'move') {
    return canChangeLocation(document)
      ? checkLocation(fields.locationId, tables, member)
      : 'patient_assigned';
  }
  if (collectionName === 'patients') {
    return checkPatientUpdate(document, fields, tables, member);
  }
  if (collectionName === 'prescriptions') {
    const { issueDate, validUntil } = { ...document, ...fields };
    return validUntil < issueDate ? 'prescription_dates_changed' : null;
  }
  return null;
}

/** The collections whose documents belong to a patient, and move and are deleted with it. */
export const PATIENT_CHILD_COLLECTIONS = ['prescriptions', 'contacts'];

export function getTombstoneId(entityId, locationId) {
  return `${entityId}_${locationId}`;
}

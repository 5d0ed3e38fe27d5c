import { writeTombstone } from '../../functions/src/common/tombstones.js';
import { db } from '../services/adminSdk.js';

/** Deletes `patient` on the server, with the tombstone that tells the preview. */
export function deletePatientDocument(patient) {
  const batch = db.batch().delete(db.doc(`patients/${patient.id}`));
  writeTombstone(db, batch, 'patients', patient);
  return batch.commit();
}

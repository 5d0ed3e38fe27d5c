import { PATIENT_CHILD_COLLECTIONS } from '@nextword/domain/tombstones';
import { writeAuditEntry } from '../common/audit.js';
import { queryPatientRecords, readReferences } from '../common/documents.js';
import { writeTombstone } from '../common/tombstones.js';
import { PUSH_COLLECTIONS } from './documentDeletion.js';

const DEPENDENT_COLLECTIONS = [
  ...PATIENT_CHILD_COLLECTIONS,
  ...PUSH_COLLECTIONS,
  'pushEvents',
];

/** Deletes `patients` and every dependent document. Audit entries hold only ids, and stay. */
export async function deletePatients(context, transaction, member, patients) {
  const { db } = context;
  const dependentReferences = await readReferences(
    patients.flatMap(patient =>
      DEPENDENT_COLLECTIONS.map(collectionName =>
        queryPatientRecords(db, collectionName, patient),
      ),
    ),
    transaction,
  );

  dependentReferences.forEach(reference => transaction.delete(reference));
  for (const patient of patients) {
    transaction.delete(db.doc(`patients/${patient.id}`));
    writeTombstone(db, transaction, 'patients', patient);
    writeAuditEntry(context, transaction, {
      member,
      action: 'patient_deleted',
      entityId: patient.id,
      patientId: patient.id,
    });
  }
}

import { PATIENT_CHILD_COLLECTIONS } from '@nextword/domain/tombstones';
import { requireAdmin } from '../common/access.js';
import { writeAuditEntry } from '../common/audit.js';
import { writeTombstone } from '../common/tombstones.js';
import { queryPatientRecords, requirePatient } from './patientRecords.js';

const DEPENDENT_COLLECTIONS = [
  ...PATIENT_CHILD_COLLECTIONS,
  'pushMessages',
  'pushDeliveries',
];

/** Deletes a patient and every dependent document. Audit entries hold only ids, and stay. */
export async function handleDeletePatient(context, input) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const member = await requireAdmin(context, transaction);
    const patient = await requirePatient(db, member, input, transaction);
    const snapshots = await Promise.all(
      DEPENDENT_COLLECTIONS.map(collectionName =>
        transaction.get(queryPatientRecords(db, collectionName, patient)),
      ),
    );

    for (const document of snapshots.flatMap(snapshot => snapshot.docs)) {
      transaction.delete(document.ref);
    }
    transaction.delete(db.doc(`patients/${patient.id}`));
    writeTombstone(db, transaction, 'patients', patient);
    writeAuditEntry(context, transaction, {
      member,
      action: 'patient_deleted',
      entityId: patient.id,
      patientId: patient.id,
    });
  });
}

import { requireAdmin } from '../common/access.js';
import { deletePatients } from './patientDeletion.js';
import { requirePatient } from './requirePatient.js';

export async function handleDeletePatient(context, input) {
  const { db } = context;
  await db.runTransaction(async transaction => {
    const member = await requireAdmin(context, transaction);
    const patient = await requirePatient(db, member, input, transaction);
    await deletePatients(context, transaction, member, [patient]);
  });
}

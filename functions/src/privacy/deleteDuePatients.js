import { getCalendarDate } from '@nextword/domain/dates';
import { MAX_PATIENTS_PER_DELETION } from '@nextword/domain/deletion';
import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import {
  getRetentionCutoff,
  isDueForDeletion,
} from '@nextword/domain/retention';
import { z } from 'zod';
import { requireAdmin } from '../common/access.js';
import {
  queryPatientRecords,
  readDocument,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { deletePatients } from './patientDeletion.js';

const inputSchema = z.object({
  patientIds: z.array(documentIdSchema).min(1).max(MAX_PATIENTS_PER_DELETION),
});

/** Returns the patient if they belong to `practice` and are due for deletion, otherwise null. */
async function findDuePatient({ db, now }, transaction, practice, patientId) {
  const patient = await readDocument(
    db.doc(`patients/${patientId}`),
    transaction,
  );
  if (patient?.practiceId !== practice.id) {
    return null;
  }
  const prescriptions = await readDocuments(
    queryPatientRecords(db, 'prescriptions', patient),
    transaction,
  );
  const { retentionMonths, timeZone } = practice;
  const cutoffAt = getRetentionCutoff(retentionMonths, {
    today: getCalendarDate(now, timeZone),
    timeZone,
  });
  return isDueForDeletion(patient, prescriptions, cutoffAt) ? patient : null;
}

/** Deletes those of `patientIds` that are still due: one can be restored after its selection. */
export function handleDeleteDuePatients(context, input) {
  const { db } = context;
  return db.runTransaction(async transaction => {
    const member = await requireAdmin(context, transaction);
    const { patientIds } = parseInput(inputSchema, input);
    const practice = await readPractice(db, member.practiceId, transaction);
    const results = await Promise.all(
      [...new Set(patientIds)].map(patientId =>
        findDuePatient(context, transaction, practice, patientId),
      ),
    );
    const patients = results.filter(Boolean);
    await deletePatients(context, transaction, member, patients);
    return { deletedCount: patients.length };
  });
}

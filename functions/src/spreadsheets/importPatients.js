import { MAX_DIAGNOSIS_LENGTH } from '@nextword/domain/constants';
import { getDuplicateKey } from '@nextword/domain/duplicates';
import {
  createOptionalSchema,
  createPastDateSchema,
  createTextSchema,
  documentIdSchema,
  notesSchema,
} from '@nextword/domain/fieldSchemas';
import { createPatientSchema } from '@nextword/domain/patientSchema';
import { MAX_IMPORT_ROWS } from '@nextword/domain/spreadsheets';
import { z } from 'zod';
import { requireAdmin } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import { parseInput } from '../common/errors.js';
import { requireActiveLocation } from '../locations/activeLocation.js';
import { runWithImportLock } from './importLock.js';
import { readCalendar, readPatientIdentities } from './practiceData.js';
import { writePatients } from './writePatients.js';

function createInputSchema(today) {
  const patientSchema = createPatientSchema(today)
    .omit({ diagnosisGroup: true, preferredSlots: true, consent: true })
    .extend({
      locationId: documentIdSchema,
      diagnosis: createOptionalSchema(createTextSchema(MAX_DIAGNOSIS_LENGTH)),
      addedDate: createOptionalSchema(createPastDateSchema(today)),
      notes: createOptionalSchema(notesSchema),
    });
  return z.object({
    importId: documentIdSchema,
    consent: z.literal(true),
    // The pipe checks the length before any patient is parsed.
    patients: z
      .array(z.unknown())
      .min(1)
      .max(MAX_IMPORT_ROWS)
      .pipe(z.array(z.compile(patientSchema))),
  });
}

async function requireLocations({ db }, admin, patients) {
  for (const locationId of new Set(
    patients.map(patient => patient.locationId),
  )) {
    await requireActiveLocation(admin, db.doc(`locations/${locationId}`));
  }
}

function removeDuplicates(patients, storedPatients) {
  const keys = new Set(storedPatients.map(getDuplicateKey));
  return patients.filter(patient => {
    const key = getDuplicateKey(patient);
    const isNew = !keys.has(key);
    keys.add(key);
    return isNew;
  });
}

/**
 * Adds the `patients` of a preview, each with a `locationId`, to the waiting list. Repeating the
 * call adds only those who are missing, and `addedCount` covers all calls with this `importId`.
 */
export async function handleImportPatients(context, input) {
  const admin = await requireAdmin(context);
  const calendar = await readCalendar(context, admin.practiceId);
  const { importId, patients } = parseInput(
    createInputSchema(calendar.today),
    input,
  );
  await requireLocations(context, admin, patients);

  return runWithImportLock(context, admin.practiceId, async () => {
    const storedPatients = await readPatientIdentities(
      context,
      admin.practiceId,
    );
    const newPatients = removeDuplicates(patients, storedPatients);
    // The entry comes first, so that an interrupted import is logged too.
    await saveAuditEntry(context, {
      id: `import_${admin.id}_${importId}`,
      member: admin,
      action: 'patients_imported',
      entityId: importId,
    });
    await writePatients(context.db, newPatients, {
      admin,
      importId,
      calendar,
      now: context.now,
    });
    const earlierPatients = storedPatients.filter(
      patient => patient.importId === importId,
    );
    return { addedCount: earlierPatients.length + newPatients.length };
  });
}

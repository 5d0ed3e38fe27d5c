import { randomUUID } from 'node:crypto';
import { MAX_DIAGNOSIS_LENGTH } from '@nextword/domain/constants';
import { getDuplicateKey } from '@nextword/domain/duplicates';
import {
  createOptionalSchema,
  createPastDateSchema,
  createTextSchema,
  documentIdSchema,
  notesSchema,
} from '@nextword/domain/fieldSchemas';
import {
  buildNewPatientFields,
  createPatientSchema,
} from '@nextword/domain/patientSchema';
import { MAX_IMPORT_ROWS } from '@nextword/domain/spreadsheets';
import chunk from 'lodash/chunk.js';
import zip from 'lodash/zip.js';
import { z } from 'zod';
import { requireAdmin } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import { buildSyncFields, serializeDocument } from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { requireActiveLocation } from '../locations/activeLocation.js';
import { detectDiagnosisGroup } from './detectDiagnosisGroup.js';
import { runWithImportLock } from './importLock.js';
import { readCalendar, readPatientIdentities } from './practiceData.js';

const BATCH_SIZE = 250;
const CONCURRENT_BATCH_COUNT = 5;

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
      .pipe(z.array(patientSchema)),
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

function buildPatientData(patient, { admin, importId, calendar, now }) {
  const diagnosis = patient.diagnosis ?? '';
  const fields = buildNewPatientFields(
    {
      ...patient,
      practiceId: admin.practiceId,
      diagnosis,
      diagnosisGroup: detectDiagnosisGroup(diagnosis),
      preferredSlots: [],
      addedDate: patient.addedDate ?? calendar.today,
      notes: patient.notes ?? '',
      consent: true,
    },
    { now, timeZone: calendar.timeZone, memberId: admin.id },
  );
  return serializeDocument({
    ...fields,
    importId,
    ...buildSyncFields(admin.id),
  });
}

async function createDocuments(db, entries, importOptions) {
  const batch = db.batch();
  for (const [id, patient] of entries) {
    batch.create(
      db.doc(`patients/${id}`),
      buildPatientData(patient, importOptions),
    );
  }
  await batch.commit();
}

async function writePatients(db, patients, importOptions) {
  // The list orders patients with the same addedAt by id, so ascending ids keep the file's order.
  const ids = patients.map(() => randomUUID()).sort();
  const batches = chunk(zip(ids, patients), BATCH_SIZE);
  for (const concurrentBatches of chunk(batches, CONCURRENT_BATCH_COUNT)) {
    const commits = concurrentBatches.map(entries =>
      createDocuments(db, entries, importOptions),
    );
    // A failure must not release the import lock while other commits are pending.
    await Promise.allSettled(commits);
    await Promise.all(commits);
  }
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

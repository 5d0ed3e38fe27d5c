import { randomUUID } from 'node:crypto';
import { buildNewPatientFields } from '@nextword/domain/patientSchema';
import { serializeFields } from '@nextword/domain/timestampFields';
import { Timestamp } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import times from 'lodash/times.js';
import zip from 'lodash/zip.js';
import { buildSyncFields } from '../common/documents.js';
import { detectDiagnosisGroup } from './detectDiagnosisGroup.js';

// With small batches, Firestore stores the first ones while the others are still being encoded.
const BATCH_SIZE = 100;
const CONCURRENT_BATCH_COUNT = 5;

// No object literal starts with a spread, which V8 is several times slower at extending.
function buildPatientData(
  patient,
  { admin, importId, calendar, now, detectGroup, syncFields },
) {
  const diagnosis = patient.diagnosis ?? '';
  const fields = buildNewPatientFields(
    {
      practiceId: admin.practiceId,
      diagnosisGroup: detectGroup(diagnosis),
      preferredSlots: [],
      consent: true,
      ...patient,
      diagnosis,
      addedDate: patient.addedDate ?? calendar.today,
      notes: patient.notes ?? '',
    },
    { now, timeZone: calendar.timeZone, memberId: admin.id },
  );
  Object.assign(fields, { importId }, syncFields);
  return serializeFields(fields, Timestamp);
}

async function createDocuments(db, entries, importOptions) {
  const collection = db.collection('patients');
  const batch = db.batch();
  for (const [id, patient] of entries) {
    batch.create(collection.doc(id), buildPatientData(patient, importOptions));
  }
  await batch.commit();
}

/**
 * Stores validated `patients` as new documents. After a rejection, some of them can be stored.
 *
 * @param {object} importOptions `admin`, `importId`, `now` and the result of readCalendar as `calendar`.
 */
export async function writePatients(db, patients, importOptions) {
  // The list orders patients with the same addedAt by id, so ascending ids keep the file's order.
  const ids = patients.map(() => randomUUID()).sort();
  const batchQueue = chunk(zip(ids, patients), BATCH_SIZE);
  const options = {
    ...importOptions,
    syncFields: buildSyncFields(importOptions.admin.id),
    // Most diagnoses recur. The cache ends with this call, because it holds health data.
    detectGroup: memoize(detectDiagnosisGroup),
  };
  const workers = times(CONCURRENT_BATCH_COUNT, async () => {
    while (batchQueue.length > 0) {
      await createDocuments(db, batchQueue.shift(), options);
    }
  });
  // A failure must not release the import lock while other commits are pending.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

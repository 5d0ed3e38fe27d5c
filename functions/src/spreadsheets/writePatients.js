import { randomUUID } from 'node:crypto';
import {
  buildNewPatientFields,
  getAddedAt,
} from '@nextword/domain/patientSchema';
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

/** Returns `buildData(patient)`. The fields that all patients share are built only once. */
function createDataBuilder({ admin, importId, calendar, now }) {
  const { today, timeZone } = calendar;
  const newPatientFields = buildNewPatientFields(
    {
      practiceId: admin.practiceId,
      preferredSlots: [],
      consent: true,
      addedDate: today,
    },
    { now, timeZone, memberId: admin.id },
  );
  const sharedData = serializeFields(
    { ...newPatientFields, ...buildSyncFields(admin.id), importId },
    Timestamp,
  );
  // Most diagnoses recur. The cache ends with this import, because it holds health data.
  const detectGroup = memoize(detectDiagnosisGroup);

  return ({ addedDate, diagnosis, notes, ...fields }) => ({
    diagnosis: diagnosis ?? '',
    diagnosisGroup: detectGroup(diagnosis ?? ''),
    notes: notes ?? '',
    // The spreads come later, because V8 is several times slower at extending a leading spread.
    ...fields,
    ...sharedData,
    addedAt: Timestamp.fromMillis(
      getAddedAt(addedDate ?? today, { now, timeZone }),
    ),
  });
}

async function createDocuments(db, entries, buildData) {
  const collection = db.collection('patients');
  const batch = db.batch();
  for (const [id, patient] of entries) {
    batch.create(collection.doc(id), buildData(patient));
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
  const buildData = createDataBuilder(importOptions);
  const workers = times(CONCURRENT_BATCH_COUNT, async () => {
    try {
      while (batchQueue.length > 0) {
        await createDocuments(db, batchQueue.shift(), buildData);
      }
    } catch (error) {
      // Each later batch would rank before the failed one, whose retry has a later addedAt.
      batchQueue.length = 0;
      throw error;
    }
  });
  // A failure must not release the import lock while other commits are pending.
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

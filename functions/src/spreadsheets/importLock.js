import { WORKBOOK_TIMEOUT_SECONDS } from '@nextword/domain/spreadsheets';
import { readDocument, serializeDocument } from '../common/documents.js';
import { createRejection } from '../common/errors.js';

/**
 * Runs `callback` as the practice's only import, because two at once would both pass the duplicate
 * check. The lock of a function that was terminated expires with that function's timeout.
 */
export async function runWithImportLock({ db, now }, practiceId, callback) {
  const reference = db.doc(`importLocks/${practiceId}`);
  await db.runTransaction(async transaction => {
    const lock = await readDocument(reference, transaction);
    if (lock?.expiresAt > now) {
      throw createRejection(
        'aborted',
        'import_running',
        `practiceId ${practiceId} has a running import`,
      );
    }
    transaction.set(
      reference,
      serializeDocument({
        practiceId,
        expiresAt: now + WORKBOOK_TIMEOUT_SECONDS * 1000,
      }),
    );
  });
  try {
    return await callback();
  } finally {
    await reference.delete();
  }
}

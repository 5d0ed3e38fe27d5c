import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import { db } from '../../../dev/services/adminSdk';
import { queryPractice } from '../../../functions/src/common/documents';
import { registerCleanup } from '../../support/registerCleanup';

export const SYNCED_COLLECTIONS = [
  'patients',
  'prescriptions',
  'contacts',
  'therapists',
];

/** Records what the users did and what the server stored, independently of the sync's own state. */
export function createLedger(practiceId) {
  const ledger = {
    /** Each queued mutation by id, with the `memberId` of its author. */
    edits: new Map(),
    appliedIds: new Set(),
    /** Mutations that their author discarded, or reapplied under a new id. */
    reviewedIds: new Set(),
    deletedIds: new Set(),
    violations: [],
  };

  for (const collectionName of SYNCED_COLLECTIONS) {
    registerCleanup(
      queryPractice(db, collectionName, practiceId).onSnapshot(snapshot =>
        snapshot
          .docChanges()
          .forEach(({ doc }) =>
            ledger.appliedIds.add(deserializeSnapshot(doc).lastMutationId),
          ),
      ),
    );
  }
  return ledger;
}

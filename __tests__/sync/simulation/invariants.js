import { hasLocationAccess } from '@nextword/domain/access';
import keyBy from 'lodash/keyBy';
import { readServerDocument } from '../../support/seedPractice';
import { getRecords } from '../../support/syncActions';
import { SYNCED_COLLECTIONS } from './createLedger';

async function readServerDocuments(practice) {
  const collections = await Promise.all(
    SYNCED_COLLECTIONS.map(practice.readCollection),
  );
  return collections.flat();
}

/** Returns, for each actor, the documents on their phone and those that they may read, by id. */
export async function readViews({ practice, actors }) {
  const documents = await readServerDocuments(practice);
  const members = await Promise.all(
    actors.map(actor => readServerDocument('members', actor.member.id)),
  );
  return {
    serverViews: members.map(member =>
      keyBy(
        documents.filter(({ locationId }) =>
          hasLocationAccess(member, locationId),
        ),
        'id',
      ),
    ),
    caches: actors.map(actor =>
      keyBy(
        SYNCED_COLLECTIONS.flatMap(collectionName =>
          getRecords(actor, collectionName),
        ),
        'id',
      ),
    ),
  };
}

function isDeleted({ deletedIds }, documentId, patientId) {
  return deletedIds.has(documentId) || deletedIds.has(patientId);
}

function isNoticeJustified({ ledger, restrictedMember }, edit, notice) {
  return notice.reason === 'deleted'
    ? isDeleted(ledger, edit.documentId, edit.patientId)
    : edit.memberId === restrictedMember.id;
}

/** Returns 'applied', 'reviewed', 'onReviewList', 'droppedWithNotice' or 'lost'. */
export function getEditOutcome(simulation, edit) {
  const { ledger, actors } = simulation;
  const { reviewItems, notices } = actors
    .find(actor => actor.member.id === edit.memberId)
    .select(state => state.tables);

  if (ledger.appliedIds.has(edit.id)) {
    return 'applied';
  }
  if (ledger.reviewedIds.has(edit.id)) {
    return 'reviewed';
  }
  if (reviewItems.has(edit.id)) {
    return 'onReviewList';
  }
  const notice = notices.get(edit.id);
  return notice && isNoticeJustified(simulation, edit, notice)
    ? 'droppedWithNotice'
    : 'lost';
}

/** Returns the server's documents that had been deleted, or that are not at their patient's location. */
export async function findInvalidDocuments({ practice, ledger }) {
  const documents = await readServerDocuments(practice);
  const documentsById = keyBy(documents, 'id');
  return documents.filter(
    ({ id, patientId, locationId }) =>
      isDeleted(ledger, id, patientId) ||
      (patientId && documentsById[patientId]?.locationId !== locationId),
  );
}

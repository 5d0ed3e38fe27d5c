import { queryPractice } from '../common/documents.js';

export function queryMemberRecords(db, collectionName, member) {
  return queryPractice(db, collectionName, member.practiceId).where(
    'memberId',
    '==',
    member.id,
  );
}

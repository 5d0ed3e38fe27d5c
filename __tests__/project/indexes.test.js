// `npm test` checks the indexes after the last suite. These tests cover that check.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { fetchUsedIndexes } from '../../dev/indexes/fetchUsedIndexes';
import {
  EQUALITY_FIELDS,
  findMissingIndexes,
} from '../../dev/indexes/findMissingIndexes';
import { generateId } from '../../dev/seed/documentBuilders';
import { readSourceFiles } from '../support/readSourceFiles';
import { registerCleanup } from '../support/registerCleanup';

const ORDERED_FIELD_PATTERN =
  /(?<=orderBy\(\s*'|timestampField: ')\w+|\w+(?=',\s*'(<=?|>=?|!=|not-in)')/g;

const AUDIT_INDEX = {
  collectionGroup: 'audit',
  queryScope: 'COLLECTION',
  fields: [
    { fieldPath: 'practiceId', order: 'ASCENDING' },
    { fieldPath: 'memberId', order: 'ASCENDING' },
    { fieldPath: 'at', order: 'DESCENDING' },
  ],
};

/** Runs the query in a project of its own, so that the check of `npm test` does not see it. */
async function findMissingIndexesOfQuery(buildQuery) {
  const projectId = `demo-${generateId()}`;
  const app = initializeApp({ projectId }, projectId);
  registerCleanup(() => deleteApp(app));
  await buildQuery(getFirestore(app)).get();
  return findMissingIndexes(await fetchUsedIndexes(projectId), [AUDIT_INDEX]);
}

function queryMemberEntries(db) {
  return db
    .collection('audit')
    .where('practiceId', '==', 'practice-1')
    .where('memberId', '==', 'member-1');
}

test('a query with a filter and a range needs an index', async () => {
  const missingIndexes = await findMissingIndexesOfQuery(db =>
    db
      .collection('patients')
      .where('state', '==', 'waiting')
      .where('addedAt', '>', new Date(0)),
  );

  expect(missingIndexes).toEqual([
    {
      collectionGroup: 'patients',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'state', order: 'ASCENDING' },
        { fieldPath: 'addedAt', order: 'ASCENDING' },
      ],
    },
  ]);
});

test('a query with only equality filters needs no index', async () => {
  expect(await findMissingIndexesOfQuery(queryMemberEntries)).toEqual([]);
});

test('a declared index serves a query with the same filters and order', async () => {
  const missingIndexes = await findMissingIndexesOfQuery(db =>
    queryMemberEntries(db).orderBy('at', 'desc'),
  );

  expect(missingIndexes).toEqual([]);
});

test('a declared index does not serve the opposite order', async () => {
  const missingIndexes = await findMissingIndexesOfQuery(db =>
    queryMemberEntries(db).orderBy('at', 'asc'),
  );

  expect(missingIndexes).toHaveLength(1);
});

test('a collection group query needs an index for one equality filter', async () => {
  const missingIndexes = await findMissingIndexesOfQuery(db =>
    db.collectionGroup('audit').where('practiceId', '==', 'practice-1'),
  );

  expect(missingIndexes).toHaveLength(1);
});

test('no query has a range or an order on one of EQUALITY_FIELDS', () => {
  const orderedFields = readSourceFiles('src', 'functions/src').match(
    ORDERED_FIELD_PATTERN,
  );

  expect(orderedFields).toEqual(expect.arrayContaining(['at', 'validUntil']));
  expect(orderedFields.filter(name => EQUALITY_FIELDS.includes(name))).toEqual(
    [],
  );
});

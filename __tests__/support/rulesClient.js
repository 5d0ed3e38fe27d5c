import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { buildClaims } from '@nextword/domain/access';
import { serializeFields } from '@nextword/domain/timestampFields';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { generateId } from '../../dev/seed/documentBuilders';
import { HOST, PORTS, PROJECT_ID } from '../../dev/services/settings';

setLogLevel('silent');

let environment;

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    // A denial by the expression limit is a fault of the rules, not a decision.
    if (
      error.code !== 'permission-denied' ||
      error.message.includes('maximum of 1000 expressions')
    ) {
      throw error;
    }
    return 'denied';
  }
}

function createClient(context, memberId) {
  const firestore = context.firestore();
  const buildSyncFields = () => ({
    updatedAt: serverTimestamp(),
    updatedBy: memberId,
    lastMutationId: generateId(),
  });

  const client = {
    get: (collectionName, id) =>
      getDecision(getDocFromServer(doc(firestore, collectionName, id))),
    list(collectionName, equalities) {
      const filters = Object.entries(equalities).map(([fieldName, value]) =>
        where(fieldName, '==', value),
      );
      return getDecision(
        getDocsFromServer(
          query(collection(firestore, collectionName), ...filters),
        ),
      );
    },
    create: (collectionName, { id, ...fields }) =>
      getDecision(
        setDoc(
          doc(firestore, collectionName, id),
          serializeFields(fields, Timestamp),
        ),
      ),
    update: (collectionName, id, fields) =>
      getDecision(
        updateDoc(
          doc(firestore, collectionName, id),
          serializeFields(fields, Timestamp),
        ),
      ),
    delete: (collectionName, id) =>
      getDecision(deleteDoc(doc(firestore, collectionName, id))),
    createSynced: (collectionName, document) =>
      client.create(collectionName, { ...document, ...buildSyncFields() }),
    updateSynced: (collectionName, id, fields) =>
      client.update(collectionName, id, { ...buildSyncFields(), ...fields }),
  };
  return client;
}

/** Each request of a client resolves with 'allowed' or 'denied'. The token has `member`'s claims. */
export function createMemberClient(member) {
  return createClient(
    environment.authenticatedContext(member.authUserId, buildClaims(member)),
    member.id,
  );
}

export function createClientWithoutPractice() {
  return createClient(
    environment.authenticatedContext(generateId()),
    'no-member',
  );
}

export function createSignedOutClient() {
  return createClient(environment.unauthenticatedContext(), 'no-member');
}

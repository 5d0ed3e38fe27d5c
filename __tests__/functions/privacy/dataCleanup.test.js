import { DAY_MS, HOUR_MS } from '@nextword/domain/dates';
import times from 'lodash/times';
import { generateId } from '../../../dev/seed/documentBuilders';
import { writeDocuments } from '../../../dev/seed/writeDocuments';
import { auth, db } from '../../../dev/services/adminSdk';
import { runDataCleanup } from '../../../functions/src/privacy/dataCleanup';
import { handleDeleteAccount } from '../../../functions/src/privacy/deleteAccount';
import { handleDeletePractice } from '../../../functions/src/privacy/deletePractice';
import { createHandlerContext } from '../../support/createHandlerContext';
import { findTextOnServer } from '../../support/findStoredText';
import {
  addAuditEntries,
  addUniquePatient,
} from '../../support/privacyFixtures';
import { readServerDocument, seedPractice } from '../../support/seedPractice';

jest.mock('firebase-functions/logger');

// The job processes the whole emulator. This is earlier than any date in another test file.
const CLEANUP_AT = Date.parse('2001-01-01T00:00Z');

function runCleanup() {
  return runDataCleanup(createHandlerContext(null, { now: CLEANUP_AT }));
}

function deletePractice(practice) {
  const context = createHandlerContext(practice.admin, {
    now: CLEANUP_AT - HOUR_MS,
  });
  return handleDeletePractice(context, { confirmation: practice.name });
}

function interruptNextPracticeDeletion() {
  jest
    .spyOn(db, 'listCollections')
    .mockRejectedValueOnce(new Error('Firestore is unavailable'));
}

async function seedInterruptedDeletion() {
  const practice = await seedPractice();
  await addUniquePatient(practice);
  interruptNextPracticeDeletion();
  await deletePractice(practice);
  return practice;
}

async function seedDeletedAccount(elapsedDays) {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const { uid } = await auth.createUser({ uid: staff.authUserId });
  await handleDeleteAccount(
    createHandlerContext(staff, { now: CLEANUP_AT - elapsedDays * DAY_MS }),
  );
  return uid;
}

test.each(['signInCodes', 'rateLimits', 'importLocks', 'pushMessages'])(
  'the job deletes only the expired %s',
  async collectionName => {
    const expiredDocument = { id: generateId(), expiresAt: CLEANUP_AT };
    const validDocument = { id: generateId(), expiresAt: CLEANUP_AT + 1 };
    await writeDocuments({
      [collectionName]: [expiredDocument, validDocument],
    });

    await runCleanup();

    expect(
      await readServerDocument(collectionName, expiredDocument.id),
    ).toBeNull();
    expect(await readServerDocument(collectionName, validDocument.id)).toEqual(
      validDocument,
    );
  },
);

test('a failed step fails the job after the other steps have run', async () => {
  await seedInterruptedDeletion();
  const signInCode = { id: generateId(), expiresAt: CLEANUP_AT };
  await writeDocuments({ signInCodes: [signInCode] });
  interruptNextPracticeDeletion();

  await expect(runCleanup()).rejects.toThrow(
    'Cleanup steps failed: finishPracticeDeletions',
  );

  expect(await readServerDocument('signInCodes', signInCode.id)).toBeNull();
});

test('a practice deletion ends all access before it deletes any patient', async () => {
  const practice = await seedInterruptedDeletion();

  expect(await practice.readCollection('members')).toEqual([]);
  expect(await practice.readCollection('patients')).toHaveLength(1);
});

test('the job completes an interrupted practice deletion', async () => {
  const practice = await seedInterruptedDeletion();

  await runCleanup();

  expect(await findTextOnServer([practice.id])).toEqual([]);
});

test('the job deletes more than one batch of documents written after a practice deletion', async () => {
  const practice = await seedPractice();
  await deletePractice(practice);
  await addAuditEntries(
    practice.admin,
    times(501, () => ({ patientId: 'patient-1' })),
  );

  await runCleanup();

  expect(await practice.readCollection('audit')).toEqual([]);
});

test('the job deletes the Firebase Authentication user 30 days after the account', async () => {
  const uid = await seedDeletedAccount(30);

  await runCleanup();

  await expect(auth.getUser(uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await findTextOnServer([uid])).toEqual([]);
});

test('the job keeps the Firebase Authentication user after 29 days', async () => {
  const uid = await seedDeletedAccount(29);

  await runCleanup();

  expect(await auth.getUser(uid)).toMatchObject({ uid });
});

test('the job accepts a Firebase Authentication user that is already deleted', async () => {
  const uid = await seedDeletedAccount(30);
  await auth.deleteUser(uid);

  await runCleanup();

  expect(await readServerDocument('authUserDeletions', uid)).toBeNull();
});

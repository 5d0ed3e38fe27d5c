import { generateId } from '../../../dev/seed/documentBuilders';
import { findOrCreateAccount } from '../../../functions/src/auth/accounts';
import { handleDeleteAccount } from '../../../functions/src/privacy/deleteAccount';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { findTextOnServer } from '../../support/findStoredText';
import { addPushRecords } from '../../support/privacyFixtures';
import { generateEmail } from '../../support/seedInvite';
import { readServerDocument, seedPractice } from '../../support/seedPractice';

function deleteAccount(member) {
  return handleDeleteAccount(createHandlerContext(member));
}

test('no collection holds the name or address of a deleted account', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff({ name: generateId() });

  await deleteAccount(staff);

  expect(await findTextOnServer([staff.name, staff.email])).toEqual([]);
});

test('deleteAccount deletes only the push messages of the caller', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  await addPushRecords(staff, { patientId: 'patient-1' });
  await addPushRecords(practice.admin, { patientId: 'patient-1' });

  await deleteAccount(staff);

  expect(await practice.readCollection('pushMessages')).toMatchObject([
    { memberId: practice.admin.id },
  ]);
});

test('deleteAccount keeps the contacts that the member logged', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  const contact = await practice.addContact(await practice.addPatient(), {
    memberId: staff.id,
  });

  await deleteAccount(staff);

  expect(await practice.readCollection('contacts')).toEqual([contact]);
});

test('deleteAccount unlinks the therapist record', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();
  await practice.addTherapist({ memberId: staff.id });

  await deleteAccount(staff);

  expect(await practice.readCollection('therapists')).toMatchObject([
    { memberId: null, updatedBy: staff.id },
  ]);
});

test('deleteAccount writes an audit entry', async () => {
  const practice = await seedPractice();
  const staff = await practice.addStaff();

  await deleteAccount(staff);

  expect(await practice.readCollection('audit')).toMatchObject([
    { action: 'account_deleted', memberId: staff.id },
  ]);
});

test('deleteAccount also deletes a disabled membership of an earlier practice', async () => {
  const [earlierPractice, practice] = await Promise.all([
    seedPractice(),
    seedPractice(),
  ]);
  const { id, authUserId, email } = await earlierPractice.addStaff({
    status: 'disabled',
  });

  await deleteAccount(await practice.addStaff({ authUserId, email }));

  expect(await readServerDocument('members', id)).toBeNull();
});

test('an account that never joined a practice can be deleted', async () => {
  const account = await findOrCreateAccount(
    createHandlerContext(null),
    generateEmail(),
  );

  await deleteAccount({ id: null, authUserId: account.id });

  expect(await readServerDocument('accounts', account.id)).toBeNull();
});

test('the last admin cannot delete their account', async () => {
  const { admin } = await seedPractice();

  expect(await getRejectionCode(deleteAccount(admin))).toBe('last_admin');
  expect(await readServerDocument('members', admin.id)).toEqual(admin);
});

test('one admin remains when two delete their accounts at once', async () => {
  const practice = await seedPractice();
  const admins = [practice.admin, await practice.addMember()];

  await Promise.allSettled(admins.map(deleteAccount));

  expect(await practice.readCollection('members')).toHaveLength(1);
});

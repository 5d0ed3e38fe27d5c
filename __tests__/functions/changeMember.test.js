import {
  handleDisableMember,
  handleEnableMember,
  handleUpdateMember,
} from '../../functions/src/members/changeMember';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../support/seedPractice';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

function demoteMember(caller, member) {
  return handleUpdateMember(createHandlerContext(caller), {
    memberId: member.id,
    role: 'staff',
    locationIds: [practice.location.id],
  });
}

function disableMember(caller, member) {
  return handleDisableMember(createHandlerContext(caller), {
    memberId: member.id,
  });
}

async function countActiveAdmins() {
  const members = await practice.readCollection('members');
  return members.filter(
    ({ role, status }) => role === 'admin' && status === 'active',
  ).length;
}

describe.each([
  ['demoting', demoteMember, 'member_updated'],
  ['disabling', disableMember, 'member_disabled'],
])('%s an admin', (description, removeAdmin, action) => {
  test('is rejected for the only admin', async () => {
    const call = removeAdmin(practice.admin, practice.admin);

    await expect(call).rejects.toThrow('At least one admin is required');
  });

  test.each(['invited', 'disabled'])(
    'is rejected when the other admin is %s',
    async status => {
      await practice.addMember({ status });

      const call = removeAdmin(practice.admin, practice.admin);

      expect(await getRejectionCode(call)).toBe('last_admin');
    },
  );

  test('succeeds when another admin is active', async () => {
    await practice.addMember();

    await removeAdmin(practice.admin, practice.admin);

    expect(await countActiveAdmins()).toBe(1);
  });

  test('leaves one admin when two do it to each other at the same moment', async () => {
    const otherAdmin = await practice.addMember();

    await Promise.allSettled([
      removeAdmin(practice.admin, otherAdmin),
      removeAdmin(otherAdmin, practice.admin),
    ]);

    expect(await countActiveAdmins()).toBe(1);
  });

  test('rejects one of two admins who do it to themselves at the same moment', async () => {
    const admins = [practice.admin, await practice.addMember()];

    const codes = await Promise.all(
      admins.map(admin => getRejectionCode(removeAdmin(admin, admin))),
    );

    expect(new Set(codes)).toEqual(new Set([null, 'last_admin']));
  });

  test('writes an audit entry', async () => {
    const otherAdmin = await practice.addMember();

    await removeAdmin(practice.admin, otherAdmin);

    expect(await practice.readCollection('audit')).toMatchObject([
      { action, memberId: practice.admin.id, entityId: otherAdmin.id },
    ]);
  });
});

test('updateMember changes only the role and the locations', async () => {
  const staff = await practice.addStaff({ status: 'disabled' });

  await handleUpdateMember(createHandlerContext(practice.admin), {
    memberId: staff.id,
    role: 'admin',
    locationIds: staff.locationIds,
    status: 'active',
    name: 'Another Name',
  });

  expect(await readServerDocument('members', staff.id)).toEqual({
    ...staff,
    role: 'admin',
    locationIds: [],
  });
});

test('disableMember clears the push token', async () => {
  const staff = await practice.addStaff({ pushToken: 'token' });

  await disableMember(practice.admin, staff);

  expect(await readServerDocument('members', staff.id)).toMatchObject({
    status: 'disabled',
    pushToken: null,
  });
});

test('enableMember restores the earlier access', async () => {
  const staff = await practice.addStaff();
  await disableMember(practice.admin, staff);

  await handleEnableMember(createHandlerContext(practice.admin), {
    memberId: staff.id,
  });

  expect(await readServerDocument('members', staff.id)).toEqual(staff);
});

test('enableMember cannot accept an invite in the invitee’s place', async () => {
  const staff = await practice.addStaff({ status: 'invited' });

  const call = handleEnableMember(createHandlerContext(practice.admin), {
    memberId: staff.id,
  });

  expect(await getRejectionCode(call)).toBe('member_status_changed');
});

import { DAY_MS } from '@nextword/domain/dates';
import { handleAcceptInvite } from '../../functions/src/members/acceptInvite';
import { handleEnableMember } from '../../functions/src/members/changeMember';
import {
  handleGetInvite,
  handleListInvites,
} from '../../functions/src/members/readInvites';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import {
  createAccountContext,
  generateEmail,
  seedInvite,
} from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';

let practice;

beforeEach(async () => {
  practice = await seedPractice();
});

async function acceptInvite({ email, link }) {
  return handleAcceptInvite(await createAccountContext(email), {
    ...link,
    memberName: 'Sara Haas',
    language: 'de',
  });
}

describe('acceptInvite', () => {
  test('makes the caller an active member', async () => {
    const invite = await seedInvite(practice);

    const credentials = await acceptInvite(invite);

    expect(credentials.memberId).toBe(invite.memberId);
    expect(await readServerDocument('members', invite.memberId)).toMatchObject({
      name: 'Sara Haas',
      language: 'de',
      status: 'active',
      role: 'staff',
    });
  });

  test('can be repeated without a second audit entry', async () => {
    const invite = await seedInvite(practice);
    await acceptInvite(invite);

    const credentials = await acceptInvite(invite);

    const auditEntries = await practice.readCollection('audit');
    expect(credentials.memberId).toBe(invite.memberId);
    expect(
      auditEntries.filter(({ action }) => action === 'invite_accepted'),
    ).toHaveLength(1);
  });

  test('rejects another address', async () => {
    const { link } = await seedInvite(practice);

    const call = acceptInvite({ link, email: generateEmail() });

    expect(await getRejectionCode(call)).toBe('invite_wrong_address');
  });

  test('rejects an invite after 7 days', async () => {
    const invite = await seedInvite(practice, { now: Date.now() - 7 * DAY_MS });

    expect(await getRejectionCode(acceptInvite(invite))).toBe('invite_expired');
  });

  test('rejects a replaced invite', async () => {
    const invite = await seedInvite(practice, { now: Date.now() - DAY_MS });
    await seedInvite(practice, { email: invite.email });

    expect(await getRejectionCode(acceptInvite(invite))).toBe(
      'invite_replaced',
    );
  });

  test('rejects an invite id with another practice’s id', async () => {
    const { email, link } = await seedInvite(await seedPractice());

    const call = acceptInvite({
      email,
      link: { ...link, practiceId: practice.id },
    });

    expect(await getRejectionCode(call)).toBe('invite_revoked');
  });

  test('admits an address to only one of two practices at the same moment', async () => {
    const first = await seedInvite(practice);
    const second = await seedInvite(await seedPractice(), {
      email: first.email,
    });

    const codes = await Promise.all(
      [first, second].map(acceptInvite).map(getRejectionCode),
    );

    expect(new Set(codes)).toEqual(new Set([null, 'already_in_practice']));
  });
});

describe('a disabled member', () => {
  let staff;

  beforeEach(async () => {
    staff = await practice.addStaff({ status: 'disabled' });
  });

  test('rejoins the practice with the same member id', async () => {
    const invite = await seedInvite(practice, { email: staff.email });

    expect(await acceptInvite(invite)).toMatchObject({ memberId: staff.id });
  });

  test('can join another practice', async () => {
    const invite = await seedInvite(await seedPractice(), {
      email: staff.email,
    });

    expect(await acceptInvite(invite)).toMatchObject({
      memberId: invite.memberId,
    });
  });

  test('cannot be enabled after joining another practice', async () => {
    await acceptInvite(
      await seedInvite(await seedPractice(), { email: staff.email }),
    );

    const call = handleEnableMember(createHandlerContext(practice.admin), {
      memberId: staff.id,
    });

    expect(await getRejectionCode(call)).toBe('invite_required');
  });
});

test('listInvites returns only the invites to the caller’s address', async () => {
  const { email, link } = await seedInvite(practice);
  await seedInvite(practice);

  const result = await handleListInvites(await createAccountContext(email));

  expect(result).toEqual({
    hasActiveMembership: false,
    invites: [
      {
        ...link,
        practiceName: 'Test Practice',
        role: 'staff',
        locationNames: ['Centre'],
        isExpired: false,
      },
    ],
  });
});

test('getInvite tells a signed-out caller only the status and the practice’s name', async () => {
  const { link } = await seedInvite(practice);

  const result = await handleGetInvite(createHandlerContext(), link);

  expect(result).toEqual({ status: 'valid', practiceName: 'Test Practice' });
});

test('getInvite does not name a practice for another practice’s invite id', async () => {
  const { link } = await seedInvite(await seedPractice());

  const result = await handleGetInvite(createHandlerContext(), {
    ...link,
    practiceId: practice.id,
  });

  expect(result).toEqual({ status: 'revoked', practiceName: null });
});

test.each([
  ['acceptInvite', handleAcceptInvite],
  ['listInvites', handleListInvites],
])('%s rejects a signed-out caller', async (name, handler) => {
  expect(await getRejectionCode(handler(createHandlerContext(), {}))).toBe(
    'unauthenticated',
  );
});

test.each([
  ['acceptInvite', handleAcceptInvite],
  ['getInvite', handleGetInvite],
])('%s rejects an invite id that is a path', async (name, handler) => {
  const call = handler(await createAccountContext(), {
    practiceId: practice.id,
    inviteId: 'a/b/c_1000',
    memberName: 'Sara Haas',
    language: 'en',
  });

  expect(await getRejectionCode(call)).toBe('invalid_input');
});

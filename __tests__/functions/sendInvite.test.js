import { DAY_MS } from '@nextword/domain/dates';
import * as logger from 'firebase-functions/logger';
import { handleGetInvite } from '../../functions/src/members/readInvites';
import {
  handleRevokeInvite,
  removeExpiredInvites,
} from '../../functions/src/members/removeInvites';
import {
  handleInviteMember,
  handleResendInvite,
} from '../../functions/src/members/sendInvite';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { seedInvite } from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';

jest.mock('firebase-functions/logger');

let practice;
let context;

beforeEach(async () => {
  practice = await seedPractice();
  context = createHandlerContext(practice.admin);
});

async function readInviteStatus({ link }) {
  const { status } = await handleGetInvite(createHandlerContext(), link);
  return status;
}

describe('inviteMember', () => {
  test('stores an invited member with the normalised address', async () => {
    const { memberId } = await seedInvite(practice, {
      email: ' Sara@Nextword.TEST ',
    });

    expect(await readServerDocument('members', memberId)).toMatchObject({
      email: 'sara@nextword.test',
      status: 'invited',
      authUserId: null,
      role: 'staff',
      locationIds: [practice.location.id],
    });
  });

  test('writes an audit entry', async () => {
    const { memberId } = await seedInvite(practice);

    expect(await practice.readCollection('audit')).toMatchObject([
      {
        action: 'member_invited',
        entityId: memberId,
        memberId: practice.admin.id,
      },
    ]);
  });

  test('sends a link to the invite page with the practice id and the invite id', async () => {
    const { message, link } = await seedInvite(practice);

    expect(message.text).toContain(
      `${process.env.INVITE_PAGE_URL}?practiceId=${practice.id}&inviteId=${link.inviteId}`,
    );
  });

  test('writes the e-mail in the inviter’s language', async () => {
    const inviter = await practice.addMember({ language: 'de' });

    const { message } = await seedInvite(practice, { inviter });

    expect(message.subject).toBe('Einladung von Test Practice zu Nextword');
  });

  test('escapes the names of the practice and the inviter', async () => {
    const markupPractice = await seedPractice({ name: '<b>Park</b> & Co' });
    const inviter = await markupPractice.addMember({ name: '<i>Anna</i>' });

    const { message } = await seedInvite(markupPractice, { inviter });

    expect(message.html).toContain('&lt;b&gt;Park&lt;/b&gt; &amp; Co');
    expect(message.html).not.toMatch(/<[bi]>/);
  });

  test('replaces an earlier invite to the same address', async () => {
    const first = await seedInvite(practice, { now: Date.now() - DAY_MS });

    const second = await seedInvite(practice, { email: first.email });

    expect(await readInviteStatus(first)).toBe('replaced');
    expect(await readInviteStatus(second)).toBe('valid');
  });

  test('stores one member for two concurrent invites to an address', async () => {
    const email = 'sara@nextword.test';

    await Promise.all([
      seedInvite(practice, { email }),
      seedInvite(practice, { email }),
    ]);

    expect(await practice.readCollection('members')).toHaveLength(2);
  });

  test('rejects the address of an active member', async () => {
    const call = seedInvite(practice, { email: practice.admin.email });

    expect(await getRejectionCode(call)).toBe('already_a_member');
  });

  test('rejects an archived location', async () => {
    const north = await practice.addLocation({ archived: true });

    const call = seedInvite(practice, { locationIds: [north.id] });

    expect(await getRejectionCode(call)).toBe('location_archived');
  });

  test('reports a failed delivery and logs no address', async () => {
    context.mailer.send = () =>
      Promise.reject(new Error('sara@nextword.test was refused'));

    const call = handleInviteMember(context, {
      email: 'sara@nextword.test',
      role: 'admin',
      locationIds: [],
    });

    expect(await getRejectionCode(call)).toBe('invite_mail_failed');
    expect(logger.error.mock.calls).toEqual([['SMTP delivery failed', {}]]);
  });
});

describe('resendInvite', () => {
  test('sends a valid link for an expired invite', async () => {
    const { memberId } = await seedInvite(practice, {
      now: Date.now() - 8 * DAY_MS,
    });

    await handleResendInvite(context, { memberId });

    const [url] = context.mailer.messages[0].text.match(/http\S+/);
    const link = Object.fromEntries(new URL(url).searchParams);
    expect(await readInviteStatus({ link })).toBe('valid');
  });

  test('rejects the sixth e-mail to an address within an hour', async () => {
    const { memberId } = await seedInvite(practice);
    for (let emailCount = 2; emailCount <= 5; emailCount += 1) {
      await handleResendInvite(context, { memberId });
    }

    const call = handleResendInvite(context, { memberId });

    expect(await getRejectionCode(call)).toBe('rate_limited');
  });
});

test.each([
  ['resendInvite', handleResendInvite],
  ['revokeInvite', handleRevokeInvite],
])('%s rejects an active member', async (name, handler) => {
  const call = handler(context, { memberId: practice.admin.id });

  expect(await getRejectionCode(call)).toBe('member_status_changed');
});

describe('revokeInvite', () => {
  test('deletes the invite', async () => {
    const invite = await seedInvite(practice);

    await handleRevokeInvite(context, { memberId: invite.memberId });

    expect(await readServerDocument('members', invite.memberId)).toBeNull();
    expect(await readInviteStatus(invite)).toBe('revoked');
  });

  test('returns a former member to disabled', async () => {
    const staff = await practice.addStaff({ status: 'disabled' });
    await seedInvite(practice, { email: staff.email });

    await handleRevokeInvite(context, { memberId: staff.id });

    expect(await readServerDocument('members', staff.id)).toMatchObject({
      name: 'Tim Berger',
      status: 'disabled',
    });
  });
});

test('removeExpiredInvites deletes only invites that expired more than 30 days ago', async () => {
  const { now } = context;
  await seedInvite(practice, { now: now - 38 * DAY_MS });
  const recentInvite = await seedInvite(practice, { now: now - 36 * DAY_MS });
  const staff = await practice.addStaff({ invitedAt: now - 400 * DAY_MS });

  await removeExpiredInvites(context);

  const members = await practice.readCollection('members');
  expect(new Set(members.map(member => member.id))).toEqual(
    new Set([practice.admin.id, recentInvite.memberId, staff.id]),
  );
});

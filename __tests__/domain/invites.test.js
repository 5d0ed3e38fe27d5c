import { DAY_MS } from '@nextword/domain/dates';
import {
  getInvitedMemberId,
  getInviteStatus,
  parseInviteUrl,
} from '@nextword/domain/invites';

const INVITE = {
  id: 'member',
  email: 'sara@example.org',
  status: 'invited',
  invitedAt: 1000,
};
const REQUEST = {
  inviteId: 'member_1000',
  email: 'sara@example.org',
  now: 2000,
};

test.each([
  ['valid', 'before sign-in', { email: undefined }],
  ['valid', 'in the last millisecond of day 7', { now: 999 + 7 * DAY_MS }],
  ['expired', 'after 7 days', { now: 1000 + 7 * DAY_MS }],
  ['replaced', 'for the id of an earlier e-mail', { inviteId: 'member_500' }],
  ['wrong_address', 'for another address', { email: 'tim@example.org' }],
])(
  'getInviteStatus returns %s %s',
  (expectedStatus, description, overrides) => {
    expect(getInviteStatus(INVITE, { ...REQUEST, ...overrides })).toBe(
      expectedStatus,
    );
  },
);

test.each([
  ['revoked', 'missing', null],
  ['revoked', 'disabled', { ...INVITE, status: 'disabled' }],
  ['accepted', 'active', { ...INVITE, status: 'active' }],
])(
  'getInviteStatus returns %s when the member is %s',
  (expectedStatus, description, member) => {
    expect(getInviteStatus(member, REQUEST)).toBe(expectedStatus);
  },
);

test('getInvitedMemberId keeps an underscore of the member id', () => {
  expect(getInvitedMemberId('a_b_1000')).toBe('a_b');
});

test.each([
  'nextword://invite?practiceId=p1&inviteId=m1_1000',
  'nextword://invite/?inviteId=m1_1000&practiceId=p1',
  'nextword://invite?practiceId=p1&inviteId=m1_1000&source=mail#top',
])('parseInviteUrl reads %s', url => {
  expect(parseInviteUrl(url)).toEqual({
    practiceId: 'p1',
    inviteId: 'm1_1000',
  });
});

test.each([
  'nextword://invite',
  'nextword://invite?practiceId=p1',
  'nextword://invite?practiceId=p1&inviteId=../m1_1000',
  'nextword://patient?practiceId=p1&inviteId=m1_1000',
  'https://example.org/?practiceId=p1&inviteId=m1_1000',
])('parseInviteUrl returns null for %s', url => {
  expect(parseInviteUrl(url)).toBeNull();
});

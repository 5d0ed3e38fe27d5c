import { db } from '../../dev/services/adminSdk';
import {
  createPushGateway,
  TokenRefusedError,
} from '../../functions/src/notifications/createPushGateway';
import { handleRegisterPushToken } from '../../functions/src/notifications/pushTokens';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../support/seedPractice';

const pushGateway = createPushGateway({ db, now: Date.parse('2099-03-01') });

async function registerToken(member) {
  await handleRegisterPushToken(createHandlerContext(member, { pushGateway }));
  return (await readServerDocument('members', member.id)).pushToken;
}

test('a repeated send to a registered token stores one message, for seven days', async () => {
  const practice = await seedPractice();
  const token = await registerToken(practice.admin);
  const data = {
    id: `message_${practice.id}`,
    practiceId: practice.id,
    memberId: practice.admin.id,
  };

  await pushGateway.send(token, 'Title', 'Body', data);
  await pushGateway.send(token, 'Title', 'Body', data);

  expect(await practice.readCollection('pushMessages')).toEqual([
    {
      ...data,
      token,
      title: 'Title',
      body: 'Body',
      expiresAt: Date.parse('2099-03-08'),
    },
  ]);
});

test('send refuses a token that register cannot have issued', async () => {
  await expect(
    pushGateway.send('foreign', 'Title', 'Body', { id: 'id' }),
  ).rejects.toThrow(TokenRefusedError);
});

test('registerPushToken keeps the token of the member’s other phone', async () => {
  const { admin } = await seedPractice();
  const firstToken = await registerToken(admin);

  expect(await registerToken(admin)).toBe(firstToken);
});

test('registerPushToken rejects a signed-out caller', async () => {
  expect(await getRejectionCode(registerToken(null))).toBe('unauthenticated');
});

test('registerPushToken rejects a disabled member', async () => {
  const practice = await seedPractice();
  const member = await practice.addStaff({ status: 'disabled' });

  expect(await getRejectionCode(registerToken(member))).toBe('not_a_member');
});

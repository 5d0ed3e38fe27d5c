import { handleDeletePractice } from '../../../functions/src/privacy/deletePractice';
import {
  createHandlerContext,
  getRejectionCode,
} from '../../support/createHandlerContext';
import { readServerDocument, seedPractice } from '../../support/seedPractice';

function deletePractice(practice, confirmation) {
  return handleDeletePractice(createHandlerContext(practice.admin), {
    confirmation,
  });
}

test('a wrong confirmation deletes nothing', async () => {
  const practice = await seedPractice();

  expect(await getRejectionCode(deletePractice(practice, 'Test'))).toBe(
    'invalid_input',
  );
  expect(await practice.readCollection('members')).toEqual([practice.admin]);
});

test('a former member who joined another practice keeps their account', async () => {
  const [practice, otherPractice] = await Promise.all([
    seedPractice(),
    seedPractice(),
  ]);
  const { authUserId, email } = await practice.addStaff({ status: 'disabled' });
  const member = await otherPractice.addStaff({ authUserId, email });

  await deletePractice(practice, 'Test Practice');

  expect(await readServerDocument('accounts', authUserId)).toMatchObject({
    memberId: member.id,
  });
});

import { handleRenewToken } from '../../functions/src/auth/renewToken';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { decodeToken } from '../support/decodeToken';
import { seedPractice } from '../support/seedPractice';

test("the claims come from the caller's account, not from the old token", async () => {
  const practice = await seedPractice();
  const otherPractice = await seedPractice();
  const staff = await practice.addStaff();

  const { token } = await handleRenewToken(
    createHandlerContext({ ...staff, id: otherPractice.admin.id }),
  );

  expect(decodeToken(token).claims).toMatchObject({
    practiceId: practice.id,
    memberId: staff.id,
    role: 'staff',
  });
});

test('a disabled member gets no claims', async () => {
  const member = await (await seedPractice()).addStaff({ status: 'disabled' });

  const { token } = await handleRenewToken(createHandlerContext(member));

  expect(decodeToken(token).claims).toBeUndefined();
});

test('a signed-out caller is rejected', async () => {
  expect(
    await getRejectionCode(handleRenewToken(createHandlerContext(null))),
  ).toBe('unauthenticated');
});

test('a deleted account is rejected', async () => {
  const context = createHandlerContext({
    authUserId: 'deleted-uid',
    id: 'deleted-member',
  });

  expect(await getRejectionCode(handleRenewToken(context))).toBe(
    'unauthenticated',
  );
});

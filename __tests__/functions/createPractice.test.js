import { handleCreatePractice } from '../../functions/src/auth/createPractice';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { decodeToken } from '../support/decodeToken';
import { createAccountContext } from '../support/seedInvite';
import { readServerDocument, seedPractice } from '../support/seedPractice';

const INPUT = {
  practiceName: ' Logopädie am Park ',
  locationName: 'Centre',
  memberName: 'Anna Roth',
  language: 'de',
  timeZone: 'Europe/Vienna',
};

test('the creator becomes an active admin', async () => {
  const { memberId } = await handleCreatePractice(
    await createAccountContext(),
    INPUT,
  );

  expect(await readServerDocument('members', memberId)).toMatchObject({
    name: 'Anna Roth',
    role: 'admin',
    status: 'active',
    language: 'de',
  });
});

test('the practice starts with the default settings', async () => {
  const { token } = await handleCreatePractice(
    await createAccountContext(),
    INPUT,
  );

  expect(
    await readServerDocument('practices', decodeToken(token).claims.practiceId),
  ).toMatchObject({
    name: 'Logopädie am Park',
    timeZone: 'Europe/Vienna',
    expiryWarnDays: 14,
    retentionMonths: 6,
  });
});

test('an active member cannot create a second practice', async () => {
  const { admin } = await seedPractice();

  expect(
    await getRejectionCode(
      handleCreatePractice(createHandlerContext(admin), INPUT),
    ),
  ).toBe('already_in_practice');
});

test('a signed-out caller is rejected', async () => {
  expect(
    await getRejectionCode(
      handleCreatePractice(createHandlerContext(null), INPUT),
    ),
  ).toBe('unauthenticated');
});

test.each([
  { practiceName: ' ' },
  { locationName: 7 },
  { timeZone: 'Europe/Nowhere' },
  { language: 'fr' },
])('the input %j is rejected', async fields => {
  const context = await createAccountContext();

  expect(
    await getRejectionCode(
      handleCreatePractice(context, { ...INPUT, ...fields }),
    ),
  ).toBe('invalid_input');
});

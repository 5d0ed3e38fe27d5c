import { MINUTE_MS } from '@nextword/domain/dates';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import { generateId } from '../../dev/seed/documentBuilders';
import { handleRequestCode } from '../../functions/src/auth/requestCode';
import { getSignInCodeReference } from '../../functions/src/auth/signInCodes';
import { handleVerifyCode } from '../../functions/src/auth/verifyCode';
import { readDocument } from '../../functions/src/common/documents';
import {
  createHandlerContext,
  getRejectionCode,
} from '../support/createHandlerContext';
import { decodeToken } from '../support/decodeToken';
import { generateEmail } from '../support/seedInvite';
import { seedPractice } from '../support/seedPractice';

jest.mock('firebase-functions/logger');

const startTime = Date.now();

function createContextAt(elapsedMinutes, overrides) {
  return createHandlerContext(null, {
    now: startTime + elapsedMinutes * MINUTE_MS,
    ...overrides,
  });
}

async function requestCode(email, elapsedMinutes = 0) {
  const context = createContextAt(elapsedMinutes);
  await handleRequestCode(context, { email });
  return context.mailer.messages[0].text.match(/\d{6}/)[0];
}

function verifyCode(email, code, elapsedMinutes = 0) {
  return handleVerifyCode(createContextAt(elapsedMinutes), { email, code });
}

function submitIncorrectCode(email, correctCode) {
  return getRejectionCode(
    verifyCode(email, correctCode === '000000' ? '111111' : '000000'),
  );
}

async function submitIncorrectCodes(email, correctCode, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await submitIncorrectCode(email, correctCode);
  }
}

describe('requestCode', () => {
  test('stores neither the code nor the address', async () => {
    const email = generateEmail();
    await requestCode(email);

    expect(
      await readDocument(getSignInCodeReference(createContextAt(0), email)),
    ).toEqual({
      id: expect.stringMatching(/^[0-9a-f]{64}$/),
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      codeExpiresAt: startTime + 10 * MINUTE_MS,
      expiresAt: expect.any(Number),
    });
  });

  test('responds in the same way for a member and for an unknown address', async () => {
    const { admin } = await seedPractice();

    const memberResponse = await handleRequestCode(createContextAt(0), {
      email: admin.email,
    });
    const unknownResponse = await handleRequestCode(createContextAt(0), {
      email: generateEmail(),
    });

    expect([memberResponse, unknownResponse]).toEqual([undefined, undefined]);
  });

  test('writes the e-mail in the requested language', async () => {
    const context = createContextAt(0);

    await handleRequestCode(context, {
      email: generateEmail(),
      language: 'de',
    });

    expect(context.mailer.messages[0].subject).toBe(
      'Ihr Anmeldecode für Nextword',
    );
  });

  test.each([
    [14, 'rate_limited'],
    [15, null],
  ])(
    'a sixth request for one address after %i minutes gives %s',
    async (elapsedMinutes, expectedCode) => {
      const email = generateEmail();
      for (let requestCount = 0; requestCount < 5; requestCount++) {
        await requestCode(email);
      }

      expect(await getRejectionCode(requestCode(email, elapsedMinutes))).toBe(
        expectedCode,
      );
    },
  );

  test('refuses the 61st request from one client', async () => {
    const context = createContextAt(0, { clientIp: generateId() });
    for (let requestCount = 0; requestCount < 60; requestCount++) {
      await handleRequestCode(context, { email: generateEmail() });
    }

    expect(
      await getRejectionCode(
        handleRequestCode(context, { email: generateEmail() }),
      ),
    ).toBe('rate_limited');
  });

  test('reports a failed delivery', async () => {
    const context = createContextAt(0, {
      mailer: { send: () => Promise.reject(new Error('Connection refused')) },
    });

    expect(
      await getRejectionCode(
        handleRequestCode(context, { email: generateEmail() }),
      ),
    ).toBe('mail_failed');
  });

  test.each([
    null,
    {},
    { email: 7 },
    { email: 'anna' },
    { email: 'a@nextword.test,b@nextword.test' },
  ])('rejects the input %j', async input => {
    expect(
      await getRejectionCode(handleRequestCode(createContextAt(0), input)),
    ).toBe('invalid_input');
  });
});

describe('verifyCode', () => {
  test("gives a member a token with the member's claims", async () => {
    const practice = await seedPractice();
    const staff = await practice.addStaff();

    const { token } = await verifyCode(
      staff.email,
      await requestCode(` ${staff.email.toUpperCase()} `),
    );

    expect(decodeToken(token).claims).toEqual({
      practiceId: practice.id,
      memberId: staff.id,
      role: 'staff',
      locationIds: [practice.location.id],
    });
  });

  test('gives a new user a token that holds no address', async () => {
    const email = generateEmail();

    const { token } = await verifyCode(email, await requestCode(email));

    expect(JSON.stringify(decodeToken(token))).not.toContain(email);
  });

  test('gives the same uid on each sign-in', async () => {
    const email = generateEmail();

    const first = await verifyCode(email, await requestCode(email));
    const second = await verifyCode(email, await requestCode(email));

    expect(decodeToken(second.token).uid).toBe(decodeToken(first.token).uid);
  });

  test('accepts a code once', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    expect(await getRejectionCode(verifyCode(email, code))).toBe(
      'code_incorrect',
    );
  });

  test.each([
    [9.9, null],
    [10, 'code_expired'],
  ])(
    'a code entered after %d minutes gives %s',
    async (elapsedMinutes, expectedCode) => {
      const email = generateEmail();

      expect(
        await getRejectionCode(
          verifyCode(email, await requestCode(email), elapsedMinutes),
        ),
      ).toBe(expectedCode);
    },
  );

  test('five failures lock out the correct code', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitIncorrectCodes(email, code, 5);

    expect(await getRejectionCode(verifyCode(email, code))).toBe(
      'email_locked',
    );
  });

  test.each([
    [14.9, 'email_locked'],
    [15, null],
  ])(
    'a new code requested %d minutes after the lock gives %s',
    async (elapsedMinutes, expectedCode) => {
      const email = generateEmail();
      await submitIncorrectCodes(email, await requestCode(email), 5);

      expect(await getRejectionCode(requestCode(email, elapsedMinutes))).toBe(
        expectedCode,
      );
    },
  );

  test('a new code does not reset the failure count', async () => {
    const email = generateEmail();
    await submitIncorrectCodes(email, await requestCode(email), 4);

    expect(await submitIncorrectCode(email, await requestCode(email))).toBe(
      'email_locked',
    );
  });

  test('parallel attempts are all counted', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const rejectionCodes = await Promise.all(
      times(7, () => submitIncorrectCode(email, code)),
    );

    expect(countBy(rejectionCodes)).toEqual({
      code_incorrect: 4,
      email_locked: 3,
    });
  });

  test.each(['12345', '1234567', 'abcdef', 123456])(
    'rejects the malformed code %j',
    async code => {
      expect(await getRejectionCode(verifyCode(generateEmail(), code))).toBe(
        'invalid_input',
      );
    },
  );
});

import { FUNCTIONS_REGION } from '@nextword/domain/constants';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { onCall } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createMailer } from '../mail/createMailer.js';
import { runHandler } from './errors.js';

export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');
export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION });

const mailer = createMailer(() => ({
  host: process.env.SMTP_HOST,
  port: Number(process.env.SMTP_PORT),
  user: process.env.SMTP_USER,
  password: SMTP_PASSWORD.value(),
  from: process.env.MAIL_FROM,
}));

/** Returns the dependencies that every handler and job receives as its first parameter. */
export function createContext() {
  return {
    db: getFirestore(),
    auth: getAuth(),
    mailer,
    getSignInCodeKey: () => SIGN_IN_CODE_KEY.value(),
    now: Date.now(),
  };
}

// Google's front end appends the address that it saw. Earlier entries come from the client.
function getClientIp(request) {
  return (
    request.rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? null
  );
}

/**
 * Exposes `handler(context, input)` as a callable function. The context also has `clientIp` and
 * `caller`: `{ uid, memberId }` from the ID token, or null for a signed-out client.
 */
export function defineCallable(handler, options = {}) {
  return onCall(options, request => {
    const caller = request.auth
      ? { uid: request.auth.uid, memberId: request.auth.token.memberId ?? null }
      : null;
    return runHandler(
      handler,
      { ...createContext(), caller, clientIp: getClientIp(request) },
      request.data,
    );
  });
}

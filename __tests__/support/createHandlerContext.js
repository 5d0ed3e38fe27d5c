import { auth, db } from '../../dev/services/adminSdk';
import { FUNCTION_SECRETS } from '../../dev/services/settings';

function createRecordingMailer() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
    },
  };
}

/** Returns the context in which a server handler runs for `member`, or for a signed-out caller. */
export function createHandlerContext(member, overrides) {
  return {
    db,
    auth,
    mailer: createRecordingMailer(),
    getSignInCodeKey: () => FUNCTION_SECRETS.SIGN_IN_CODE_KEY,
    now: Date.now(),
    clientIp: null,
    caller: member ? { uid: member.authUserId, memberId: member.id } : null,
    ...overrides,
  };
}

/** Resolves with the code that the app would translate, or with null if `call` succeeds. */
export async function getRejectionCode(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!error.details?.code) {
      throw error;
    }
    return error.details.code;
  }
}

import { randomUUID } from 'node:crypto';
import { TokenRefusedError } from '../../functions/src/notifications/createPushGateway.js';

/** A PushGateway that records its sends. A send to a token in either set fails. */
export function createFakePushGateway() {
  const sends = [];
  const refusedTokens = new Set();
  const timeoutTokens = new Set();

  async function send(token, title, body, data) {
    if (refusedTokens.has(token)) {
      throw new TokenRefusedError('token is in refusedTokens');
    }
    if (timeoutTokens.has(token)) {
      throw new Error('The send timed out: token is in timeoutTokens');
    }
    sends.push({ token, title, body, data });
  }

  return {
    register: async () => randomUUID(),
    send,
    sends,
    refusedTokens,
    timeoutTokens,
  };
}

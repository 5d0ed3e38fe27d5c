import { randomUUID } from 'node:crypto';
import { MESSAGE_LIFETIME_MS } from '@nextword/domain/notificationEvents';
import { z } from 'zod';
import { serializeDocument } from '../common/documents.js';

/** The gateway will never accept this token. After any other error, a send can be retried. */
export class TokenRefusedError extends Error {}

/** The PushGateway. It has no vendor: the recipient's app listens to `pushMessages`. */
export function createPushGateway({ db, now }) {
  return {
    register: async () => randomUUID(),

    /**
     * `data` is `{ id, kind, entityId, practiceId, memberId, patientId }`. A second send with the
     * same `data.id` replaces the first message.
     */
    async send(token, title, body, data) {
      if (!z.uuid().safeParse(token).success) {
        throw new TokenRefusedError('token was not issued by register()');
      }
      const expiresAt = now + MESSAGE_LIFETIME_MS;
      await db
        .doc(`pushMessages/${data.id}`)
        .set(serializeDocument({ ...data, token, title, body, expiresAt }));
    },
  };
}

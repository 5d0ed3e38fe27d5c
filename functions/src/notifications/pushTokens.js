import { requireActiveMember } from '../common/access.js';
import { readDocument } from '../common/documents.js';

/** Gives the caller a push token. An existing one stays, because a member's phones share it. */
export async function handleRegisterPushToken(context) {
  const { db, pushGateway } = context;
  await db.runTransaction(async transaction => {
    const member = await requireActiveMember(context, transaction);
    if (member.pushToken === null) {
      transaction.update(db.doc(`members/${member.id}`), {
        pushToken: await pushGateway.register(),
      });
    }
  });
}

/** Clears `member.pushToken`, unless the member has registered another one meanwhile. */
export function clearPushToken(db, member) {
  const reference = db.doc(`members/${member.id}`);
  return db.runTransaction(async transaction => {
    const liveMember = await readDocument(reference, transaction);
    if (liveMember?.pushToken === member.pushToken) {
      transaction.update(reference, { pushToken: null });
    }
  });
}

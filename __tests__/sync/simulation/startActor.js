import { createLossyApi } from '../../support/createLossyApi';
import { createSignedInPhone } from '../../support/createPhone';
import { startClient, waitForFirstSync } from '../../support/startClient';
import { observeWrites } from './observeWrites';

function recordQueuedEdits(ledger, { memberId, tables }) {
  for (const mutation of tables.mutations.values()) {
    if (!ledger.edits.has(mutation.id)) {
      const cached = tables[mutation.collectionName].get(mutation.documentId);
      ledger.edits.set(mutation.id, {
        ...mutation,
        memberId,
        seenMutationId: cached?.lastMutationId,
      });
    }
  }
}

/** Starts a client for `member` that can be restarted and that reports its edits to `ledger`. */
export async function startActor(member, ledger) {
  const phone = await createSignedInPhone(member);
  const actor = { member, restart };

  async function launch() {
    const api = createLossyApi(observeWrites(phone.createApi(), ledger));
    Object.assign(actor, await startClient(phone, api));
    actor.sync.store.subscribe(state => recordQueuedEdits(ledger, state));
  }

  async function restart() {
    await actor.stop();
    await launch();
  }

  await launch();
  await waitForFirstSync(actor);
  return actor;
}

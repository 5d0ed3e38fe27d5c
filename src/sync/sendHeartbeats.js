import { processQueue } from './processQueue';
import { confirmAccess } from './verifyAccess';

/**
 * Sends a request on each clock tick: every minute and on return to the foreground. Listeners
 * report no error on a connection that hangs, so only this request's timeout reveals it.
 */
export function sendHeartbeats(connection, onResponse) {
  const { store } = connection.localData;
  let lastTick = store.getState().now;

  function findNewTick() {
    const { now } = store.getState();
    return now === lastTick ? null : now;
  }

  async function sendHeartbeat(tick) {
    lastTick = tick;
    await confirmAccess(connection);
    await onResponse();
  }

  return processQueue(connection, {
    findItem: findNewTick,
    processItem: sendHeartbeat,
  });
}

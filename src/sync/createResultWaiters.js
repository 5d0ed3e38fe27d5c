export const SAVE_TIMEOUT_MS = 15000;

/** Tracks the forms that are waiting for the server's answer to their mutation. */
export function createResultWaiters() {
  const waiters = new Map();

  /** Returns the callback that delivers the result, if a form is waiting. Stops its timeout. */
  function takeWaiter(mutationId) {
    const waiter = waiters.get(mutationId);
    waiters.delete(mutationId);
    clearTimeout(waiter?.timer);
    return waiter?.resolve;
  }

  function releaseWaiter(mutationId) {
    takeWaiter(mutationId)?.({ status: 'queued' });
  }

  function waitForResult(mutationId) {
    return new Promise(resolve => {
      const timer = setTimeout(
        () => releaseWaiter(mutationId),
        SAVE_TIMEOUT_MS,
      );
      waiters.set(mutationId, { resolve, timer });
    });
  }

  function releaseAllWaiters() {
    [...waiters.keys()].forEach(releaseWaiter);
  }

  return { waitForResult, takeWaiter, releaseAllWaiters };
}

import { AppError } from '../utils/AppError';

// Long, because the first result can hold a whole import.
const FIRST_RESULT_TIMEOUT_MS = 120000;

function createTimeoutError() {
  return new AppError(
    'network',
    `A listener had no result within FIRST_RESULT_TIMEOUT_MS (${FIRST_RESULT_TIMEOUT_MS})`,
  );
}

/**
 * Keeps a listener open for the lifetime of `connection`, and passes each result to
 * `storeData(draft, data)`. Resolves with the first result once that is stored.
 */
export function startListener(
  { signal, fail, writeSnapshot },
  listen,
  storeData,
) {
  return new Promise(resolve => {
    if (signal.aborted) {
      return;
    }
    const timer = setTimeout(
      () => fail(createTimeoutError()),
      FIRST_RESULT_TIMEOUT_MS,
    );
    const stopListening = listen({
      onData(data) {
        clearTimeout(timer);
        writeSnapshot(draft => storeData(draft, data)).then(
          () => resolve(data),
          fail,
        );
      },
      onError: fail,
    });
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      stopListening();
    });
  });
}

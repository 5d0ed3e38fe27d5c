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
    const stopListening = listen({
      onData: data =>
        writeSnapshot(draft => storeData(draft, data)).then(
          () => resolve(data),
          fail,
        ),
      onError: fail,
    });
    signal.addEventListener('abort', stopListening);
  });
}

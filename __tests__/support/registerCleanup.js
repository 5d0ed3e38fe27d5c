const cleanupCallbacks = [];

/** Runs `callback` after the current test. Callbacks run in reverse order. */
export function registerCleanup(callback) {
  cleanupCallbacks.unshift(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0)) {
    await callback();
  }
});

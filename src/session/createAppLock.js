import { MINUTE_MS } from '@nextword/domain/dates';
import { createStore } from 'zustand/vanilla';

const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Tracks whether the phone's owner has authenticated since the cold start, and since the last
 * BACKGROUND_TIMEOUT_MS in the background. Whether the lock is enabled is a member's preference.
 */
export function createAppLock({ appState, biometrics }) {
  const store = createStore(() => ({
    isAuthenticated: false,
    isInBackground: false,
  }));
  let timeoutStartedAt = null;

  function hasTimedOut() {
    const elapsedMs = Date.now() - timeoutStartedAt;
    // A negative value means that the clock was set back, so the real duration is unknown.
    return elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
  }

  // Ignores 'inactive', which iOS also reports while its authentication prompt is open.
  function handleStatusChange(status) {
    const { isAuthenticated, isInBackground } = store.getState();
    if (status === 'background' && !isInBackground) {
      timeoutStartedAt = Date.now();
      store.setState({ isInBackground: true });
    } else if (status === 'active' && isInBackground) {
      store.setState({
        isInBackground: false,
        isAuthenticated: isAuthenticated && !hasTimedOut(),
      });
    }
  }

  /** Shows the system prompt. Resolves with false if the user cancels it. */
  async function authenticate(prompt) {
    const isAuthenticated = await biometrics.authenticate(prompt);
    if (isAuthenticated) {
      // Android's passcode prompt puts the app in the background. That time must not count.
      timeoutStartedAt = Date.now();
      store.setState({ isAuthenticated });
    }
    return isAuthenticated;
  }

  return {
    store,
    authenticate,
    watchAppState: () => appState.subscribe(handleStatusChange),
  };
}

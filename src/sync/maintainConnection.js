import { selectIsOffline } from '../store/syncSelectors';
import { runConnection } from './runConnection';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

// A connection that lasted this long ends the backoff.
const STABLE_CONNECTION_MS = 60000;

const ACCESS_ENDED_CODES = [
  'member_disabled',
  'member_removed',
  'unauthenticated',
];

/** Keeps one connection open while the phone has a network, and reopens it after any failure. */
export function maintainConnection({
  api,
  localData,
  resultWaiters,
  memberId,
  device,
  onAccessEnded,
}) {
  const { store } = localData;
  let hasNetwork = null;
  let controller = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function closeConnection() {
    controller?.abort();
    clearTimeout(retryTimer);
  }

  function markOffline(connectionErrorCode) {
    store.setState({ connectionStatus: 'offline', connectionErrorCode });
    resultWaiters.releaseAllWaiters();
  }

  function scheduleRetry(connectionDurationMs) {
    if (connectionDurationMs >= STABLE_CONNECTION_MS) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    }
    retryTimer = setTimeout(openConnection, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function openConnection() {
    closeConnection();
    controller = new AbortController();
    const { signal } = controller;
    const openedAt = Date.now();

    function fail(error) {
      if (signal.aborted) {
        return;
      }
      closeConnection();
      if (ACCESS_ENDED_CODES.includes(error.code)) {
        onAccessEnded(error.code);
      } else if (error.code === 'access_changed') {
        openConnection();
      } else {
        markOffline(error.code ?? 'unexpected');
        scheduleRetry(Date.now() - openedAt);
      }
    }

    runConnection({
      api,
      localData,
      resultWaiters,
      memberId,
      signal,
      fail,
    }).catch(fail);
  }

  function reconnect() {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    if (hasNetwork) {
      openConnection();
    } else {
      closeConnection();
      markOffline('network');
    }
  }

  /** Unlike an automatic attempt, one that the user asked for is visible as 'connecting'. */
  function reconnectVisibly() {
    store.setState({ connectionStatus: 'connecting' });
    reconnect();
  }

  const unsubscribeConnectivity = device.connectivity.subscribe(isConnected => {
    if (isConnected !== hasNetwork) {
      hasNetwork = isConnected;
      reconnect();
    }
  });
  const unsubscribeAppState = device.appState.subscribe(status => {
    if (status === 'active' && selectIsOffline(store.getState())) {
      reconnect();
    }
  });

  function stop() {
    unsubscribeConnectivity();
    unsubscribeAppState();
    hasNetwork = false;
    closeConnection();
    resultWaiters.releaseAllWaiters();
  }

  return { reconnect: reconnectVisibly, stop };
}

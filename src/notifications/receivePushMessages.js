const RETRY_DELAY_MS = 30000;

/**
 * Passes the messages for `pushToken` to `onMessages`. If `pushToken` is null, it registers one
 * instead, which then arrives with the member document. Returns a function that stops it.
 */
export function receivePushMessages(
  api,
  { practiceId, memberId, pushToken, onMessages },
) {
  let isStopped = false;
  let retryTimer = null;
  let stopListening = null;

  function scheduleRetry() {
    if (!isStopped) {
      retryTimer = setTimeout(openConnection, RETRY_DELAY_MS);
    }
  }

  function openConnection() {
    if (pushToken === null) {
      api.callFunction('registerPushToken').catch(scheduleRetry);
      return;
    }
    // Sign-out clears the token, so the next sign-in does not receive the old messages again.
    const filters = [
      ['practiceId', '==', practiceId],
      ['memberId', '==', memberId],
      ['token', '==', pushToken],
    ];
    stopListening = api.listenToQuery(
      { collectionName: 'pushMessages', filters },
      { onData: onMessages, onError: scheduleRetry },
    );
  }

  openConnection();

  return function stopReceiving() {
    isStopped = true;
    clearTimeout(retryTimer);
    stopListening?.();
  };
}

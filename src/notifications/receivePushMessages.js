const RETRY_DELAY_MS = 30000;

/**
 * Passes the messages for `memberId` to `onMessages`. If `pushToken` is null, it registers one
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
    // No filter on the token: messages that were sent to an earlier one can still be waiting.
    const filters = [
      ['practiceId', '==', practiceId],
      ['memberId', '==', memberId],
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

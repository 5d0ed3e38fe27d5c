import { AppError } from '../../src/utils/AppError';

/** Wraps an API so that a test can lose the response to a write that the server committed. */
export function createLossyApi(api) {
  let onLoss = null;

  function deliverResponse(response) {
    if (!onLoss) {
      return response;
    }
    const callback = onLoss;
    onLoss = null;
    callback();
    throw new AppError('network', 'The test dropped the response');
  }

  return {
    ...api,

    async runTransaction(callback) {
      const result = await api.runTransaction(callback);
      return result === 'committed' ? deliverResponse(result) : result;
    },

    async callFunction(...args) {
      const result = await api.callFunction(...args);
      return result?.status === 'committed' ? deliverResponse(result) : result;
    },

    /** `callback` runs after the next commit, before the app sees the failure. */
    loseNextResponse(callback = () => {}) {
      onLoss = callback;
    },
  };
}

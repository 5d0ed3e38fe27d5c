import { useMemo } from 'react';
import { selectSyncProblem } from '../store/syncSelectors';
import { AppError } from '../utils/AppError';
import { useApi } from './useServices';
import { useSync } from './useSync';

/** Returns the API requests that are not queued. Offline, they reject at once and say so. */
export function useOnlineApi() {
  const api = useApi();
  const { store } = useSync();

  return useMemo(() => {
    function requireConnection(request) {
      return async (...args) => {
        if (selectSyncProblem(store.getState()) === 'offline') {
          throw new AppError('offline', 'connectionStatus is offline');
        }
        return request(...args);
      };
    }
    return {
      callFunction: requireConnection(api.callFunction),
      updateDocument: requireConnection(api.updateDocument),
      getPage: requireConnection(api.getPage),
    };
  }, [api, store]);
}

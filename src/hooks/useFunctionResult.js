import { useCallback, useEffect, useState } from 'react';
import { useApi, useDevice } from './useServices';

/**
 * Returns `{ result, error, isLoading, reload }` of a callable that only reads. It is called again
 * when the app returns to the foreground and when the identity of `input` changes.
 */
export function useFunctionResult(functionName, input) {
  const api = useApi();
  const { appState } = useDevice();
  const [requestCount, setRequestCount] = useState(1);
  const [state, setState] = useState({
    result: null,
    error: null,
    isLoading: true,
  });
  const reload = useCallback(() => setRequestCount(count => count + 1), []);

  useEffect(
    () => appState.subscribe(status => status === 'active' && reload()),
    [appState, reload],
  );

  useEffect(() => {
    let isCurrent = true;
    const updateState = changes =>
      isCurrent && setState(previous => ({ ...previous, ...changes }));

    updateState({ isLoading: true });
    api.callFunction(functionName, input).then(
      result => updateState({ result, error: null, isLoading: false }),
      error => updateState({ error, isLoading: false }),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, functionName, input, requestCount]);

  return { ...state, reload };
}

import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { useSync } from './useSync';

/** Like useSelector, but `selector` runs in a later task, after the screens have shown a change. */
export function useDeferredSelector(selector) {
  const { store } = useSync();
  const [value, setValue] = useState(() => selector(store.getState()));

  useEffect(() => {
    const updateValue = debounce(() => {
      const state = store.getState();
      // An updater's error reaches the error boundary. A timer's error would terminate the app.
      setValue(() => selector(state));
    });
    // The state can have changed between the render and this effect.
    updateValue();
    const unsubscribe = store.subscribe(updateValue);
    return () => {
      unsubscribe();
      updateValue.cancel();
    };
  }, [store, selector]);

  return value;
}

import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener` with 'active', 'background' or, on iOS, 'inactive'. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

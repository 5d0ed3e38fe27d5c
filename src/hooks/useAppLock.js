import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  APP_LOCK_PREFERENCE,
  selectIsAppLockEnabled,
} from '../store/privacySelectors';
import { AppError } from '../utils/AppError';
import { useDevice } from './useServices';
import { useSessionState } from './useSession';

/** Provides the result of createAppLock. */
export const AppLockContext = createContext(null);

/** The preference loads with the cached patients, so no render has them without it. */
export function useIsAppLockEnabled() {
  const store = useSessionState(state => state.sync?.store);
  const subscribe = useCallback(
    listener => (store ? store.subscribe(listener) : () => {}),
    [store],
  );
  return useSyncExternalStore(
    subscribe,
    () => Boolean(store) && selectIsAppLockEnabled(store.getState()),
  );
}

export function useAppLock() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const appLock = useContext(AppLockContext);
  const sync = useSessionState(state => state.sync);

  async function authenticate() {
    if (!(await biometrics.isAvailable())) {
      throw new AppError(
        'screen_lock_missing',
        'The phone has no passcode and no biometrics',
      );
    }
    return appLock.authenticate({
      title: t('appLock.prompt'),
      cancelLabel: t('common.cancel'),
    });
  }

  return {
    authenticate,
    setEnabled: isEnabled => sync.setPreference(APP_LOCK_PREFERENCE, isEnabled),
  };
}

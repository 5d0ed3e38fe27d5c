import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppLockContext, useIsAppLockEnabled } from '../../hooks/useAppLock';
import { useDevice } from '../../hooks/useServices';
import { createAppLock } from '../../session/createAppLock';
import { useColors } from '../../theme';
import { BusyIndicator } from '../app/BusyIndicator';
import { Column, OverlayHost } from '../ui';
import { ToastPauseContext } from '../ui/ToastHost';
import { UnlockPrompt } from './UnlockPrompt';

/** Covers its children while the app is locked. They stay mounted, so open forms keep their input. */
export function AppLock({ children }) {
  const device = useDevice();
  const colors = useColors();
  const [appLock] = useState(() => createAppLock(device));
  const { isAuthenticated, isInBackground } = useStore(appLock.store);
  // A returning app draws its first frame before JavaScript runs, so the cover must already be there.
  const isCovered =
    useIsAppLockEnabled() && (isInBackground || !isAuthenticated);

  useEffect(() => appLock.watchAppState(), [appLock]);

  return (
    <AppLockContext value={appLock}>
      <Column
        fill
        collapsable={false}
        aria-hidden={isCovered}
        style={isCovered && styles.hidden}
      >
        <ToastPauseContext value={isCovered}>{children}</ToastPauseContext>
      </Column>
      {isCovered && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        >
          <OverlayHost>
            {isAuthenticated ? <BusyIndicator /> : <UnlockPrompt />}
          </OverlayHost>
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});

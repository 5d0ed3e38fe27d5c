import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
// Clears the buttons in HeaderBar, so that Back and the actions stay usable.
const TOP_OFFSET = spacing.sm + sizes.touchTarget + spacing.xxl;

/** Provides `showToast({ message, tone, action })`. */
export const ToastContext = createContext(null);

/** While true, a toast is not announced and does not time out. */
export const ToastPauseContext = createContext(false);

export function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  const isPaused = useContext(ToastPauseContext);
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast || isPaused) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isPaused]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
          <Toast {...toast} onClose={() => setToast(null)} />
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useRef, useState } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useDevice } from '../../hooks/useServices';
import { useColors } from '../../theme';
import { OverlayContext } from './OverlayHost';

const ENTER_DURATION_MS = 180;
const ENTER_DISTANCE = 48;

function useIsTopOverlay() {
  const id = useId();
  const { overlayIds, setOverlayIds } = useContext(OverlayContext);
  useEffect(() => {
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOverlayIds]);
  return overlayIds.at(-1) === id;
}

/** Calls `onClose` on Android's Back button, and when the overlay's screen loses the focus. */
function useCloseRequests(onClose) {
  const navigation = useContext(NavigationContext);
  const { backButton } = useDevice();
  // Subscribing once keeps the order of the handlers, so that Back closes the top overlay.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(
    () => backButton.subscribe(() => onCloseRef.current()),
    [backButton],
  );
  useEffect(
    () => navigation?.addListener('blur', () => onCloseRef.current()),
    [navigation],
  );
}

/** The base of Sheet and ConfirmDialog. It is open for as long as it is rendered. */
export function Overlay({
  label,
  justify,
  panelStyle,
  keyboardVerticalOffset,
  onClose,
  children,
}) {
  const colors = useColors();
  const isTopOverlay = useIsTopOverlay();
  const [progress] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    progress.interpolate({
      inputRange: [0, 1],
      outputRange: [ENTER_DISTANCE, 0],
    }),
  );
  useCloseRequests(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [progress]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardVerticalOffset}
        aria-hidden={!isTopOverlay}
        style={[styles.container, { justifyContent: justify }]}
      >
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            { opacity: progress, backgroundColor: colors.backdrop },
          ]}
        >
          <Pressable
            accessible={false}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            panelStyle,
            {
              backgroundColor: colors.surface,
              opacity: progress,
              transform: [{ translateY }],
            },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
});

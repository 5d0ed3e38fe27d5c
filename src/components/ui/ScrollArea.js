import { createContext, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Provides `scrollToView(view)`, which moves `view` to the top of the ScrollArea. */
export const ScrollContext = createContext(null);

/**
 * Provides `revealView(view)`, which scrolls only if `view` ends below the ScrollArea's visible
 * part. The function changes with the ScrollArea's height.
 */
export const RevealContext = createContext(null);

export function ScrollArea({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const scrollToView = useCallback(view => {
    view.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
    );
  }, []);

  const revealView = useCallback(
    view =>
      view.measureLayout(contentRef.current, (left, top, width, height) => {
        const bottom = top + height + spacing.md;
        const requiredOffset = Math.min(top, bottom - viewportHeight);
        if (requiredOffset > offsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: requiredOffset });
        }
      }),
    [viewportHeight],
  );

  function handleScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      onScroll={handleScroll}
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollContext value={scrollToView}>
          <RevealContext value={revealView}>{children}</RevealContext>
        </ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});

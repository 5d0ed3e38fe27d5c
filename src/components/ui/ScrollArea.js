import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Provides `scrollToView(view)` to the fields inside a ScrollArea. */
export const ScrollContext = createContext(null);

export function ScrollArea({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback(view => {
    view.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});

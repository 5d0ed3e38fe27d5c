import { StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * Takes the free space of a wrapping Row. The Row wraps before the column becomes narrower than
 * `minWidth`, which scales with the phone's text size.
 */
export function TextColumn({ minWidth, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});

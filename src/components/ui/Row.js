import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out its children horizontally. `gap` is a key of spacing. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}) {
  const layout = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View style={[styles.row, wrap && styles.wrap, layout, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

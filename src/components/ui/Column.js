import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out its children vertically. `gap` is a key of spacing, and `fill` takes the free space. */
export function Column({ gap, align, fill = false, style, ...props }) {
  return (
    <View
      style={[
        fill && styles.fill,
        { gap: spacing[gap], alignItems: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';

/** Decorative. `segments` is a list of `{ value, color }`, each drawn as its share of `total`. */
export function ProgressBar({ segments, total }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={{
              width: `${(value / total) * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});

import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Row } from './Row';
import { Text } from './Text';

/** `stats` is a list of `{ value, label }`. */
export function StatStrip({ stats }) {
  const colors = useColors();
  return (
    <Row
      wrap
      align="flex-start"
      style={[styles.strip, { backgroundColor: colors.primaryContainer }]}
    >
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.stat}
        >
          <Text variant="heading" color="primary" align="center">
            {value}
          </Text>
          <Text variant="caption" color="secondaryText" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: '25%' },
});

import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { Column, Text } from '../ui';

const MAX_BAR_HEIGHT = 76;

export function MonthBar({ count, maxCount, color, label, year }) {
  const colors = useColors();
  const barStyle = {
    height: (count / maxCount) * MAX_BAR_HEIGHT,
    backgroundColor: count > 0 ? colors[color] : colors.border,
  };
  return (
    <Column fill gap="xs" align="center">
      <Text variant="captionStrong">{count}</Text>
      <View style={[styles.bar, barStyle]} />
      <Text variant="caption" color="secondaryText" align="center">
        {year ? `${label}\n${year}` : label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { width: '72%', maxWidth: 56, minHeight: 3, borderRadius: 8 },
});

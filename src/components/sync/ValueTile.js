import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Column, Text } from '../ui';

/** `isLocal` marks the value that the user entered. */
export function ValueTile({ label, value, isLocal = false }) {
  const colors = useColors();
  const backgroundColor = isLocal
    ? colors.primaryContainer
    : colors.neutralContainer;
  return (
    <Column
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text
        selectable
        variant="subheading"
        color={isLocal ? 'primary' : 'text'}
      >
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a line unless one needs more than its half.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radii.control,
  },
});

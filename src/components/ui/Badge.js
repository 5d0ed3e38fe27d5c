import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral' }) {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});

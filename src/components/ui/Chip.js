import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Pass `role` 'radio' or 'checkbox' for a chip that represents a choice. */
export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  selected = false,
  large = false,
  role = 'button',
  onPress,
  ...props
}) {
  const colors = useColors();
  const contentColor = selected ? 'primary' : 'text';
  const pillColors = {
    backgroundColor: selected ? colors.primaryContainer : colors.surface,
    borderColor: selected ? colors.primary : colors.border,
  };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.touchTarget}
      {...props}
    >
      <Row style={[styles.pill, large && styles.largePill, pillColors]}>
        {icon && (
          <Icon name={icon} size={16} color={iconColor ?? contentColor} />
        )}
        <Text variant="bodyStrong" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={contentColor} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    marginVertical: -spacing.xs,
  },
  pill: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  largePill: { minHeight: 46 },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  neutral: { background: 'neutralContainer', content: 'text' },
  destructive: { background: 'error', content: 'onError' },
  destructiveTonal: { background: 'errorContainer', content: 'error' },
};

/** `compact` is the size inside cards. `fill` shares the width of a Row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  fill = false,
  loading = false,
  onPress,
  ...props
}) {
  const colors = useColors();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={() => !loading && onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator size={18} color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text
        variant={compact ? 'bodyStrong' : 'subheading'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  fill: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label, disabled }`. `role` is 'tab' or 'radio'. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}) {
  const colors = useColors();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const selectionProps = isTabList
          ? { 'aria-selected': isSelected }
          : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            disabled={option.disabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.touchTarget}
            {...selectionProps}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  touchTarget: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});

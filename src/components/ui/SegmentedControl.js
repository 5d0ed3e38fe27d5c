import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this window width, the waiting list's German tabs fit one row only in smaller text.
const MIN_WIDTH_FOR_LABEL_TEXT = 340;

/** `options` is a list of `{ value, label, disabled }`. `role` is 'tab' or 'radio'. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const isTabList = role === 'tab';
  const textVariant =
    width < MIN_WIDTH_FOR_LABEL_TEXT ? 'captionStrong' : 'label';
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
            style={[styles.touchTarget, isTabList && styles.tab]}
            {...selectionProps}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant={textVariant}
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
  // Radio groups have no minimum width: six weekdays would wrap in a card on a 320-point screen.
  tab: { minWidth: sizes.touchTarget },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});

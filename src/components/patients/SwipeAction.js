import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { STATE_APPEARANCES } from './stateAppearance';

export function SwipeAction({ state, label, onPress }) {
  const colors = useColors();
  const { icon, tone } = STATE_APPEARANCES[state];
  return (
    <Touchable
      aria-label={label}
      testID="swipe-action"
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={24} color={tone} />
      <Text
        variant="captionStrong"
        color={tone}
        align="center"
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});

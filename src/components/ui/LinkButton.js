import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `inline` keeps the touch target without making the surrounding line taller. */
export function LinkButton({
  label,
  color = 'primary',
  inline = false,
  onPress,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, inline && styles.inline]}
      {...props}
    >
      <Text
        variant="bodyStrong"
        color={color}
        align={inline ? 'right' : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  inline: { marginVertical: -spacing.md },
});

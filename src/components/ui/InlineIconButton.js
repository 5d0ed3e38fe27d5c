import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon button without a background, for use inside a field or a row. */
export function InlineIconButton({
  icon,
  label,
  color = 'secondaryText',
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md },
});

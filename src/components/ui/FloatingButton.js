import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, useColors } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({ icon, label, right, bottom, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { right, bottom, backgroundColor: colors.primary },
      ]}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
});

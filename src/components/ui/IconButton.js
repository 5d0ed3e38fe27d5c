import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, sizes, useColors } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  tone = 'neutral',
  loading = false,
  onPress,
  ...props
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={() => !loading && onPress()}
      style={[styles.button, { backgroundColor: colors[`${tone}Container`] }]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator size={18} aria-hidden />
      ) : (
        <Icon
          name={icon}
          size={22}
          color={tone === 'neutral' ? 'text' : tone}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

import { StyleSheet, View } from 'react-native';
import { radii, useColors } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', large = false }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Icon name={icon} size={large ? 36 : 20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  large: { width: 80, height: 80, borderRadius: radii.round },
});

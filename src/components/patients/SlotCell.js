import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useColors } from '../../theme';
import { formatSlot } from '../../utils/patientText';
import { Icon, Touchable } from '../ui';

export function SlotCell({ slot, checked, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={formatSlot(t, slot)}
      aria-checked={checked}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.cell,
          {
            backgroundColor: checked ? colors.primary : colors.neutralContainer,
          },
        ]}
      >
        {checked && <Icon name="check" color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1, height: sizes.touchTarget, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

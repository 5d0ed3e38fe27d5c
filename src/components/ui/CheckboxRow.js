import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { CheckboxIcon } from './CheckboxIcon';
import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckboxRow({ label, checked, onChange, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
      {...props}
    >
      <CheckboxIcon checked={checked} />
      <Column fill>
        <Text>{label}</Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});

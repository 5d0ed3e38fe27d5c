import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function GroupLabel({ color = 'secondaryText', children }) {
  return (
    <Text variant="label" color={color} role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});

import { StyleSheet, View } from 'react-native';
import { radii, sizes, useColors } from '../../theme';
import { Text } from './Text';

function getInitials(name) {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  const initials =
    firstLetters.length > 1
      ? [firstLetters[0], firstLetters.at(-1)]
      : firstLetters;
  return initials.join('').toUpperCase();
}

export function Avatar({ name, tone = 'primary' }) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Text color={tone} allowFontScaling={false} style={styles.initials}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  initials: { fontWeight: '700' },
});

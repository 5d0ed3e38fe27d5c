import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';

const PULSE_DURATION_MS = 800;

/** The skeleton of a card that is loading. */
export function PlaceholderCard({ showAvatar = true, height }) {
  const fill = { backgroundColor: useColors().neutralContainer };
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.5), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Card aria-hidden style={{ height }}>
      <Animated.View style={[styles.content, { opacity }]}>
        {showAvatar && <View style={[styles.avatar, fill]} />}
        <Column fill gap="sm">
          <View style={[styles.line, styles.longLine, fill]} />
          <View style={[styles.line, fill]} />
        </Column>
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.round,
  },
  line: { width: '45%', height: 12, borderRadius: radii.round },
  longLine: { width: '70%', height: 16 },
});

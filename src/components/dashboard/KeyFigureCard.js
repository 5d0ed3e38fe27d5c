import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Column, Row, Text } from '../ui';

export function KeyFigureCard({
  label,
  value,
  caption,
  captionColor = 'secondaryText',
  graphic,
  onPress,
}) {
  return (
    <Card
      aria-label={`${label}: ${value}`}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs">
        <Column fill>
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
        </Column>
        {graphic}
      </Row>
      <Text variant="display">{value}</Text>
      {Boolean(caption) && (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: spacing.md },
});

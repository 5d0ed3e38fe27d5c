import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, textStyles } from '../../theme';
import { Card, Column, Row, Text, TextColumn } from '../ui';

export function KeyFigureCard({
  label,
  value,
  caption,
  captionColor = 'secondaryText',
  graphic,
  onPress,
}) {
  const { fontScale } = useWindowDimensions();
  // Reserves two lines, so that the values of adjacent cards align.
  const labelHeight = 2 * textStyles.label.lineHeight * fontScale;
  return (
    <TextColumn minWidth={112}>
      <Card
        aria-label={`${label}: ${value}`}
        accessibilityHint={caption}
        onPress={onPress}
        style={styles.card}
      >
        <Row gap="xs" style={{ minHeight: labelHeight }}>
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
    </TextColumn>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.md },
});

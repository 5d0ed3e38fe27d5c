import { StyleSheet, View } from 'react-native';
import { hasUnsentChanges } from '../../sync/mutations';
import { sizes, spacing } from '../../theme';
import { UnsentBadge } from '../sync/UnsentBadge';
import { Column, Row, Text, Touchable } from '../ui';

/** A prescription or contact. `badge` moves below the title on a narrow screen. */
export function PatientRecordRow({
  document,
  leading,
  title,
  subtitle,
  note,
  badge,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      <View style={styles.leading}>{leading}</View>
      <Column fill style={styles.content}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        <Text variant="caption" color="secondaryText" numberOfLines={4}>
          {subtitle}
        </Text>
        {Boolean(note) && <Text>{note}</Text>}
        {hasUnsentChanges(document) && (
          <Row>
            <UnsentBadge document={document} />
          </Row>
        )}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.md },
  leading: { paddingTop: 2 },
  content: { gap: 2 },
  title: { flexShrink: 1 },
});

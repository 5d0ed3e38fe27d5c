import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** An empty, error or not-permitted state. The children are the buttons for what to do next. */
export function StatusMessage({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <Column gap="md" align="center">
        {icon && <IconTile large icon={icon} tone={tone} />}
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  actions: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth },
  message: { maxWidth: 280 },
});

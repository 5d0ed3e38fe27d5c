import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { RowContent } from './RowContent';
import { Text } from './Text';

/** `action` holds the props of an optional LinkButton. */
export function Banner({
  icon = 'alert-outline',
  tone = 'warning',
  message,
  action,
}) {
  const colors = useColors();
  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
      <RowContent
        minTextWidth={150}
        trailing={action && <LinkButton inline color={tone} {...action} />}
      >
        <Text color={tone}>{message}</Text>
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
});

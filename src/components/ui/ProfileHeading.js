import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** The first line of a person's detail screen. `badge` moves below a long name. */
export function ProfileHeading({ name, subtitle, badge, trailing }) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column fill gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title" role="heading" style={styles.name}>
            {name}
          </Text>
          {badge}
        </Row>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});

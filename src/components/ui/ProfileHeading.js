import { Avatar } from './Avatar';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** The first line of a person's detail screen. */
export function ProfileHeading({ name, subtitle, trailing }) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column fill>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

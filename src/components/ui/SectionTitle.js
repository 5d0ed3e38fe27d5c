import { Column } from './Column';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

/** `action` holds the props of an optional LinkButton. */
export function SectionTitle({ title, action }) {
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      </Column>
      {action && <LinkButton inline {...action} />}
    </Row>
  );
}

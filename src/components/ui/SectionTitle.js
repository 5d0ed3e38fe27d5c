import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { RowContent } from './RowContent';
import { Text } from './Text';

/** `action` holds the props of an optional LinkButton. */
export function SectionTitle({ title, action }) {
  return (
    <Row>
      <RowContent trailing={action && <LinkButton inline {...action} />}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      </RowContent>
    </Row>
  );
}

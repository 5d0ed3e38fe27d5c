import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

/** A stored value under its label. */
export function DetailRow({ label, value, trailing }) {
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant="bodyLarge" selectable>
          {value}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

import { Card, Column, Row, Text } from '../ui';

/** The optional `emptyMessage` replaces the chart when `total` is 0. */
export function ChartCard({ title, total, emptyMessage, children }) {
  return (
    <Card>
      <Row accessible role="heading" aria-label={`${title}: ${total}`}>
        <Column fill>
          <Text variant="subheading">{title}</Text>
        </Column>
        <Text variant="bodyStrong" color="primary">
          {total}
        </Text>
      </Row>
      {total === 0 && emptyMessage ? (
        <Text color="secondaryText">{emptyMessage}</Text>
      ) : (
        children
      )}
    </Card>
  );
}

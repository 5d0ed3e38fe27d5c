import { Column, PlaceholderCard, PlaceholderList, Row } from '../ui';

const CARD_HEIGHT = 112;

export function DashboardPlaceholder() {
  const card = <PlaceholderCard showAvatar={false} height={CARD_HEIGHT} />;
  const column = (
    <Column fill gap="md">
      {card}
      {card}
    </Column>
  );
  return (
    <>
      {card}
      <Row gap="md">
        {column}
        {column}
      </Row>
      <PlaceholderList count={2} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, Text } from '../ui';

/** Asks in which of two `orders` a column's dates or names are written, quoting `example`. */
export function OrderChoiceCard({
  title,
  example,
  orders,
  value,
  disabled,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <Text color="secondaryText">{t('importOrder.message', { example })}</Text>
      <SegmentedControl
        role="radio"
        label={title}
        options={orders.map(order => ({
          value: order,
          label: t(`importOrder.${order}`),
          disabled,
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

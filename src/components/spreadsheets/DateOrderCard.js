import { DATE_ORDERS } from '@nextword/domain/importMapping';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, Text } from '../ui';
import { getColumnTitle } from './importText';

export function DateOrderCard({ column, disabled, onChange }) {
  const { t } = useTranslation();
  const title = t('importDates.title', { title: getColumnTitle(t, column) });
  return (
    <Card title={title}>
      <Text color="secondaryText">
        {t('importDates.message', { date: column.ambiguousDate })}
      </Text>
      <SegmentedControl
        role="radio"
        label={title}
        options={DATE_ORDERS.map(value => ({
          value,
          label: t(`importDates.${value}`),
          disabled,
        }))}
        value={column.dateOrder}
        onChange={onChange}
      />
    </Card>
  );
}

import {
  COMBINED_NAME_FIELDS,
  DATE_ORDERS,
} from '@nextword/domain/importMapping';
import { useTranslation } from 'react-i18next';
import { getColumnTitle } from './importText';
import { OrderChoiceCard } from './OrderChoiceCard';

/** Renders nothing unless the dates or names of `column` are ambiguous. */
export function ColumnOrderCard({ column, actions, disabled }) {
  const { t } = useTranslation();
  const title = getColumnTitle(t, column);
  if (column.ambiguousName) {
    return (
      <OrderChoiceCard
        title={t('importOrder.namesTitle', { title })}
        example={column.ambiguousName}
        orders={COMBINED_NAME_FIELDS}
        value={column.field}
        disabled={disabled}
        onChange={field => actions.setColumnField(column.letter, field)}
      />
    );
  }
  if (column.ambiguousDate) {
    return (
      <OrderChoiceCard
        title={t('importOrder.datesTitle', { title })}
        example={column.ambiguousDate}
        orders={DATE_ORDERS}
        value={column.dateOrder}
        disabled={disabled}
        onChange={dateOrder => actions.setDateOrder(column.letter, dateOrder)}
      />
    );
  }
  return null;
}

import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../ui';
import { getFieldLabel } from './importText';

const APPEARANCES = {
  error: { icon: 'close-circle-outline', tone: 'error' },
  duplicate: { icon: 'account-multiple-outline', tone: 'neutral' },
  warning: { icon: 'alert-outline', tone: 'warning' },
};

export function RowReport({ report }) {
  const { t } = useTranslation();
  const { kind, rowNumber, name, issues } = report;
  const messages = issues.map(({ code, field, text, result }) =>
    t(`importIssues.${code}`, {
      field: field && getFieldLabel(t, field),
      text,
      result,
    }),
  );
  return (
    <ListRow
      {...APPEARANCES[kind]}
      accessible
      title={joinDetails(t('importRows.row', { rowNumber }), name)}
      subtitle={messages.join('\n')}
    />
  );
}

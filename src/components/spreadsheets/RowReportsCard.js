import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui';
import { RowReport } from './RowReport';

const VISIBLE_REPORT_COUNT = 3;

export function RowReportsCard({ preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [errors, duplicates] = partition(preview.skippedRows, {
    kind: 'error',
  });
  const reports = [...errors, ...preview.warnings, ...duplicates];

  if (reports.length === 0) {
    return null;
  }
  const showAllAction = {
    label: t('importRows.showAll'),
    onPress: () => navigation.navigate('ImportRows', { reports }),
  };
  return (
    <Card
      title={t('importRows.title')}
      action={reports.length > VISIBLE_REPORT_COUNT && showAllAction}
    >
      {reports.slice(0, VISIBLE_REPORT_COUNT).map((report, index) => (
        <RowReport key={index} report={report} />
      ))}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { AdminOnly, ContentList, StackLayout } from '../../components/layout';
import { RowReport } from '../../components/spreadsheets/RowReport';
import { Card } from '../../components/ui';

function renderReport({ item }) {
  return (
    <Card>
      <RowReport report={item} />
    </Card>
  );
}

/** Lists the route parameter `reports`: the skipped rows and the warnings of an import. */
export function ImportRowsScreen({ route }) {
  const { t } = useTranslation();
  const title = t('importRows.title');
  return (
    <AdminOnly title={title}>
      <StackLayout title={title}>
        <ContentList
          data={route.params.reports}
          keyExtractor={(report, index) => String(index)}
          renderItem={renderReport}
        />
      </StackLayout>
    </AdminOnly>
  );
}

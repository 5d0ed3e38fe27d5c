import { useTranslation } from 'react-i18next';
import { AdminOnly, ContentArea, StackLayout } from '../../components/layout';
import { ExportCard } from '../../components/spreadsheets/ExportCard';
import { ImportCard } from '../../components/spreadsheets/ImportCard';
import { Banner } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectIsOffline } from '../../store/syncSelectors';
import { sizes } from '../../theme';

export function ImportExportScreen() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const title = t('titles.importExport');
  return (
    <AdminOnly title={title}>
      <StackLayout title={title}>
        <ContentArea maxWidth={sizes.formWidth}>
          {isOffline && (
            <Banner icon="cloud-off-outline" message={t('import.offline')} />
          )}
          <ImportCard disabled={isOffline} />
          <ExportCard disabled={isOffline} />
        </ContentArea>
      </StackLayout>
    </AdminOnly>
  );
}

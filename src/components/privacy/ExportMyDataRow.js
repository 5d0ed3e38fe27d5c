import { useTranslation } from 'react-i18next';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { ActionRow } from './ActionRow';

export function ExportMyDataRow() {
  const { t } = useTranslation();
  const [exportWorkbook, isExporting] = useWorkbookExport();
  return (
    <ActionRow
      icon="account-arrow-down-outline"
      title={t('dataProtection.exportMyData')}
      subtitle={t('dataProtection.exportMyDataHint')}
      loading={isExporting}
      onPress={() => exportWorkbook('exportMyData')}
    />
  );
}

import { MAX_IMPORT_ROWS } from '@nextword/domain/spreadsheets';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { useWorkbookPicker } from '../../hooks/useWorkbookPicker';
import { Button, Card, Column, ListRow, Text } from '../ui';

export function ImportCard({ disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pickWorkbook, isPicking] = useWorkbookPicker(file =>
    navigation.navigate('Import', { file }),
  );
  const [exportWorkbook, isExporting] = useWorkbookExport();
  return (
    <Card>
      <ListRow
        icon="file-import-outline"
        title={t('import.title')}
        subtitle={t('import.subtitle', { limit: MAX_IMPORT_ROWS })}
      />
      <Text color="secondaryText">{t('import.message')}</Text>
      <Column gap="sm">
        <Button
          label={t('import.chooseFile')}
          icon="folder-open-outline"
          loading={isPicking}
          disabled={disabled}
          onPress={pickWorkbook}
        />
        <Button
          compact
          variant="tonal"
          label={t('import.shareTemplate')}
          loading={isExporting}
          disabled={disabled}
          onPress={() => exportWorkbook('exportTemplate')}
        />
      </Column>
    </Card>
  );
}

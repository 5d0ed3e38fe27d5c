import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { Card, ListRow, StatStrip } from '../ui';
import { ChoiceRow } from './ChoiceRow';

export function ImportFileCard({ fileName, preview, actions, disabled }) {
  const { t } = useTranslation();
  const { sheetName, sheetNames, rowCount, patients, skippedRows } = preview;
  const { duplicate: duplicateCount = 0, error: errorCount = 0 } = countBy(
    skippedRows,
    'kind',
  );
  return (
    <Card>
      <ListRow
        icon="file-excel-outline"
        tone="success"
        title={fileName}
        subtitle={joinDetails(
          t('importPreview.sheetName', { sheetName }),
          t('importPreview.rowCount', { count: rowCount }),
        )}
      />
      <StatStrip
        stats={[
          { value: patients.length, label: t('importPreview.toAdd') },
          {
            value: duplicateCount,
            label: t('importPreview.duplicates', { count: duplicateCount }),
          },
          {
            value: errorCount,
            label: t('importPreview.errors', { count: errorCount }),
          },
        ]}
      />
      {sheetNames.length > 1 && (
        <ChoiceRow
          title={t('importPreview.sheet')}
          subtitle={t('importPreview.sheetHint', {
            sheetCount: sheetNames.length,
          })}
          options={sheetNames.map(name => ({ value: name, label: name }))}
          value={sheetName}
          disabled={disabled}
          onChange={actions.setSheetName}
        />
      )}
    </Card>
  );
}

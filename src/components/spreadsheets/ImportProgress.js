import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectImportedCount } from '../../store/importSelectors';
import { ProgressBar, StatusMessage, Text } from '../ui';

export function ImportProgress({ importId, totalCount }) {
  const { t } = useTranslation();
  const addedCount = useSelector(selectImportedCount, importId);
  return (
    <StatusMessage
      icon="file-import-outline"
      title={t('importProgress.title')}
      message={t('importProgress.message')}
    >
      <ProgressBar
        segments={[{ value: addedCount, color: 'primary' }]}
        total={totalCount}
      />
      <Text variant="label" align="center" accessibilityLiveRegion="polite">
        {t('importProgress.count', { addedCount, totalCount })}
      </Text>
    </StatusMessage>
  );
}

import { useTranslation } from 'react-i18next';
import { hasUnsentChanges } from '../../sync/mutations';
import { Badge } from '../ui';

export function UnsentBadge({ document }) {
  const { t } = useTranslation();
  return (
    hasUnsentChanges(document) && (
      <Badge icon="cloud-upload-outline" label={t('syncStatus.unsent')} />
    )
  );
}

import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useSync';
import { Button, StatusMessage } from '../ui';

export function FirstSyncError() {
  const { t } = useTranslation();
  const sync = useSync();
  return (
    <StatusMessage
      icon="cloud-off-outline"
      tone="neutral"
      title={t('firstSync.errorTitle')}
      message={t('firstSync.errorMessage')}
    >
      <Button label={t('common.retry')} onPress={sync.reconnect} />
    </StatusMessage>
  );
}

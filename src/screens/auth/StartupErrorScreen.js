import { useTranslation } from 'react-i18next';
import { CenteredLayout } from '../../components/layout';
import { Button, StatusMessage } from '../../components/ui';
import { useSession } from '../../hooks/useSession';

export function StartupErrorScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <CenteredLayout>
      <StatusMessage
        icon="database-alert-outline"
        tone="error"
        title={t('startupError.title')}
        message={t('startupError.message')}
      >
        <Button label={t('common.retry')} onPress={session.start} />
      </StatusMessage>
    </CenteredLayout>
  );
}

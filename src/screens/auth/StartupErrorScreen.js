import { useTranslation } from 'react-i18next';
import { RecoveryMessage } from '../../components/app/RecoveryMessage';
import { useSession } from '../../hooks/useSession';

export function StartupErrorScreen() {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <RecoveryMessage
      icon="database-alert-outline"
      title={t('startupError.title')}
      message={t('startupError.message')}
      onRetry={session.start}
      onSignOut={session.signOut}
    />
  );
}

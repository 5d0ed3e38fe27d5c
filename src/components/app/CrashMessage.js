import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../hooks/useSession';
import { RecoveryMessage } from './RecoveryMessage';

export function CrashMessage({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const session = useSession();
  const isSignedIn = useSessionState(state => state.email !== null);

  async function signOutAndRetry() {
    await session.signOut();
    resetErrorBoundary();
  }

  return (
    <RecoveryMessage
      icon="alert-circle-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      onRetry={resetErrorBoundary}
      onSignOut={isSignedIn ? signOutAndRetry : undefined}
    />
  );
}

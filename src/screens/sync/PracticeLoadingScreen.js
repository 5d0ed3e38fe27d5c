import { useTranslation } from 'react-i18next';
import { BusyIndicator } from '../../components/app/BusyIndicator';
import { CenteredLayout } from '../../components/layout';
import { FirstSyncError } from '../../components/sync/FirstSyncError';
import { LinkButton } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useSelector } from '../../hooks/useSync';
import {
  selectHasUnsentData,
  selectIsOffline,
} from '../../store/syncSelectors';

export function PracticeLoadingScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const isOffline = useSelector(selectIsOffline);
  const hasUnsentData = useSelector(selectHasUnsentData);

  if (!isOffline) {
    return <BusyIndicator />;
  }
  return (
    <CenteredLayout
      footer={
        !hasUnsentData && (
          <LinkButton label={t('common.signOut')} onPress={session.signOut} />
        )
      }
    >
      <FirstSyncError />
    </CenteredLayout>
  );
}

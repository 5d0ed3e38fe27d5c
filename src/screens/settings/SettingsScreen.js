import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { PrivacySettings } from '../../components/privacy/PrivacySettings';
import { NotificationSettings } from '../../components/settings/NotificationSettings';
import { PrescriptionSettings } from '../../components/settings/PrescriptionSettings';
import { ProfileSettings } from '../../components/settings/ProfileSettings';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { PracticeSettingsCard } from '../../components/team/PracticeSettingsCard';
import { Banner } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { selectIsOffline } from '../../store/syncSelectors';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const isOffline = useSelector(selectIsOffline);
  return (
    <StackLayout title={t('titles.settings')}>
      <ContentArea>
        {isOffline && (
          <Banner
            icon="information-outline"
            tone="neutral"
            message={t('settings.offline')}
          />
        )}
        <ProfileSettings />
        <NotificationSettings />
        <PrescriptionSettings />
        {isAdmin && <PracticeSettingsCard />}
        <PrivacySettings />
        <SignOutButton />
      </ContentArea>
    </StackLayout>
  );
}

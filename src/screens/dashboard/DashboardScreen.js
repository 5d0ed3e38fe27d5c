import { useTranslation } from 'react-i18next';
import { DashboardContent } from '../../components/dashboard/DashboardContent';
import { DashboardPlaceholder } from '../../components/dashboard/DashboardPlaceholder';
import { TabLayout } from '../../components/layout';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { Avatar, Touchable } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';
import { selectMember } from '../../store/practiceSelectors';

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const locationId = useSelector(selectCurrentLocationId);
  return (
    <TabLayout
      title={t('titles.dashboard')}
      actions={
        <Touchable
          aria-label={t('titles.settings')}
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar name={member.name} />
        </Touchable>
      }
    >
      <FirstSyncBoundary
        locationId={locationId}
        placeholder={<DashboardPlaceholder />}
      >
        <DashboardContent locationId={locationId} />
      </FirstSyncBoundary>
    </TabLayout>
  );
}

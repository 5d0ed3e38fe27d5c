import { useTranslation } from 'react-i18next';
import { ContentArea, TabLayout } from '../../components/layout';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { TherapistList } from '../../components/therapists/TherapistList';
import { IconButton } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';
import { selectIsAdmin } from '../../store/practiceSelectors';

export function TherapistsScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const locationId = useSelector(selectCurrentLocationId);
  return (
    <TabLayout
      title={t('titles.therapists')}
      actions={
        isAdmin && (
          <IconButton
            icon="plus"
            label={t('therapistForm.addTitle')}
            onPress={() => navigation.navigate('TherapistForm')}
          />
        )
      }
    >
      <FirstSyncBoundary locationId={locationId}>
        <ContentArea>
          <TherapistList locationId={locationId} />
        </ContentArea>
      </FirstSyncBoundary>
    </TabLayout>
  );
}

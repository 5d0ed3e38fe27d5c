import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentArea, TabLayout } from '../../components/layout';
import { CapacityPlanning } from '../../components/planning/CapacityPlanning';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { TherapistList } from '../../components/therapists/TherapistList';
import { IconButton, SegmentedControl } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';
import { selectIsAdmin } from '../../store/practiceSelectors';

export function TherapistsScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const locationId = useSelector(selectCurrentLocationId);
  const [segment, setSegment] = useState('therapists');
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
          <SegmentedControl
            role="radio"
            label={t('capacityPlanning.view')}
            options={[
              { value: 'therapists', label: t('titles.therapists') },
              { value: 'capacity', label: t('capacityPlanning.title') },
            ]}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'therapists' ? (
            <TherapistList locationId={locationId} />
          ) : (
            <CapacityPlanning locationId={locationId} />
          )}
        </ContentArea>
      </FirstSyncBoundary>
    </TabLayout>
  );
}

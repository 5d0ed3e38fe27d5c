import { getDefaultSlot } from '@nextword/domain/slotCandidates';
import maxBy from 'lodash/maxBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { CandidateList } from '../../components/planning/CandidateList';
import { SlotCard } from '../../components/planning/SlotCard';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { TherapistOptionList } from '../../components/therapists/TherapistOptionList';
import { Button, Sheet, StatusMessage } from '../../components/ui';
import { useCalendar, useSelector } from '../../hooks/useSync';
import {
  ALL_LOCATIONS,
  selectActiveLocations,
} from '../../store/locationSelectors';
import { selectActiveCapacities } from '../../store/therapistSelectors';

/**
 * The route has a `therapistId`, or the `locationId` whose therapists to choose from. For a slot that
 * was just freed it also has `slot` and `previousPatientId`, who is not offered that slot again.
 */
export function FillSlotScreen({ navigation, route }) {
  const {
    locationId = ALL_LOCATIONS,
    therapistId,
    previousPatientId,
  } = route.params;
  const { t } = useTranslation();
  const { today } = useCalendar();
  const locations = useSelector(selectActiveLocations);
  const capacities = useSelector(selectActiveCapacities, locationId);
  // Starting with the sheet open saves one tap between the dashboard and the call.
  const [isSheetOpen, setIsSheetOpen] = useState(
    !therapistId && capacities.length > 1,
  );
  // Fixed when the screen opens, so that a placement does not switch the therapist.
  const [defaultTherapistId] = useState(
    () => maxBy(capacities, 'freeSlots')?.therapist.id,
  );
  const capacity = capacities.find(
    ({ therapist }) => therapist.id === (therapistId ?? defaultTherapistId),
  );
  const slot = route.params.slot ?? getDefaultSlot(today);

  function updateSelection(selection) {
    setIsSheetOpen(false);
    navigation.setParams({ ...selection, previousPatientId: null });
  }

  if (!capacity) {
    return (
      <StackLayout title={t('fillSlot.title')}>
        <ContentArea>
          <StatusMessage
            icon="pause-circle-outline"
            tone="neutral"
            title={t('recordGone.title')}
            message={t('fillSlot.therapistUnavailable')}
          >
            <Button
              label={t('recordGone.action')}
              onPress={navigation.goBack}
            />
          </StatusMessage>
        </ContentArea>
      </StackLayout>
    );
  }
  return (
    <StackLayout title={t('fillSlot.title')}>
      <FirstSyncBoundary locationId={capacity.therapist.locationId}>
        <CandidateList
          capacity={capacity}
          slot={slot}
          excludedPatientId={previousPatientId}
          header={
            <SlotCard
              capacity={capacity}
              slot={slot}
              onPressTherapist={() => setIsSheetOpen(true)}
              onChangeSlot={nextSlot => updateSelection({ slot: nextSlot })}
            />
          }
        />
      </FirstSyncBoundary>
      {isSheetOpen && (
        <Sheet
          title={t('fillSlot.chooseTherapist')}
          onClose={() => setIsSheetOpen(false)}
        >
          <TherapistOptionList
            capacities={capacities}
            showLocation={locationId === ALL_LOCATIONS && locations.length > 1}
            value={capacity.therapist.id}
            onChange={id => updateSelection({ therapistId: id })}
          />
        </Sheet>
      )}
    </StackLayout>
  );
}

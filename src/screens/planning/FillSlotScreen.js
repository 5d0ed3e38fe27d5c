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

/** Returns the patient who gave up the selected slot. An unrecorded slot may have been any slot. */
function getExcludedPatientId(params, therapistId, slot) {
  const isFreedSlot =
    params.therapistId === therapistId &&
    (!params.slot || params.slot === slot);
  return isFreedSlot ? params.previousPatientId : undefined;
}

/**
 * The route has a `therapistId`, or the `locationId` whose therapists to choose from. For a slot that
 * was just freed it also has `slot` and `previousPatientId`, who is not offered that slot again.
 * The selection is kept in the route too, so that navigating to the open screen resets it.
 */
export function FillSlotScreen({ navigation, route: { params } }) {
  const {
    locationId = ALL_LOCATIONS,
    selectedTherapistId,
    selectedSlot,
  } = params;
  const { t } = useTranslation();
  const { today } = useCalendar();
  const locations = useSelector(selectActiveLocations);
  const capacities = useSelector(selectActiveCapacities, locationId);
  // Starting with the sheet open saves one tap between the dashboard and the call.
  const [isSheetOpen, setIsSheetOpen] = useState(
    !params.therapistId && capacities.length > 1,
  );
  // Fixed when the screen opens, so that a placement does not switch the therapist.
  const [defaultTherapistId] = useState(
    () => maxBy(capacities, 'freeSlots')?.therapist.id,
  );
  const therapistId =
    selectedTherapistId ?? params.therapistId ?? defaultTherapistId;
  const capacity = capacities.find(
    ({ therapist }) => therapist.id === therapistId,
  );
  const slot = selectedSlot ?? params.slot ?? getDefaultSlot(today);

  function selectTherapist(id) {
    setIsSheetOpen(false);
    navigation.setParams({ selectedTherapistId: id });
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
          excludedPatientId={getExcludedPatientId(params, therapistId, slot)}
          header={
            <SlotCard
              capacity={capacity}
              slot={slot}
              onPressTherapist={() => setIsSheetOpen(true)}
              onChangeSlot={nextSlot =>
                navigation.setParams({ selectedSlot: nextSlot })
              }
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
            onChange={selectTherapist}
          />
        </Sheet>
      )}
    </StackLayout>
  );
}

import { therapistSchema } from '@nextword/domain/therapistSchema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDefaultLocationId } from '../store/locationSelectors';
import { useOnlineApi } from './useOnlineApi';
import { useSaveFeedback } from './useSaveFeedback';
import { useSaveForm } from './useSaveForm';
import { useSelector, useSync } from './useSync';

function buildFormValues(therapist = {}, defaultLocationId) {
  return {
    name: therapist.name ?? '',
    weeklySlots: String(therapist.weeklySlots ?? ''),
    locationId: therapist.locationId ?? defaultLocationId,
    specialties: therapist.specialties ?? [],
    memberId: therapist.memberId ?? null,
    active: therapist.active ?? true,
  };
}

/** Returns the form that edits `therapist`, or that adds a therapist if it is undefined. */
export function useTherapistForm(therapist, initialLocationId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const { callFunction } = useOnlineApi();
  const showSaveFeedback = useSaveFeedback();
  const defaultLocationId = useSelector(selectDefaultLocationId);
  const [baseTherapist] = useState(therapist);

  function addTherapist(values) {
    return sync.createDocument('therapists', values, { waitForServer: true });
  }

  async function updateTherapist({ locationId, ...values }) {
    if (locationId !== baseTherapist.locationId) {
      await callFunction('moveTherapist', {
        therapistId: baseTherapist.id,
        locationId,
      });
    }
    return sync.updateDocument('therapists', baseTherapist, values, {
      waitForServer: true,
    });
  }

  return useSaveForm({
    schema: therapistSchema,
    defaultValues: buildFormValues(
      baseTherapist,
      initialLocationId ?? defaultLocationId,
    ),
    save: baseTherapist ? updateTherapist : addTherapist,
    onSaved(result) {
      showSaveFeedback(
        result,
        t(baseTherapist ? 'common.saved' : 'therapistForm.added'),
      );
      navigation.goBack();
    },
  });
}

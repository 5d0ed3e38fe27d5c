import { isAssigned } from '@nextword/domain/patientStates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction';
import { useSaveFeedback } from './useSaveFeedback';
import { useDocument, useSync } from './useSync';

/**
 * Returns `[save, isSaving]` for a sheet that changes `patient`: `save(fields, successMessage)`.
 * When the change frees a slot, the toast offers to fill it.
 */
export function usePatientUpdate(patient, onSaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showSaveFeedback = useSaveFeedback();
  const therapist = useDocument('therapists', patient.therapistId);

  function isSlotFreedBy(fields) {
    return (
      therapist?.active &&
      isAssigned(patient) &&
      !isAssigned({ ...patient, ...fields })
    );
  }

  function openFreedSlot() {
    navigation.navigate('FillSlot', {
      therapistId: patient.therapistId,
      slot: patient.assignedSlot,
      previousPatientId: patient.id,
    });
  }

  return useAsyncAction(async (fields, successMessage) => {
    const result = await sync.updateDocument('patients', patient, fields, {
      waitForServer: true,
    });
    const action = isSlotFreedBy(fields)
      ? { label: t('fillSlot.offer'), onPress: openFreedSlot }
      : undefined;
    showSaveFeedback(result, successMessage, action);
    await onSaved(result);
  });
}

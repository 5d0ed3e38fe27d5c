import { useAsyncAction } from './useAsyncAction';
import { useSaveFeedback } from './useSaveFeedback';
import { useSync } from './useSync';

/** Returns `[save, isSaving]` for a sheet that changes `patient`: `save(fields, successMessage)`. */
export function usePatientUpdate(patient, onSaved) {
  const sync = useSync();
  const showSaveFeedback = useSaveFeedback();
  return useAsyncAction(async (fields, successMessage) => {
    const result = await sync.updateDocument('patients', patient, fields, {
      waitForServer: true,
    });
    showSaveFeedback(result, successMessage);
    await onSaved(result);
  });
}

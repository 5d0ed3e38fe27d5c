import { selectOpenPrescriptions } from '../store/prescriptionSelectors';
import { useSelector, useSync } from './useSync';

/** Returns a patient's open prescriptions, and `closePrescriptions(ids, closedReason)`. */
export function useOpenPrescriptions(patientId) {
  const sync = useSync();
  const openPrescriptions = useSelector(selectOpenPrescriptions, patientId);

  function closePrescriptions(ids, closedReason) {
    return Promise.all(
      openPrescriptions
        .filter(({ id }) => ids.includes(id))
        .map(prescription =>
          sync.updateDocument('prescriptions', prescription, { closedReason }),
        ),
    );
  }

  return { openPrescriptions, closePrescriptions };
}

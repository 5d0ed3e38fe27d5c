import { buildStateChange } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { usePatientUpdate } from '../../hooks/usePatientUpdate';
import { formatSlot } from '../../utils/patientText';
import { Banner, ConfirmDialog } from '../ui';

export function GiveSlotDialog({ patient, capacity, slot, onClose }) {
  const { id: therapistId, name } = capacity.therapist;
  const { t } = useTranslation();
  const [savePatient, isSaving] = usePatientUpdate(patient, onClose);

  function assignSlot() {
    savePatient(
      buildStateChange(patient, 'place_found', {
        now: Date.now(),
        therapistId,
        assignedSlot: slot,
      }),
      t('assignTherapist.done', { name }),
    );
  }

  return (
    <ConfirmDialog
      title={t('fillSlot.confirmTitle', { name: getFullName(patient) })}
      message={t('fillSlot.confirmMessage', {
        slot: formatSlot(t, slot),
        name,
      })}
      confirmLabel={t('assignTherapist.submit')}
      loading={isSaving}
      onConfirm={assignSlot}
      onClose={onClose}
    >
      {capacity.freeSlots <= 0 && !isSaving && (
        <Banner message={t('assignTherapist.overbooked', { name })} />
      )}
    </ConfirmDialog>
  );
}

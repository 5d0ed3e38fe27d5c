import { MAX_PATIENTS_PER_DELETION } from '@nextword/domain/deletion';
import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useToast } from '../../hooks/useToast';
import { DeletionDialog } from './DeletionDialog';

export function DeleteDuePatientsDialog({ patientIds, onClose }) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const toast = useToast();

  async function deletePatients() {
    let deletedCount = 0;
    for (const batchIds of chunk(patientIds, MAX_PATIENTS_PER_DELETION)) {
      const result = await api.callFunction('deleteDuePatients', {
        patientIds: batchIds,
      });
      deletedCount += result.deletedCount;
    }
    if (deletedCount === patientIds.length) {
      toast.showSuccess(t('deletePatient.done', { count: deletedCount }));
    } else {
      toast.showWarning(
        t('retention.partlyDeleted', {
          deletedCount,
          selectedCount: patientIds.length,
        }),
      );
    }
  }

  return (
    <DeletionDialog
      title={t('retention.confirmTitle', { count: patientIds.length })}
      message={t('deletePatient.message')}
      onDelete={deletePatients}
      onClose={onClose}
    />
  );
}

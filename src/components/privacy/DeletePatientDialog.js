import { wasTreated } from '@nextword/domain/retention';
import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSelector } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { selectPatientPrescriptions } from '../../store/documentSelectors';
import { Banner } from '../ui';
import { DeletionDialog } from './DeletionDialog';
import { PatientIdentityRow } from './PatientIdentityRow';

export function DeletePatientDialog({ patient, onDeleted, onClose }) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const toast = useToast();
  const prescriptions = useSelector(selectPatientPrescriptions, patient.id);

  async function deletePatient() {
    await api.callFunction('deletePatient', { patientId: patient.id });
    toast.showSuccess(t('deletePatient.done', { count: 1 }));
    onDeleted?.();
  }

  return (
    <DeletionDialog
      title={t('deletePatient.title', { name: getFullName(patient) })}
      message={t('deletePatient.message')}
      onDelete={deletePatient}
      onClose={onClose}
    >
      <PatientIdentityRow patient={patient} />
      {wasTreated(patient, prescriptions) && (
        <Banner message={t('deletePatient.treatedWarning')} />
      )}
    </DeletionDialog>
  );
}

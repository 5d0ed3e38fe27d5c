import { isPrescriptionOpen } from '@nextword/domain/prescriptions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrescriptionText } from '../../hooks/usePrescriptionText';
import { useUndoableUpdate } from '../../hooks/useUndoableUpdate';
import { ActionSheet } from '../ui';
import { STATUS_APPEARANCES } from './statusAppearance';

const CLOSED_REASONS = ['started', 'replaced'];

export function PrescriptionMenu({ prescription, onDelete, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePrescription = useUndoableUpdate('prescriptions');
  const { title, subtitle } = usePrescriptionText(prescription);

  const editAction = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () =>
      navigation.navigate('PrescriptionForm', {
        patientId: prescription.patientId,
        prescriptionId: prescription.id,
      }),
  };
  const closeActions = CLOSED_REASONS.map(closedReason => ({
    ...STATUS_APPEARANCES[closedReason],
    label: t(`prescriptions.markAs.${closedReason}`),
    onPress: () =>
      updatePrescription(
        prescription,
        { closedReason },
        t(`prescriptions.markedAs.${closedReason}`),
      ),
  }));
  const reopenAction = {
    icon: 'restore',
    label: t('prescriptions.reopen'),
    onPress: () =>
      updatePrescription(
        prescription,
        { closedReason: null },
        t('prescriptions.reopened'),
      ),
  };
  const deleteAction = {
    icon: 'trash-can-outline',
    tone: 'error',
    label: t('prescriptions.delete'),
    onPress: onDelete,
  };

  return (
    <ActionSheet
      title={title}
      subtitle={subtitle}
      actions={[
        editAction,
        ...(isPrescriptionOpen(prescription) ? closeActions : [reopenAction]),
        deleteAction,
      ]}
      onClose={onClose}
    />
  );
}

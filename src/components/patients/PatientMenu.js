import { getNextStates } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { DeletePatientDialog } from '../privacy/DeletePatientDialog';
import { ActionSheet, IconButton } from '../ui';
import { getStateActionKey, STATE_APPEARANCES } from './stateAppearance';

export function PatientMenu({ patient, onChangeState }) {
  const patientId = patient.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const [exportWorkbook, isExporting] = useWorkbookExport();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const stateActions = getNextStates(patient.state).map(nextState => ({
    ...STATE_APPEARANCES[nextState],
    label: t(getStateActionKey(patient, nextState)),
    onPress: () => onChangeState(nextState),
  }));
  const adminActions = [
    {
      icon: 'export-variant',
      label: t('patientMenu.exportData'),
      onPress: () => exportWorkbook('exportPatientData', { patientId }),
    },
    {
      icon: 'history',
      label: t('patientMenu.accessHistory'),
      onPress: () => navigation.navigate('AuditLog', { patientId }),
    },
    {
      icon: 'delete-outline',
      tone: 'error',
      label: t('patientMenu.delete'),
      onPress: () => setIsDeleteDialogOpen(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        loading={isExporting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={getFullName(patient)}
          actions={isAdmin ? [...stateActions, ...adminActions] : stateActions}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isDeleteDialogOpen && (
        <DeletePatientDialog
          patient={patient}
          // The tombstone can arrive before the response, and the user can then leave first.
          onDeleted={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}

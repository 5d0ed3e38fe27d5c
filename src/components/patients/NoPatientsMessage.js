import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { Button, StatusMessage } from '../ui';

export function NoPatientsMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <StatusMessage
      icon="account-plus-outline"
      title={t('noPatients.title')}
      message={t(
        isAdmin ? 'noPatients.adminMessage' : 'noPatients.staffMessage',
      )}
    >
      <Button
        icon="plus"
        label={t('patientForm.addTitle')}
        onPress={() => navigation.navigate('PatientForm')}
      />
      {isAdmin && (
        <Button
          variant="tonal"
          icon="file-excel-outline"
          label={t('noPatients.import')}
          onPress={() => navigation.navigate('ImportExport')}
        />
      )}
    </StatusMessage>
  );
}

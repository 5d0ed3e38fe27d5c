import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../hooks/useSync';
import { Button } from '../ui';

/** Renders nothing if the patient is not on the phone. */
export function OpenPatientButton({ patientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useDocument('patients', patientId);

  if (!patient) {
    return null;
  }
  return (
    <Button
      compact
      fill
      label={t('review.openPatient')}
      onPress={() => navigation.navigate('PatientDetail', { patientId })}
    />
  );
}

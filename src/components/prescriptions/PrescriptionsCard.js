import { isPrescriptionNeeded } from '@nextword/domain/prescriptions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectSortedPrescriptions } from '../../store/prescriptionSelectors';
import { Banner, Card, DividedList, Text } from '../ui';
import { PrescriptionEntry } from './PrescriptionEntry';

export function PrescriptionsCard({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCalendar();
  const prescriptions = useSelector(selectSortedPrescriptions, patient.id);
  const isNeeded = isPrescriptionNeeded(patient, prescriptions, today);
  const addAction = {
    label: t('prescriptions.add'),
    'aria-label': t('prescriptionForm.addTitle'),
    onPress: () =>
      navigation.navigate('PrescriptionForm', { patientId: patient.id }),
  };

  return (
    <Card title={t('prescriptions.title')} action={addAction}>
      {isNeeded && (
        <Banner icon="file-outline" message={t('prescriptionStatus.needed')} />
      )}
      {!isNeeded && prescriptions.length === 0 && (
        <Text color="secondaryText">{t('prescriptions.empty')}</Text>
      )}
      {prescriptions.length > 0 && (
        <DividedList>
          {prescriptions.map(prescription => (
            <PrescriptionEntry
              key={prescription.id}
              prescription={prescription}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}

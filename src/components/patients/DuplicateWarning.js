import { findDuplicatePatient } from '@nextword/domain/duplicates';
import { getFullName } from '@nextword/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectLocationPatients } from '../../store/patientSelectors';
import { Banner } from '../ui';

export function DuplicateWarning({ form, patientId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patients = useSelector(selectLocationPatients, ALL_LOCATIONS);
  const [firstName, lastName, birthDate] = useWatch({
    control: form.control,
    name: ['firstName', 'lastName', 'birthDate'],
  });
  const duplicate = useMemo(
    () =>
      findDuplicatePatient(patients, {
        id: patientId,
        firstName,
        lastName,
        birthDate: birthDate || null,
      }),
    [patients, patientId, firstName, lastName, birthDate],
  );

  if (!duplicate) {
    return null;
  }
  return (
    <Banner
      icon="account-multiple-outline"
      message={t('patientForm.duplicate', {
        name: getFullName(duplicate),
        state: t(`states.${duplicate.state}`),
      })}
      action={{
        label: t('common.open'),
        onPress: () =>
          navigation.navigate('PatientDetail', { patientId: duplicate.id }),
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallowSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectSortedPatients } from '../../store/patientSelectors';
import { PatientRow } from '../patients/PatientRow';
import { Column, SectionTitle } from '../ui';

const ROW_COUNT = 3;

export function NextPatients({ locationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patients = useShallowSelector(state =>
    selectSortedPatients(state, locationId, 'waiting').slice(0, ROW_COUNT),
  );
  return (
    <>
      <SectionTitle
        title={t('dashboard.nextInLine')}
        action={{
          label: t('dashboard.viewAll'),
          onPress: () => navigation.navigate('WaitingList', { tab: 'waiting' }),
        }}
      />
      <Column gap="sm">
        {patients.map(patient => (
          <PatientRow
            key={patient.id}
            patient={patient}
            showLocation={locationId === ALL_LOCATIONS}
          />
        ))}
      </Column>
    </>
  );
}

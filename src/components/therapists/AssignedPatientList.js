import { getFullName } from '@nextword/domain/text';
import { filterPatientsByTab } from '@nextword/domain/waitingList';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectAssignedPatients } from '../../store/therapistSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { describePatient, formatSlot } from '../../utils/patientText';
import { Avatar, Card, DividedList, ListRow, StatusMessage } from '../ui';

export function AssignedPatientList({ therapistId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCalendar();
  const assignedPatients = useSelector(selectAssignedPatients, therapistId);

  function renderRow(patient) {
    return (
      <ListRow
        key={patient.id}
        showChevron
        leading={<Avatar name={getFullName(patient)} />}
        title={getFullName(patient)}
        subtitle={joinDetails(
          patient.assignedSlot && formatSlot(t, patient.assignedSlot),
          describePatient(t, patient, today),
        )}
        onPress={() =>
          navigation.navigate('PatientDetail', { patientId: patient.id })
        }
      />
    );
  }

  function renderSection(state) {
    const patients = filterPatientsByTab(assignedPatients, state);
    return (
      patients.length > 0 && (
        <Card title={joinDetails(t(`states.${state}`), patients.length)}>
          <DividedList>{patients.map(renderRow)}</DividedList>
        </Card>
      )
    );
  }

  if (assignedPatients.length === 0) {
    return (
      <StatusMessage
        icon="calendar-blank-outline"
        title={t('therapist.noPatientsTitle')}
        message={t('therapist.noPatientsMessage')}
      />
    );
  }
  return (
    <>
      {renderSection('place_found')}
      {renderSection('in_treatment')}
    </>
  );
}

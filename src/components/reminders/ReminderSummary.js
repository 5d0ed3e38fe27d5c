import { getFullName } from '@nextword/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useSelector } from '../../hooks/useSync';
import {
  selectCurrentLocationId,
  selectLocationName,
} from '../../store/locationSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { PatientRecordRow } from '../patients/PatientRecordRow';
import { Avatar, Badge } from '../ui';
import { GROUP_APPEARANCES } from './groupAppearance';

/** Opens the patient. It names the location unless the location switcher is set to it. */
export function ReminderSummary({ reminder, group, showAuthor }) {
  const { patient, contact } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const { formatRelativeDay, formatTime, formatDateTime } = useDateFormatter();
  const locationName = useSelector(selectLocationName, patient.locationId);
  const isCurrentLocation =
    useSelector(selectCurrentLocationId) === patient.locationId;
  const formatDueTime = {
    overdue: formatRelativeDay,
    today: formatTime,
    upcoming: formatDateTime,
  }[group];

  return (
    <PatientRecordRow
      document={contact}
      leading={<Avatar name={getFullName(patient)} />}
      title={getFullName(patient)}
      subtitle={joinDetails(
        !isCurrentLocation && locationName,
        showAuthor && getMemberName(contact.memberId),
        contact.note || t(`contactOutcomes.${contact.outcome}`),
      )}
      badge={
        <Badge
          tone={GROUP_APPEARANCES[group].tone}
          label={formatDueTime(contact.reminderAt)}
        />
      }
      onPress={() =>
        navigation.navigate('PatientDetail', { patientId: patient.id })
      }
    />
  );
}

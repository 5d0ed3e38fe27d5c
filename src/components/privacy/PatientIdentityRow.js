import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { formatDateInput } from '../../utils/dateInput';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, ListRow } from '../ui';

/** Shows what distinguishes two patients with the same name. `onPress` is optional. */
export function PatientIdentityRow({ patient, onPress }) {
  const { t } = useTranslation();
  const locationName = useSelector(selectLocationName, patient.locationId);
  return (
    <ListRow
      leading={<Avatar name={getFullName(patient)} />}
      title={getFullName(patient)}
      subtitle={joinDetails(
        patient.birthDate && formatDateInput(patient.birthDate),
        t(`states.${patient.state}`),
        locationName,
      )}
      onPress={onPress}
    />
  );
}

import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectTherapistCapacities } from '../../store/therapistSelectors';
import { GroupLabel } from '../ui';
import { NoTherapistsMessage } from './NoTherapistsMessage';
import { TherapistRow } from './TherapistRow';

export function TherapistList({ locationId }) {
  const { t } = useTranslation();
  const capacities = useSelector(selectTherapistCapacities, locationId);
  const [activeCapacities, inactiveCapacities] = partition(
    capacities,
    'therapist.active',
  );

  function renderRow(capacity) {
    return (
      <TherapistRow
        key={capacity.therapist.id}
        capacity={capacity}
        showLocation={locationId === ALL_LOCATIONS}
      />
    );
  }

  if (capacities.length === 0) {
    return <NoTherapistsMessage />;
  }
  return (
    <>
      {activeCapacities.map(renderRow)}
      {inactiveCapacities.length > 0 && (
        <GroupLabel>{t('therapist.inactive')}</GroupLabel>
      )}
      {inactiveCapacities.map(renderRow)}
    </>
  );
}

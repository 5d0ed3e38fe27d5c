import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectLocationsById } from '../../store/locationSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { formatSpecialties } from '../../utils/therapistText';
import { DividedList, RadioRow } from '../ui';
import { FreeSlotsBadge } from './FreeSlotsBadge';

/** `value` is the id of the selected therapist. */
export function TherapistOptionList({
  capacities,
  showLocation = false,
  value,
  onChange,
}) {
  const { t } = useTranslation();
  const locationsById = useSelector(selectLocationsById);
  return (
    <DividedList>
      {capacities.map(({ therapist, freeSlots }) => (
        <RadioRow
          key={therapist.id}
          title={therapist.name}
          subtitle={joinDetails(
            showLocation && locationsById.get(therapist.locationId).name,
            formatSpecialties(t, therapist),
          )}
          trailing={<FreeSlotsBadge freeSlots={freeSlots} />}
          selected={therapist.id === value}
          onPress={() => onChange(therapist.id)}
        />
      ))}
    </DividedList>
  );
}

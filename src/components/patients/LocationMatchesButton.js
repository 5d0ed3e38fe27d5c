import { isArchived } from '@nextword/domain/patientStates';
import { searchPatients } from '@nextword/domain/search';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { useLocationSwitch } from '../../hooks/useLocationSwitch';
import { DEFAULT_FILTER } from '../../hooks/usePatientList';
import { useSelector } from '../../hooks/useSync';
import { selectLocationPatients } from '../../store/patientSelectors';
import { Button } from '../ui';

/** Shows the matches of `query` at `location` in the list. Renders nothing if there is none. */
export function LocationMatchesButton({ location, query, onChangeFilter }) {
  const { t } = useTranslation();
  const switchLocation = useLocationSwitch();
  const patients = useSelector(selectLocationPatients, location.id);
  const [archivedMatches, activeMatches] = partition(
    searchPatients(patients, query),
    isArchived,
  );
  const [tab, matches] =
    activeMatches.length > 0
      ? ['all', activeMatches]
      : ['archived', archivedMatches];

  function showMatches() {
    switchLocation(location.id);
    onChangeFilter({ ...DEFAULT_FILTER, tab, query });
  }

  if (matches.length === 0) {
    return null;
  }
  return (
    <Button
      label={t('waitingList.matchesAt', {
        count: matches.length,
        name: location.name,
      })}
      onPress={showMatches}
    />
  );
}

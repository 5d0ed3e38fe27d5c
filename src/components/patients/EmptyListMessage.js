import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import {
  ALL_LOCATIONS,
  selectActiveLocations,
} from '../../store/locationSelectors';
import { selectLocationPatients } from '../../store/patientSelectors';
import { Button, StatusMessage } from '../ui';
import { LocationMatchesButton } from './LocationMatchesButton';
import { NoPatientsMessage } from './NoPatientsMessage';
import { STATE_APPEARANCES } from './stateAppearance';

export function EmptyListMessage({ locationId, filter, onChangeFilter }) {
  const { t } = useTranslation();
  const hasPatients = useSelector(
    state => selectLocationPatients(state, locationId).length > 0,
  );
  const otherLocations = useSelector(selectActiveLocations).filter(
    ({ id }) => locationId !== ALL_LOCATIONS && id !== locationId,
  );
  const { tab, query, priorities, prescriptionStatuses } = filter;
  const isSearching = query.trim() !== '';
  const isFiltering = priorities.length + prescriptionStatuses.length > 0;

  if (!hasPatients && !isSearching) {
    return <NoPatientsMessage />;
  }
  if (!isSearching && !isFiltering) {
    return (
      <StatusMessage
        {...STATE_APPEARANCES[tab === 'all' ? 'waiting' : tab]}
        title={t(`waitingList.emptyTitle.${tab}`)}
        message={t(`waitingList.emptyMessage.${tab}`)}
      />
    );
  }
  return (
    <StatusMessage
      // While the user types, the buttons need the space above the keyboard.
      icon={isSearching ? null : 'magnify'}
      tone="neutral"
      title={t('waitingList.noMatchTitle')}
      message={t('waitingList.noMatchMessage', { tab: t(`states.${tab}`) })}
    >
      {isSearching &&
        otherLocations.map(location => (
          <LocationMatchesButton
            key={location.id}
            location={location}
            query={query}
            onChangeFilter={onChangeFilter}
          />
        ))}
      {isSearching && tab !== 'all' && (
        <Button
          variant="tonal"
          label={t('waitingList.searchAll')}
          onPress={() => onChangeFilter({ tab: 'all' })}
        />
      )}
      {isSearching && tab !== 'archived' && (
        <Button
          variant="tonal"
          label={t('waitingList.searchArchive')}
          onPress={() => onChangeFilter({ tab: 'archived' })}
        />
      )}
    </StatusMessage>
  );
}

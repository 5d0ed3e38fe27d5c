import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { usePatientList } from '../../hooks/usePatientList';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { sizes, spacing } from '../../theme';
import { ContentList } from '../layout';
import { EmptyListMessage } from './EmptyListMessage';
import { PatientListHeader } from './PatientListHeader';
import { StateChangeSheet } from './StateChangeSheet';
import { SwipeablePatientRow } from './SwipeablePatientRow';

export function PatientList({ locationId, sortOrder, filter, onChangeFilter }) {
  const patients = usePatientList(locationId, sortOrder, filter);
  const [stateChange, setStateChange] = useState(null);
  const listRef = useRef(null);
  const openSwipeableRef = useRef(null);
  useScrollToTop(listRef);

  const showState = filter.tab === 'all' || filter.tab === 'archived';
  const showLocation = locationId === ALL_LOCATIONS;
  const renderRow = useCallback(
    ({ item }) => (
      <SwipeablePatientRow
        patient={item}
        showState={showState}
        showLocation={showLocation}
        openSwipeableRef={openSwipeableRef}
        onChangeState={setStateChange}
      />
    ),
    [showState, showLocation],
  );

  return (
    <>
      <ContentList
        ref={listRef}
        data={patients}
        renderItem={renderRow}
        extraBottomPadding={sizes.floatingButton + spacing.sm}
        header={
          <PatientListHeader
            filter={filter}
            sortOrder={sortOrder}
            rowCount={patients.length}
            onChangeFilter={onChangeFilter}
          />
        }
        ListEmptyComponent={
          <EmptyListMessage
            locationId={locationId}
            filter={filter}
            onChangeFilter={onChangeFilter}
          />
        }
      />
      {stateChange && (
        <StateChangeSheet
          {...stateChange}
          onClose={() => setStateChange(null)}
        />
      )}
    </>
  );
}

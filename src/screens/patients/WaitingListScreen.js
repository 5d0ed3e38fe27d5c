import { SORT_ORDERS } from '@nextword/domain/waitingList';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabLayout } from '../../components/layout';
import { PatientList } from '../../components/patients/PatientList';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { IconButton, OptionSheet } from '../../components/ui';
import { DEFAULT_FILTER } from '../../hooks/usePatientList';
import { useSelector } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';

/** The route's optional parameters are entries of DEFAULT_FILTER. */
export function WaitingListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const locationId = useSelector(selectCurrentLocationId);
  const [filter, setFilter] = useState({ ...DEFAULT_FILTER, ...route.params });
  const [sortOrder, setSortOrder] = useState('priority');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  useEffect(
    () => setFilter({ ...DEFAULT_FILTER, ...route.params }),
    [route.params],
  );

  return (
    <TabLayout
      title={t('titles.waitingList')}
      actions={
        <IconButton
          icon="sort"
          label={t('waitingList.sort')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      }
      floatingAction={
        locationId && {
          icon: 'plus',
          label: t('patientForm.addTitle'),
          onPress: () => navigation.navigate('PatientForm'),
        }
      }
    >
      <FirstSyncBoundary locationId={locationId}>
        <PatientList
          locationId={locationId}
          sortOrder={sortOrder}
          filter={filter}
          onChangeFilter={changes =>
            setFilter(current => ({ ...current, ...changes }))
          }
        />
      </FirstSyncBoundary>
      {isSortSheetOpen && (
        <OptionSheet
          title={t('waitingList.sort')}
          options={SORT_ORDERS.map(value => ({
            value,
            label: t(`waitingList.sortOrders.${value}`),
          }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </TabLayout>
  );
}

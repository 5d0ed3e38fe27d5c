import { LIST_TABS } from '@nextword/domain/waitingList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { ReviewBanner } from '../sync/ReviewBanner';
import {
  Banner,
  Chip,
  Column,
  Row,
  SearchField,
  SegmentedControl,
  Text,
} from '../ui';
import { FilterSheet } from './FilterSheet';

export function PatientListHeader({
  filter,
  sortOrder,
  rowCount,
  onChangeFilter,
}) {
  const { t } = useTranslation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isArchiveShown = filter.tab === 'archived';
  const filterLabels = [
    ...filter.priorities.map(priority => t(`priorities.${priority}`)),
    ...filter.prescriptionStatuses.map(status =>
      t(`prescriptionStatus.${status}`),
    ),
  ];
  const filterCount = filterLabels.length + Number(isArchiveShown);

  return (
    <>
      <ReviewBanner />
      <SegmentedControl
        label={t('fields.state')}
        options={LIST_TABS.map(value => ({
          value,
          label: t(`states.${value}`),
        }))}
        value={filter.tab}
        onChange={tab => onChangeFilter({ tab })}
      />
      <Row>
        <Column fill>
          <SearchField
            placeholder={t('waitingList.searchPlaceholder')}
            value={filter.query}
            onChangeText={query => onChangeFilter({ query })}
          />
        </Column>
        <Chip
          large
          icon="tune-variant"
          label={t('waitingList.filter', { count: filterCount })}
          selected={filterCount > 0}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      {isArchiveShown && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={t('waitingList.showingArchive')}
        />
      )}
      {filterLabels.length > 0 && (
        <Banner
          tone="primary"
          icon="tune-variant"
          message={t('waitingList.activeFilters', {
            labels: filterLabels.join(', '),
          })}
          action={{
            label: t('waitingList.clearFilter'),
            onPress: () =>
              onChangeFilter({ priorities: [], prescriptionStatuses: [] }),
          }}
        />
      )}
      {rowCount > 0 && (
        <Text
          variant="caption"
          color="secondaryText"
          accessibilityLiveRegion="polite"
        >
          {joinDetails(
            t('common.patientCount', { count: rowCount }),
            t(`waitingList.sortedBy.${sortOrder}`),
          )}
        </Text>
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          filter={filter}
          rowCount={rowCount}
          onChangeFilter={onChangeFilter}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </>
  );
}

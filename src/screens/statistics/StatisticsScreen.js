import { getPresetRanges } from '@nextword/domain/dateRanges';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { DateRangeFilter } from '../../components/statistics/DateRangeFilter';
import { LocationFilter } from '../../components/statistics/LocationFilter';
import { StatisticsContent } from '../../components/statistics/StatisticsContent';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { IconButton, Row } from '../../components/ui';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import {
  ALL_LOCATIONS,
  selectCurrentLocationId,
} from '../../store/locationSelectors';
import { selectIsAdmin } from '../../store/practiceSelectors';

export function StatisticsScreen() {
  const { t, i18n } = useTranslation();
  const { today } = useCalendar();
  const isAdmin = useSelector(selectIsAdmin);
  const currentLocationId = useSelector(selectCurrentLocationId);
  const locationOptions = useLocationOptions();
  const [selectedLocationId, setSelectedLocationId] = useState(null);
  const [period, setPeriod] = useState({ name: 'last6Months' });
  const range = useMemo(
    () => period.customRange ?? getPresetRanges(today)[period.name],
    [period, today],
  );
  const [exportWorkbook, isExporting] = useWorkbookExport();
  // The member can lose access to the selected location while the screen is open.
  const locationId = locationOptions.some(
    ({ value }) => value === selectedLocationId,
  )
    ? selectedLocationId
    : currentLocationId;

  function shareReport() {
    exportWorkbook('exportReport', {
      range,
      locationId: locationId === ALL_LOCATIONS ? null : locationId,
      language: i18n.language,
    });
  }

  return (
    <StackLayout
      title={t('titles.statistics')}
      actions={
        isAdmin && (
          <IconButton
            icon="export-variant"
            label={t('statistics.shareReport')}
            loading={isExporting}
            onPress={shareReport}
          />
        )
      }
    >
      <FirstSyncBoundary locationId={locationId}>
        <ContentArea>
          <Row wrap>
            <DateRangeFilter
              periodName={period.name}
              range={range}
              onChange={setPeriod}
            />
            <LocationFilter
              options={locationOptions}
              value={locationId}
              onChange={setSelectedLocationId}
            />
          </Row>
          <StatisticsContent locationId={locationId} range={range} />
        </ContentArea>
      </FirstSyncBoundary>
    </StackLayout>
  );
}

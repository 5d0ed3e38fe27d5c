import { calculateStatistics } from '@nextword/domain/statistics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectLocationPatients } from '../../store/patientSelectors';
import { NoPatientsMessage } from '../patients/NoPatientsMessage';
import { Row } from '../ui';
import { ArchiveReasonChart } from './ArchiveReasonChart';
import { AverageWaitCard } from './AverageWaitCard';
import { ChartCard } from './ChartCard';
import { MonthChart } from './MonthChart';
import { PriorityMixChart } from './PriorityMixChart';

export function StatisticsContent({ locationId, range }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const patients = useSelector(selectLocationPatients, locationId);
  const statistics = useMemo(
    () => calculateStatistics(patients, range, calendar),
    [patients, range, calendar],
  );
  const { entryCount, placementCount, archivedCount, months } = statistics;

  if (patients.length === 0) {
    return <NoPatientsMessage />;
  }
  return (
    <>
      <Row gap="md" align="stretch">
        <AverageWaitCard
          label={t('statistics.averageWait')}
          dayCount={statistics.averageWaitingDays}
          caption={t('statistics.placedPatients', { count: placementCount })}
        />
        <AverageWaitCard
          label={t('statistics.stillWaiting')}
          dayCount={statistics.stillWaitingAverageDays}
          caption={t('statistics.waitingPatients', {
            count: statistics.stillWaitingCount,
          })}
        />
      </Row>
      <ChartCard title={t('statistics.newEntries')} total={entryCount}>
        <MonthChart months={months} countField="entryCount" color="primary" />
      </ChartCard>
      <ChartCard
        title={t('statistics.priorityMix')}
        total={entryCount}
        emptyMessage={t('statistics.noEntries')}
      >
        <PriorityMixChart distribution={statistics.priorityMix} />
      </ChartCard>
      <ChartCard title={t('statistics.placements')} total={placementCount}>
        <MonthChart
          months={months}
          countField="placementCount"
          color="chartTeal"
        />
      </ChartCard>
      <ChartCard
        title={t('statistics.archiveReasons')}
        total={archivedCount}
        emptyMessage={t('statistics.noArchived')}
      >
        <ArchiveReasonChart
          distribution={statistics.archiveReasons}
          total={archivedCount}
        />
      </ChartCard>
    </>
  );
}

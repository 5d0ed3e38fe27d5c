import meanBy from 'lodash/meanBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { ARCHIVE_REASONS, PRIORITIES } from './constants.js';
import { listMonths } from './dateRanges.js';
import { addDays, getStartOfDay } from './dates.js';
import { calculateDistribution } from './distribution.js';
import { filterPatientsByTab, getWaitingDaysGetter } from './waitingList.js';

function countPerMonth(patients, fieldName, monthStartTimestamps) {
  const counts = monthStartTimestamps.map(() => 0);
  for (const patient of patients) {
    counts[sortedLastIndex(monthStartTimestamps, patient[fieldName]) - 1] += 1;
  }
  return counts;
}

function calculateAverageWaitingDays(patients, calendar) {
  if (patients.length === 0) {
    return null;
  }
  return Math.round(meanBy(patients, getWaitingDaysGetter(calendar)));
}

/**
 * Returns the figures of the statistics screen and the report. An average over no patients is null.
 * The `stillWaiting` figures describe today's list and do not depend on `range`.
 *
 * @param {object[]} patients In every state, archived included.
 * @param {object} range `startDate` and `endDate`.
 * @param {object} calendar `today` and `timeZone`.
 */
export function calculateStatistics(patients, range, calendar) {
  const { timeZone } = calendar;
  const startAt = getStartOfDay(range.startDate, timeZone);
  const endAt = getStartOfDay(addDays(range.endDate, 1), timeZone);
  const filterByRange = fieldName =>
    patients.filter(patient => {
      const timestamp = patient[fieldName];
      return timestamp !== null && timestamp >= startAt && timestamp < endAt;
    });
  const addedPatients = filterByRange('addedAt');
  const placedPatients = filterByRange('placedAt');
  const archivedPatients = filterByRange('archivedAt');
  const waitingPatients = filterPatientsByTab(patients, 'waiting');

  const months = listMonths(range);
  const monthStartTimestamps = months.map(month =>
    getStartOfDay(month, timeZone),
  );
  const entryCounts = countPerMonth(
    addedPatients,
    'addedAt',
    monthStartTimestamps,
  );
  const placementCounts = countPerMonth(
    placedPatients,
    'placedAt',
    monthStartTimestamps,
  );

  return {
    entryCount: addedPatients.length,
    placementCount: placedPatients.length,
    archivedCount: archivedPatients.length,
    averageWaitingDays: calculateAverageWaitingDays(placedPatients, calendar),
    stillWaitingCount: waitingPatients.length,
    stillWaitingAverageDays: calculateAverageWaitingDays(
      waitingPatients,
      calendar,
    ),
    months: months.map((month, index) => ({
      month,
      entryCount: entryCounts[index],
      placementCount: placementCounts[index],
    })),
    priorityMix: calculateDistribution(addedPatients, 'priority', PRIORITIES),
    archiveReasons: calculateDistribution(
      archivedPatients,
      'archiveReason',
      ARCHIVE_REASONS,
    ),
  };
}

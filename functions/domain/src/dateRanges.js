// A date range is `{ startDate, endDate }`: two calendar dates, both included.
import times from 'lodash/times.js';
import moment from 'moment-timezone';
import { z } from 'zod';
import { calendarDateSchema } from './fieldSchemas.js';

const MAX_RANGE_MONTHS = 120;

/** Returns the first day of the month that is `monthOffset` months after that of `calendarDate`. */
function getStartOfMonth(calendarDate, monthOffset) {
  return moment
    .utc(calendarDate)
    .add(monthOffset, 'months')
    .format('YYYY-MM-01');
}

function countMonths({ startDate, endDate }) {
  const firstMonth = moment.utc(startDate).startOf('month');
  return moment.utc(endDate).startOf('month').diff(firstMonth, 'months') + 1;
}

/** Returns the first day of each month that overlaps `range`. */
export function listMonths(range) {
  return times(countMonths(range), index =>
    getStartOfMonth(range.startDate, index),
  );
}

/** Returns the ranges by preset name. The current month counts as one of the last months. */
export function getPresetRanges(today) {
  const year = Number(today.slice(0, 4));
  const getLastMonths = monthCount => ({
    startDate: getStartOfMonth(today, 1 - monthCount),
    endDate: today,
  });
  return {
    last3Months: getLastMonths(3),
    last6Months: getLastMonths(6),
    last12Months: getLastMonths(12),
    thisYear: { startDate: `${year}-01-01`, endDate: today },
    lastYear: { startDate: `${year - 1}-01-01`, endDate: `${year - 1}-12-31` },
  };
}

export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'validation.rangeReversed',
  })
  .refine(range => countMonths(range) <= MAX_RANGE_MONTHS, {
    path: ['startDate'],
    error: 'validation.rangeTooLong',
  });

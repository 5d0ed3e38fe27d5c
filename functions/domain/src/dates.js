// A timestamp is a number of epoch milliseconds. A calendar date is a YYYY-MM-DD string.
import moment from 'moment-timezone';
import { memoizeByValue } from './memoize.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isTimeZone(name) {
  return moment.tz.zone(name) !== null;
}

export function isCalendarDate(value) {
  // Date turns 30 February into a day in March, so the result is compared with the input.
  if (!CALENDAR_DATE_PATTERN.test(value)) {
    return false;
  }
  const date = new Date(value);
  return (
    date.getUTCMonth() + 1 === Number(value.slice(5, 7)) &&
    date.getUTCDate() === Number(value.slice(8))
  );
}

const getZone = memoizeByValue(timeZone => moment.tz.zone(timeZone));

/** Returns the number of days from 1970-01-01 to the date of `timestamp` in `timeZone`. */
export function getEpochDay(timestamp, timeZone) {
  const offsetMs = getZone(timeZone).utcOffset(timestamp) * MINUTE_MS;
  return Math.floor((timestamp - offsetMs) / DAY_MS);
}

export const parseEpochDay = memoizeByValue(
  calendarDate => Date.parse(calendarDate) / DAY_MS,
);

const formatEpochDay = memoizeByValue(epochDay =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function getCalendarDate(timestamp, timeZone) {
  return formatEpochDay(getEpochDay(timestamp, timeZone));
}

/** Returns the timestamp at which `calendarDate` begins in `timeZone`. */
export function getStartOfDay(calendarDate, timeZone) {
  return moment.tz(calendarDate, timeZone).valueOf();
}

/**
 * Returns the timestamp to store for a date that has no time of day. Noon stays on the same date
 * when the practice later corrects its time zone.
 */
export function getNoonTimestamp(calendarDate, timeZone) {
  const utcNoon = Date.parse(calendarDate) + 12 * HOUR_MS;
  return utcNoon + getZone(timeZone).parse(utcNoon) * MINUTE_MS;
}

export function addDays(calendarDate, dayCount) {
  return formatEpochDay(parseEpochDay(calendarDate) + dayCount);
}

export function countDaysBetween(startDate, endDate) {
  return parseEpochDay(endDate) - parseEpochDay(startDate);
}

/** Returns the age in completed years. */
export function calculateAge(birthDate, today) {
  const yearDifference =
    Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

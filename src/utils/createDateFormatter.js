import { countDaysBetween, getCalendarDate } from '@nextword/domain/dates';
import moment from 'moment-timezone';
import 'moment/locale/de';

const RELATIVE_DAY_KEYS = {
  '-1': 'dates.yesterday',
  0: 'dates.today',
  1: 'dates.tomorrow',
};

/** Formats calendar dates and timestamps for `language`, in the practice's `timeZone`. */
export function createDateFormatter({ t, language, today, timeZone }) {
  function formatWithPattern(calendarDate, patternKey) {
    return moment.utc(calendarDate).locale(language).format(t(patternKey));
  }

  /** "10 Jan", with the year unless it is the current one. */
  function formatDate(calendarDate) {
    const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
    return formatWithPattern(
      calendarDate,
      isCurrentYear ? 'dates.dayMonthPattern' : 'dates.dayMonthYearPattern',
    );
  }

  /** Like formatDate, for a timestamp. */
  function formatTimestampDate(timestamp) {
    return formatDate(getCalendarDate(timestamp, timeZone));
  }

  /** "Yesterday", "Today", "Tomorrow" or "10 Jan". */
  function formatRelativeDay(timestamp) {
    const calendarDate = getCalendarDate(timestamp, timeZone);
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, calendarDate)];
    return key ? t(key) : formatDate(calendarDate);
  }

  function formatTime(timestamp) {
    return moment.tz(timestamp, timeZone).format('HH:mm');
  }

  /** "Yesterday, 14:10" */
  function formatDateTime(timestamp) {
    return `${formatRelativeDay(timestamp)}, ${formatTime(timestamp)}`;
  }

  return {
    formatWithPattern,
    formatDate,
    formatTimestampDate,
    formatRelativeDay,
    formatTime,
    formatDateTime,
  };
}

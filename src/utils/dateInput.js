// A date field shows DD.MM.YYYY in both languages.
import { isCalendarDate } from '@nextword/domain/dates';

/** Adds the dots while digits are typed, because the numeric keypad has none. */
export function insertDateSeparators(text) {
  if (isCalendarDate(text)) {
    return formatDateInput(text);
  }
  return text
    .replace(/[,/-]/g, '.')
    .replace(/^(\d{2})(\d)/, '$1.$2')
    .replace(/^(\d{1,2}\.\d{2})(\d)/, '$1.$2');
}

/** A two-digit year is the latest such year up to the next one. */
function expandYear(year, today) {
  if (year.length === 4) {
    return year;
  }
  const latestYear = Number(today.slice(0, 4)) + 1;
  return String(latestYear - ((latestYear - Number(year)) % 100));
}

/** Returns the calendar date that `text` spells, or `text` itself for the schema to reject. */
export function parseDateInput(text, today) {
  const match = text.trim().match(/^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})$/);
  if (!match) {
    return text;
  }
  const [, day, month, year] = match;
  const calendarDate = `${expandYear(year, today)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(calendarDate) ? calendarDate : text;
}

export function formatDateInput(value) {
  return isCalendarDate(value) ? value.split('-').reverse().join('.') : value;
}

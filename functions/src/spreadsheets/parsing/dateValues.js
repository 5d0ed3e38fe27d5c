import { addDays, calculateAge } from '@nextword/domain/dates';
import { foldText } from '@nextword/domain/text';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

const EARLIEST_YEAR = 1900;
const MAX_PLAUSIBLE_AGE = 110;
const MAX_DATE_LENGTH = 60;

// English and German names and abbreviations, without accents.
const MONTH_PATTERNS = [
  /^jan(uary?|ner)?$/,
  /^feb(r|ruary?)?$/,
  /^(mar(ch|z)?|maerz|mrz)$/,
  /^apr(il)?$/,
  /^ma[iy]$/,
  /^jun[ei]?$/,
  /^jul[iy]?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^de[cz](ember)?$/,
];
const TIME_SUFFIX = /[t\s]\d{1,2}:\d\d.*$/;
const IGNORED_WORD =
  /^(st|nd|rd|th|of|den|am|geb|seit|\w+(day|tag)|mittwoch|mon?|di|mi|do|fri?|sat?|so|tue|wed|thu|sun)$/;

/** Splits a date into numbers and words, without a weekday or time of day. */
function splitDate(text) {
  if (text.length > MAX_DATE_LENGTH) {
    return [];
  }
  const parts = foldText(text)
    .replace(TIME_SUFFIX, '')
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d?)(\d\d)((?:19|20)\d\d)$/, '$1.$2.$3')
    .match(/\d+|\p{L}+|\?/gu);
  return parts?.filter(part => !IGNORED_WORD.test(part)) ?? [];
}

function getMonthNumber(word) {
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(word)) + 1;
}

/** Returns the only order in which two numbers can be a day and a month, or null. */
function getRequiredOrder(first, second) {
  if (first > 12 && second <= 12) {
    return 'day_first';
  }
  return second > 12 && first <= 12 ? 'month_first' : null;
}

function getNotation(text) {
  return text.includes('.') ? 'dotted' : 'slashed';
}

function getNumericDates(cells) {
  return cells
    .filter(cell => cell.type !== 'date')
    .map(({ text }) => ({ text, parts: splitDate(text).map(Number) }))
    .filter(
      ({ parts }) => parts.length === 3 && parts[0] <= 31 && parts[1] <= 31,
    );
}

function getSettledOrder(dates) {
  const orders = new Set(
    dates.map(({ parts }) => getRequiredOrder(...parts)).filter(Boolean),
  );
  return orders.size === 1 ? [...orders][0] : null;
}

/**
 * Returns the `settledOrders` of a column by notation, because 14.07.26 says nothing about a pasted
 * 06/02/2026. `dateOrder` applies to the remaining dates, of which `ambiguousDate` is an example.
 */
export function detectDateOrder(cells, dateOrder = 'day_first') {
  const dates = getNumericDates(cells);
  const settledOrders = mapValues(
    groupBy(dates, ({ text }) => getNotation(text)),
    getSettledOrder,
  );
  const ambiguous = dates.find(
    ({ text, parts: [first, second] }) =>
      !settledOrders[getNotation(text)] &&
      first <= 12 &&
      second <= 12 &&
      first !== second,
  );
  return { settledOrders, dateOrder, ambiguousDate: ambiguous?.text ?? null };
}

/** Returns `[year, month, day]`. */
function orderParts([first, second, third], dateOrder) {
  if (/^\d{4}$/.test(first)) {
    return [first, getMonthNumber(second) || second, third];
  }
  if (getMonthNumber(first)) {
    return [third, getMonthNumber(first), second];
  }
  if (getMonthNumber(second)) {
    return [third, getMonthNumber(second), first];
  }
  const order = getRequiredOrder(Number(first), Number(second)) ?? dateOrder;
  return order === 'day_first'
    ? [third, second, first]
    : [third, first, second];
}

function buildDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === Number(year) &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === Number(day);
  return exists && year.length === 4 ? date.toISOString().slice(0, 10) : null;
}

function parseParts(parts, { field, dateOrder }, today) {
  const [year, month, day] = orderParts(parts, dateOrder);
  if (year.length !== 2) {
    return buildDate(year, month, day);
  }
  const date = buildDate(`20${year}`, month, day);
  return field === 'birthDate' && date > today
    ? buildDate(`19${year}`, month, day)
    : date;
}

/** Returns `{ date, isGuess }`. `date` is null if the cell holds none. */
function parseDate(cell, column, { today, isDate1904 }) {
  if (cell.type === 'date') {
    return { date: cell.date };
  }
  // A date cell that lost its format shows its serial number.
  if (/^\d{5}(\.\d+)?$/.test(cell.text)) {
    const epoch = isDate1904 ? '1904-01-01' : '1899-12-30';
    return { date: addDays(epoch, Math.floor(cell.text)), isGuess: true };
  }
  const parts = splitDate(cell.text);
  // "März 2026" is enough to keep a patient's position in the list.
  if (
    column.field === 'addedDate' &&
    parts.length === 2 &&
    (getMonthNumber(parts[0]) || parts[1].length === 4)
  ) {
    return {
      date: parseParts(['1', ...parts], { dateOrder: 'day_first' }, today),
      isGuess: true,
    };
  }
  if (parts.length !== 3) {
    return { date: null };
  }
  const dateOrder =
    column.settledOrders[getNotation(cell.text)] ?? column.dateOrder;
  return { date: parseParts(parts, { field: column.field, dateOrder }, today) };
}

export function formatDottedDate(calendarDate) {
  return `${calendarDate.slice(8)}.${calendarDate.slice(5, 7)}.${calendarDate.slice(0, 4)}`;
}

/** A reader as described in fieldValues.js. */
export function readDate(cell, column, options) {
  const { date, isGuess } = parseDate(cell, column, options);
  if (!date || date < String(EARLIEST_YEAR)) {
    return { value: null, warning: 'unreadable', keepsText: true };
  }
  if (date > options.today) {
    return { value: null, warning: 'date_in_future', keepsText: true };
  }
  if (isGuess || calculateAge(date, options.today) > MAX_PLAUSIBLE_AGE) {
    return {
      value: date,
      warning: 'date_uncertain',
      result: formatDottedDate(date),
    };
  }
  return { value: date };
}

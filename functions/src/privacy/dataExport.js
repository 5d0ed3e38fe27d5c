// What the patient export and the account export share.
import { getCalendarDate } from '@nextword/domain/dates';
import { queryPractice, readDocuments } from '../common/documents.js';
import { writeWorkbook } from '../spreadsheets/writeWorkbook.js';
import { EXPORT_LABELS } from './labels/index.js';

const DATE_LOCALES = { en: 'en-GB', de: 'de-DE' };
const DATE_OPTIONS = { day: '2-digit', month: '2-digit', year: 'numeric' };
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit' };
const COLUMN_WIDTHS = { text: 30, number: 24, date: 30, dateTime: 22 };

/** Returns the labels and value formatters for `member`'s language and their practice's time zone. */
export function createFormatter({ language }, { timeZone }) {
  const labels = EXPORT_LABELS[language];
  const formatWithOptions = (value, options) =>
    value && new Date(value).toLocaleString(DATE_LOCALES[language], options);
  return {
    language,
    timeZone,
    labels,
    formatBoolean: value => (value ? labels.yes : labels.no),
    formatDate: calendarDate =>
      formatWithOptions(calendarDate, { ...DATE_OPTIONS, timeZone: 'UTC' }),
    formatTimestamp: timestamp =>
      formatWithOptions(timestamp, {
        ...DATE_OPTIONS,
        ...TIME_OPTIONS,
        timeZone,
      }),
    formatAction: action => labels.auditActions[action] ?? action,
  };
}

/** Returns a Map from id to name for the practice's members, locations or therapists. */
export async function readNames(db, collectionName, practiceId) {
  const documents = await readDocuments(
    queryPractice(db, collectionName, practiceId),
  );
  return new Map(documents.map(({ id, name }) => [id, name]));
}

/** Builds a sheet with one row per entry of `values`, whose keys are those of `labels.fields`. */
export function buildFieldSheet(labels, titleKey, values) {
  return {
    name: labels.titles[titleKey],
    columns: [
      { header: labels.fields.field, width: 38 },
      { header: labels.fields.value, width: 90 },
    ],
    rows: Object.entries(values).map(([fieldName, value]) => [
      labels.fields[fieldName],
      value,
    ]),
  };
}

/** Builds a sheet with one row per record. `columnTypes` maps a field to a type of writeWorkbook. */
export function buildTableSheet(labels, titleKey, columnTypes, records) {
  const fieldNames = Object.keys(columnTypes);
  return {
    name: labels.titles[titleKey],
    columns: Object.entries(columnTypes).map(([fieldName, type]) => ({
      header: labels.fields[fieldName],
      width: COLUMN_WIDTHS[type],
      type,
    })),
    rows: records.map(record => fieldNames.map(fieldName => record[fieldName])),
  };
}

/** Returns `{ fileName, base64 }`. Other apps show the file name, so it names no person. */
export async function writeExportFile(formatter, titleKey, sheets, now) {
  const { labels, timeZone } = formatter;
  return {
    fileName: `${labels.titles[titleKey]} ${getCalendarDate(now, timeZone)}.xlsx`,
    base64: await writeWorkbook(sheets, formatter),
  };
}

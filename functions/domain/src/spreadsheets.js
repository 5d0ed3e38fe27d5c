import moment from 'moment-timezone';
import { LIST_TABS } from './waitingList.js';

export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const EXPORT_TABS = [...LIST_TABS, 'archived'];

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Applies on the server and in the app to every call that transfers a workbook. */
export const WORKBOOK_TIMEOUT_SECONDS = 300;

/** The fields to which a column can be mapped, in the column order of the template and the export. */
export const PATIENT_COLUMN_FIELDS = [
  'lastName',
  'firstName',
  'birthDate',
  'phone',
  'email',
  'diagnosis',
  'priority',
  'locationName',
  'addedDate',
  'guardianName',
  'notes',
];

/** Returns the Date whose UTC fields are the time in `timeZone`, because a cell has no time zone. */
export function getWallClockDate(timestamp, timeZone) {
  return moment.tz(timestamp, timeZone).utc(true).toDate();
}

import { LABELS } from './labels.js';

const COLUMN_FORMATS = {
  lastName: { width: 22 },
  firstName: { width: 18 },
  birthDate: { width: 16, type: 'date' },
  phone: { width: 20 },
  email: { width: 30 },
  diagnosis: { width: 32 },
  priority: { width: 12 },
  locationName: { width: 18 },
  addedDate: { width: 20, type: 'date' },
  guardianName: { width: 24 },
  notes: { width: 48 },
  state: { width: 16 },
  therapistName: { width: 22 },
  waitingDays: { width: 15, type: 'number' },
  archiveReason: { width: 26 },
};

/** Returns the `columns` of writeWorkbook for `fields`. */
export function buildPatientColumns(fields, language) {
  return fields.map(field => ({
    header: LABELS[language].fields[field],
    ...COLUMN_FORMATS[field],
  }));
}

// `columnFields` maps a column's letter to the field that it fills, or to null.
import mapValues from 'lodash/mapValues.js';
import { PATIENT_COLUMN_FIELDS } from './spreadsheets.js';
import { transliterateText } from './text.js';

export const COMBINED_NAME_FIELDS = ['lastFirstName', 'firstLastName'];
export const NAME_FIELDS = ['lastName', 'firstName', ...COMBINED_NAME_FIELDS];
export const IMPORT_FIELDS = [
  ...new Set([...NAME_FIELDS, ...PATIENT_COLUMN_FIELDS]),
];

/** Several columns can have these fields. A row's first value is used, and the rest become notes. */
export const REPEATABLE_FIELDS = [
  'phone',
  'email',
  'diagnosis',
  'guardianName',
  'notes',
];

export const DATE_FIELDS = ['birthDate', 'addedDate'];
export const DATE_ORDERS = ['day_first', 'month_first'];

export function hasNameFields(fields) {
  return (
    COMBINED_NAME_FIELDS.some(field => fields.includes(field)) ||
    (fields.includes('lastName') && fields.includes('firstName'))
  );
}

function areFieldsExclusive(left, right) {
  const fields = [left, right];
  if (fields.some(field => COMBINED_NAME_FIELDS.includes(field))) {
    return fields.every(field => NAME_FIELDS.includes(field));
  }
  return left === right && !REPEATABLE_FIELDS.includes(left);
}

/** Maps the column `letter` to `field`, and unmaps the columns that this replaces. */
export function assignColumnField(columnFields, letter, field) {
  return {
    ...mapValues(columnFields, otherField =>
      areFieldsExclusive(field, otherField) ? null : otherField,
    ),
    [letter]: field,
  };
}

/** Ignores case and spacing. The key of a blank location is the empty string. */
export function getLocationKey(locationName) {
  return transliterateText(locationName ?? '').replace(/\s+/g, '');
}

/**
 * Returns `{ key, name, patientCount, locationId }` for each location name in a file. `locationId`
 * is that of the entry of `locations` with the same name, or null.
 */
export function groupLocationNames(patients, locations) {
  const locationIdsByKey = new Map(
    locations.map(({ id, name }) => [getLocationKey(name), id]),
  );
  const groups = new Map();
  for (const { locationName } of patients) {
    const key = getLocationKey(locationName);
    if (!groups.has(key)) {
      groups.set(key, {
        key,
        name: locationName,
        patientCount: 0,
        locationId: locationIdsByKey.get(key) ?? null,
      });
    }
    groups.get(key).patientCount += 1;
  }
  return [...groups.values()];
}

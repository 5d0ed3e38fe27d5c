// The labels of the import fields that have another name, or none, in the patient form.
const FIELD_LABEL_KEYS = {
  locationName: 'fields.locationId',
  addedDate: 'fields.addedAt',
  lastFirstName: 'importColumns.lastFirstName',
  firstLastName: 'importColumns.firstLastName',
};

export function getFieldLabel(t, field) {
  return t(FIELD_LABEL_KEYS[field] ?? `fields.${field}`);
}

export function getColumnTitle(t, { header, letter }) {
  return header || t('importColumns.untitled', { letter });
}

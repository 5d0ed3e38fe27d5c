// The fields that users enter, in the order of their forms. The app derives the others.
const DISPLAYED_FIELD_NAMES = {
  patients: [
    'firstName',
    'lastName',
    'birthDate',
    'diagnosis',
    'diagnosisGroup',
    'priority',
    'preferredSlots',
    'phone',
    'email',
    'guardianName',
    'locationId',
    'addedAt',
    'notes',
    'state',
    'therapistId',
    'assignedSlot',
    'archiveReason',
  ],
  prescriptions: [
    'issueDate',
    'doctor',
    'therapyType',
    'sessions',
    'validUntil',
    'closedReason',
  ],
  contacts: ['at', 'channel', 'outcome', 'note', 'reminderAt', 'reminderDone'],
  therapists: [
    'name',
    'locationId',
    'weeklySlots',
    'specialties',
    'memberId',
    'active',
  ],
};

// The heading of a new record already tells these.
const HEADING_FIELD_NAMES = ['firstName', 'lastName', 'name', 'state', 'at'];

export function isEmptyValue(value) {
  return value === null || value.length === 0;
}

/** Returns the names of the fields to show for a review item. A new record omits its empty ones. */
export function getReviewFieldNames({ type, collectionName, fields }) {
  const fieldNames = DISPLAYED_FIELD_NAMES[collectionName].filter(
    fieldName => fieldName in fields,
  );
  if (type !== 'create') {
    return fieldNames;
  }
  return fieldNames.filter(
    fieldName =>
      !HEADING_FIELD_NAMES.includes(fieldName) &&
      !isEmptyValue(fields[fieldName]),
  );
}

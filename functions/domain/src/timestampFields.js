import mapValues from 'lodash/mapValues.js';

function isTimestampField(fieldName) {
  return fieldName === 'at' || fieldName.endsWith('At');
}

/** Converts a Firestore snapshot to a plain object with `id` and timestamps in milliseconds. */
export function deserializeSnapshot(snapshot) {
  const document = snapshot.data();
  if (!document) {
    return null;
  }
  for (const fieldName of Object.keys(document)) {
    if (document[fieldName] && isTimestampField(fieldName)) {
      document[fieldName] = Math.floor(document[fieldName].toMillis());
    }
  }
  document.id = snapshot.id;
  return document;
}

/**
 * Converts the millisecond values of the fields named `at` or `...At` to Firestore timestamps.
 * `Timestamp` is the class of the client SDK or of the Admin SDK.
 */
export function serializeFields(fields, Timestamp) {
  return mapValues(fields, (value, fieldName) =>
    typeof value === 'number' && isTimestampField(fieldName)
      ? Timestamp.fromMillis(value)
      : value,
  );
}

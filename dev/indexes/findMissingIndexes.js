import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import takeWhile from 'lodash/takeWhile.js';

/**
 * The fields that queries compare only with `==` or `in`. A query on these alone needs no
 * composite index. The emulator reports one anyway, and does not name the operators.
 */
export const EQUALITY_FIELDS = [
  'active',
  'closedReason',
  'email',
  'importId',
  'locationId',
  'memberId',
  'patientId',
  'practiceId',
  'priority',
  'role',
  'state',
  'status',
  'therapistId',
];

function isEqualityField({ fieldPath, order }) {
  return order === 'ASCENDING' && EQUALITY_FIELDS.includes(fieldPath);
}

function isIndexRequired({ queryScope, fields }) {
  return queryScope !== 'COLLECTION' || !fields.every(isEqualityField);
}

/** An index lists its equality fields first, in any order. */
function normalizeIndex({ fields, ...index }) {
  const equalityFields = takeWhile(fields, isEqualityField);
  return {
    ...index,
    equalityFields: new Set(equalityFields),
    orderedFields: fields.slice(equalityFields.length),
  };
}

/** Returns the `usedIndexes` that production requires and `declaredIndexes` lacks. */
export function findMissingIndexes(usedIndexes, declaredIndexes) {
  return differenceWith(
    usedIndexes.filter(isIndexRequired),
    declaredIndexes,
    (used, declared) => isEqual(normalizeIndex(used), normalizeIndex(declared)),
  );
}

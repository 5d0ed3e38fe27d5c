import { serializeFields } from '@nextword/domain/timestampFields';
import { collection, query, Timestamp, where } from 'firebase/firestore';

function buildFilter([fieldName, operator, value]) {
  return where(
    fieldName,
    operator,
    serializeFields({ [fieldName]: value }, Timestamp)[fieldName],
  );
}

/** Builds a query from `collectionName` and `filters`, a list of [fieldName, operator, value]. */
export function buildQuery(
  firestore,
  { collectionName, filters },
  ...constraints
) {
  return query(
    collection(firestore, collectionName),
    ...filters.map(buildFilter),
    ...constraints,
  );
}

import { serializeFields } from '@nextword/domain/timestampFields';
import * as fullSdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';

function createQueryBuilder({ collection, query, Timestamp, where }) {
  function buildFilter([fieldName, operator, value]) {
    return where(
      fieldName,
      operator,
      serializeFields({ [fieldName]: value }, Timestamp)[fieldName],
    );
  }

  return (firestore, { collectionName, filters }, ...constraints) =>
    query(
      collection(firestore, collectionName),
      ...filters.map(buildFilter),
      ...constraints,
    );
}

/** Builds a query from `collectionName` and `filters`, a list of [fieldName, operator, value]. */
export const buildQuery = createQueryBuilder(fullSdk);
export const buildLiteQuery = createQueryBuilder(liteSdk);

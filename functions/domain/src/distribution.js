import countBy from 'lodash/countBy.js';

/** Returns `{ value, count, percentage }` for each of `values`, the possible values of `fieldName`. */
export function calculateDistribution(documents, fieldName, values) {
  const counts = countBy(documents, fieldName);
  return values.map(value => {
    const count = counts[value] ?? 0;
    const percentage =
      count === 0 ? 0 : Math.round((count * 100) / documents.length);
    return { value, count, percentage };
  });
}

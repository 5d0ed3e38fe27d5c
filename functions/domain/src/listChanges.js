import { memoizeByObject } from './memoize.js';

const MAX_CHANGE_COUNT = 100;

function compareLists(previousItems, items) {
  const changes = [];
  const length = Math.max(previousItems.length, items.length);
  for (let index = 0; index < length; index += 1) {
    if (previousItems[index] !== items[index]) {
      if (changes.length === MAX_CHANGE_COUNT) {
        return null;
      }
      changes.push({ previousItem: previousItems[index], item: items[index] });
    }
  }
  return changes;
}

// A sort and several counts compare the same two lists after an edit.
const getComparison = memoizeByObject(previousItems =>
  memoizeByObject(items => compareLists(previousItems, items)),
);

/**
 * Compares two immutable lists of immutable items by index. Returns `{ previousItem, item }` for
 * each index at which they differ. Past the end of its list, either one is undefined.
 *
 * Returns null when there are so many changes that deriving a result again is faster.
 */
export function findListChanges(previousItems, items) {
  return getComparison(previousItems)(items);
}

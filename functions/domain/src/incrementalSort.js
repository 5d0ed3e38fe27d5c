import sortedIndexBy from 'lodash/sortedIndexBy.js';
import { findListChanges } from './listChanges.js';

/** Sorts the keys themselves, because a comparator function is slow without a JIT compiler. */
function sortByKey(items, getKey) {
  const itemsByKey = new Map();
  items.forEach(item => itemsByKey.set(getKey(item), item));
  return [...itemsByKey.keys()].sort().map(key => itemsByKey.get(key));
}

/**
 * Returns `sortItems(items)`, which starts from its previous result and moves only the items that
 * differ from its previous `items` at the same index. Items and lists must be immutable.
 *
 * @param {function} getKey Returns a string that no other item has.
 */
export function createIncrementalSort(getKey) {
  let previousItems = [];
  let sortedItems = [];

  function applyChanges(changes) {
    const result = [...sortedItems];
    const findIndex = item => sortedIndexBy(result, item, getKey);
    const removedItems = changes.flatMap(
      ({ previousItem }) => previousItem ?? [],
    );
    const addedItems = changes.flatMap(({ item }) => item ?? []);
    removedItems.forEach(item => result.splice(findIndex(item), 1));
    addedItems.forEach(item => result.splice(findIndex(item), 0, item));
    return result;
  }

  return function sortItems(items) {
    const changes = findListChanges(previousItems, items);
    sortedItems = changes ? applyChanges(changes) : sortByKey(items, getKey);
    previousItems = items;
    return sortedItems;
  };
}

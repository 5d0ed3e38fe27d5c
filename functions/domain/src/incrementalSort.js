import sortedIndexBy from 'lodash/sortedIndexBy.js';

// With more changes than this, sorting again is faster than moving each item.
const MAX_CHANGE_COUNT = 200;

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

  function applyChanges(removedItems, addedItems) {
    const result = [...sortedItems];
    const findIndex = item => sortedIndexBy(result, item, getKey);
    removedItems.forEach(item => result.splice(findIndex(item), 1));
    addedItems.forEach(item => result.splice(findIndex(item), 0, item));
    return result;
  }

  return function sortItems(items) {
    const removedItems = previousItems.filter(
      (item, index) => item !== items[index],
    );
    const addedItems = items.filter(
      (item, index) => item !== previousItems[index],
    );
    sortedItems =
      removedItems.length + addedItems.length > MAX_CHANGE_COUNT
        ? sortByKey(items, getKey)
        : applyChanges(removedItems, addedItems);
    previousItems = items;
    return sortedItems;
  };
}

import { findListChanges } from './listChanges.js';

function addToCounts(counts, items, getKey, increment) {
  items.forEach(item => {
    const key = item && getKey(item);
    if (key) {
      counts.set(key, (counts.get(key) ?? 0) + increment);
    }
  });
}

/**
 * Returns `countItems(items)`, which returns a Map from each key to its number of items. It starts
 * from its previous result, and counts only the changed items. Items and lists must be immutable.
 *
 * @param {function} getKey Returns a string, or null for an item that is not counted.
 */
export function createIncrementalCountBy(getKey) {
  let previousItems = [];
  let counts = new Map();

  function countAll(items) {
    const result = new Map();
    addToCounts(result, items, getKey, 1);
    return result;
  }

  function applyChanges(changes) {
    const result = new Map(counts);
    const removedItems = changes.map(({ previousItem }) => previousItem);
    const addedItems = changes.map(({ item }) => item);
    addToCounts(result, removedItems, getKey, -1);
    addToCounts(result, addedItems, getKey, 1);
    return new Map([...result].filter(([, count]) => count > 0));
  }

  return function countItems(items) {
    const changes = findListChanges(previousItems, items);
    counts = changes ? applyChanges(changes) : countAll(items);
    previousItems = items;
    return counts;
  };
}

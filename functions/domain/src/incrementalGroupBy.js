import { CopyableMap } from './CopyableMap.js';
import { findListChanges } from './listChanges.js';

function groupByField(items, fieldName) {
  const groups = new CopyableMap();
  items.forEach(item => {
    const group = groups.get(item[fieldName]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[fieldName], [item]);
    }
  });
  return groups;
}

/**
 * Returns `groupItems(items)`, which returns a map from each value of `fieldName` to its items.
 * After an edit or an append, it replaces only that item's group in its previous result. Items and
 * lists must be immutable.
 */
export function createIncrementalGroupBy(fieldName) {
  let previousItems = [];
  let groups = new CopyableMap();

  function isEditOrAppend({ previousItem, item }) {
    return !previousItem || previousItem[fieldName] === item?.[fieldName];
  }

  function applyChanges(changes) {
    const result = groups.copy();
    for (const { previousItem, item } of changes) {
      const previousGroup = groups.get(item[fieldName]);
      const group = [...(result.get(item[fieldName]) ?? [])];
      group[previousItem ? previousGroup.indexOf(previousItem) : group.length] =
        item;
      result.set(item[fieldName], group);
    }
    return result;
  }

  return function groupItems(items) {
    const changes = findListChanges(previousItems, items);
    groups = changes?.every(isEditOrAppend)
      ? applyChanges(changes)
      : groupByField(items, fieldName);
    previousItems = items;
    return groups;
  };
}

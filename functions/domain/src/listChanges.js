/** With more changes than this, deriving a result again is faster than applying each change. */
export const MAX_CHANGE_COUNT = 100;

/**
 * Compares two lists of immutable items by index. Returns `{ previousItem, item }` for each index
 * at which they differ. Past the end of its list, either one is undefined.
 */
export function findListChanges(previousItems, items) {
  const changes = [];
  const length = Math.max(previousItems.length, items.length);
  for (let index = 0; index < length; index += 1) {
    if (previousItems[index] !== items[index]) {
      changes.push({ previousItem: previousItems[index], item: items[index] });
    }
  }
  return changes;
}

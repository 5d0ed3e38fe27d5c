/**
 * A map for immutable state, in which each edit needs a copy. Copying a Map hashes every key again.
 * These copies share the index of each key, so only an array of values is copied.
 *
 * Values must be objects. Iteration follows the order in which each key was first set, in any copy.
 */
export class CopyableMap {
  constructor(indexesByKey = new Map(), valuesByIndex = [], size = 0) {
    this.indexesByKey = indexesByKey;
    this.valuesByIndex = valuesByIndex;
    this.size = size;
  }

  copy() {
    return new CopyableMap(
      this.indexesByKey,
      this.valuesByIndex.slice(),
      this.size,
    );
  }

  get(key) {
    const index = this.indexesByKey.get(key);
    return index === undefined ? undefined : this.valuesByIndex[index];
  }

  has(key) {
    return this.get(key) !== undefined;
  }

  set(key, value) {
    let index = this.indexesByKey.get(key);
    if (index === undefined) {
      index = this.indexesByKey.size;
      this.indexesByKey.set(key, index);
    }
    if (this.valuesByIndex[index] === undefined) {
      this.size += 1;
    }
    this.valuesByIndex[index] = value;
  }

  delete(key) {
    if (this.has(key)) {
      this.valuesByIndex[this.indexesByKey.get(key)] = undefined;
      this.size -= 1;
    }
  }

  keys() {
    return [...this.indexesByKey.keys()].filter(key => this.has(key));
  }

  values() {
    const hasGaps = this.size < this.valuesByIndex.length;
    return hasGaps
      ? this.valuesByIndex.filter(Boolean)
      : this.valuesByIndex.slice();
  }
}

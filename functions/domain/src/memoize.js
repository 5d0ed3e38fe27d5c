// lodash's memoize makes several calls per lookup, which costs Hermes more than these results do.
function memoizeInCache(cache, compute) {
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches `compute(object)` for as long as the immutable `object` exists. */
export function memoizeByObject(compute) {
  return memoizeInCache(new WeakMap(), compute);
}

/** Caches `compute(value)` permanently. Use it only where the distinct values are few. */
export function memoizeByValue(compute) {
  return memoizeInCache(new Map(), compute);
}

function hasSameItems(left, right) {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** Options of createSelector: a list with the same items as the last one keeps its identity. */
export const KEEP_EQUAL_LIST = {
  memoizeOptions: { resultEqualityCheck: hasSameItems },
};

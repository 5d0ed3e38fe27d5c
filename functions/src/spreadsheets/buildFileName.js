const MAX_PART_LENGTH = 40;

/** Joins `parts` to a file name that every file system accepts. Empty parts are left out. */
export function buildFileName(...parts) {
  const words = parts
    .filter(Boolean)
    .flatMap(
      part => part.slice(0, MAX_PART_LENGTH).match(/[\p{L}\d]+/gu) ?? [],
    );
  return `${words.join('-')}.xlsx`;
}

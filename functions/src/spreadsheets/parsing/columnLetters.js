const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns "A" for 1 and "AA" for 27. */
export function getColumnLetter(columnNumber) {
  if (columnNumber === 0) {
    return '';
  }
  const index = columnNumber - 1;
  return (
    getColumnLetter(Math.floor(index / ALPHABET.length)) +
    ALPHABET[index % ALPHABET.length]
  );
}

/** Returns 2 for the address "B7". */
export function getColumnNumber(address) {
  let columnNumber = 0;
  for (const letter of address.match(/^[A-Z]{1,3}/)[0]) {
    columnNumber =
      columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return columnNumber;
}

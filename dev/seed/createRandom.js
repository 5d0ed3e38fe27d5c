import seedrandom from 'seedrandom';

/** Returns random helpers that give the same sequence for the same `seed`. */
export function createRandom(seed) {
  const nextFraction = seedrandom(String(seed));
  const nextInteger = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
}

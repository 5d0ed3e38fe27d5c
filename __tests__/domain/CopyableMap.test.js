import { CopyableMap } from '@nextword/domain/CopyableMap';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

const KEYS = ['a', 'b', 'c', 'd'];

function describeMap(map) {
  return {
    size: map.size,
    keys: [...map.keys()].sort(),
    values: sortBy([...map.values()], 'key'),
    lookups: KEYS.map(key => [map.has(key), map.get(key)]),
  };
}

test('each copy equals a Map after any sequence of copies, writes and deletions', () => {
  const operation = fc.record({
    name: fc.constantFrom('copy', 'set', 'delete'),
    mapIndex: fc.nat(),
    key: fc.constantFrom(...KEYS),
  });
  const property = fc.property(
    fc.array(operation, { size: 'large' }),
    operations => {
      const pairs = [[new CopyableMap(), new Map()]];
      operations.forEach(({ name, mapIndex, key }, version) => {
        const [actual, expected] = pairs[mapIndex % pairs.length];
        if (name === 'copy') {
          pairs.push([actual.copy(), new Map(expected)]);
        } else {
          actual[name](key, { key, version });
          expected[name](key, { key, version });
        }
      });

      pairs.forEach(([actual, expected]) =>
        expect(describeMap(actual)).toEqual(describeMap(expected)),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('values are in the order in which their keys were first set', () => {
  const map = new CopyableMap();

  ['c', 'a', 'b', 'c'].forEach(key => map.set(key, { key }));
  map.delete('a');

  expect([...map.values()]).toEqual([{ key: 'c' }, { key: 'b' }]);
});
